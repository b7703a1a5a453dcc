import {
  clearCalculation,
  enterKey,
  removeTestRow,
  restoreCalculation,
  restoreTestRow,
} from './calculatorSlice';
import { INITIAL_CALCULATOR_STATE, type RowId } from './calculatorState';
import { getLocalDate } from '../../domain/calendarDate';
import type { EntryCommand } from '../../domain/keyCommand';
import { selectNow } from '../device/deviceSlice';
import { refreshClock } from '../device/deviceThunks';
import type { AppThunk } from '../storeTypes';
import { showToast } from '../toast/toastSlice';
import { selectDateOrder } from '../userData/userDataSelectors';

export function pressKey(command: EntryCommand): AppThunk {
  return (dispatch, getState) => {
    if (command.type === 'today') dispatch(refreshClock());
    const state = getState();
    dispatch(
      enterKey({
        command,
        dateOrder: selectDateOrder(state),
        today: getLocalDate(selectNow(state)),
      }),
    );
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
    if (!row) return;
    dispatch(removeTestRow(rowId));
    dispatch(
      showToast({
        message: 'Test date removed',
        undoAction: restoreTestRow({ row, rowIndex: testRows.indexOf(row) }),
      }),
    );
  };
}

export function resetCalculation(): AppThunk {
  return (dispatch, getState) => {
    const { calculator } = getState();
    // A double tap must not replace the first tap's Undo with one that restores nothing.
    if (calculator === INITIAL_CALCULATOR_STATE) return;
    dispatch(clearCalculation());
    dispatch(
      showToast({ message: 'Cleared for a new child', undoAction: restoreCalculation(calculator) }),
    );
  };
}
