import { selectFocusedFieldId, selectOpenCase, selectParsedDate } from './calculatorSelectors';
import {
  clearCalculation,
  enterKey,
  removeTestRow,
  restoreCalculation,
  restoreTestRow,
} from './calculatorSlice';
import { isGestationField, type RowId } from './calculatorState';
import { selectHasInput } from './fieldSelectors';
import type { EntryCommand } from '../../domain/keyCommand';
import { selectToday } from '../device/deviceSlice';
import { refreshClock } from '../device/deviceThunks';
import type { AppThunk } from '../storeTypes';
import { dismissToast, selectToast, showToast } from '../toast/toastSlice';
import { selectDateOrder } from '../userData/userDataSelectors';

/** An opened case has a saved date in focus, which one press of Today overwrites. */
function offerUndoForSavedDate(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const fieldId = selectFocusedFieldId(state);
    if (
      !selectOpenCase(state) ||
      isGestationField(fieldId) ||
      selectParsedDate(state, fieldId).status !== 'valid'
    )
      return;
    dispatch(
      showToast({ message: 'Date replaced', undoAction: restoreCalculation(state.calculator) }),
    );
  };
}

export function pressKey(command: EntryCommand): AppThunk {
  return (dispatch, getState) => {
    if (command.type === 'today') {
      dispatch(refreshClock());
      dispatch(offerUndoForSavedDate());
    }
    const state = getState();
    dispatch(enterKey({ command, dateOrder: selectDateOrder(state), today: selectToday(state) }));

    // A removed row must not be restored under another birth date.
    const hasBirthDateChanged = getState().calculator.birthDate !== state.calculator.birthDate;
    if (hasBirthDateChanged && restoreTestRow.match(selectToast(state)?.undoAction))
      dispatch(dismissToast());
  };
}

export function pressTouchKey(command: EntryCommand): AppThunk {
  return (dispatch, _getState, { haptics }) => {
    dispatch(pressKey(command));
    haptics.playTap();
  };
}

export function removeTestRowWithUndo(rowId: RowId): AppThunk {
  return (dispatch, getState) => {
    const { testRows } = getState().calculator;
    const row = testRows.find(({ id }) => id === rowId);
    if (!row || testRows.length === 1) return;
    dispatch(removeTestRow(rowId));
    const undoAction = restoreTestRow({ row, rowIndex: testRows.indexOf(row) });
    dispatch(showToast({ message: 'Test date removed', undoAction }));
  };
}

export function resetCalculation(): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    dispatch(clearCalculation());
    // A second reset must not replace the first one's Undo with one that restores nothing.
    if (!selectHasInput(previousState)) return;
    dispatch(
      showToast({
        message: 'Dates cleared',
        undoAction: restoreCalculation(previousState.calculator),
      }),
    );
  };
}
