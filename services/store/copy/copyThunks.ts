import { selectOpenCaseCode } from '../calculator/calculatorSelectors';
import type { RowId } from '../calculator/calculatorState';
import type { AppThunk } from '../storeTypes';
import { selectCopyContext, selectDefaultCopyOption } from './copySelectors';
import {
  addCopyHistoryEntry,
  clearCopyHistory,
  COPY_FAILED_MESSAGE,
  restoreCopyHistory,
  selectCopyHistory,
  setHasCopyFailed,
} from './copySlice';
import { dismissToast, showErrorToast, showToast } from '../toast/toastSlice';

/** Copies without adding a history entry, and resolves to whether the write succeeded. */
export function writeClipboard(text: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { clipboard, haptics, screenReader }) => {
    try {
      await clipboard.write(text);
    } catch {
      dispatch(dismissToast());
      dispatch(setHasCopyFailed(true));
      screenReader.announce(COPY_FAILED_MESSAGE);
      return false;
    }
    haptics.playTap();
    dispatch(setHasCopyFailed(false));
    dispatch(showToast({ message: `Copied ${text}` }));
    return true;
  };
}

export function copyResultText(text: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, idGenerator }) => {
    const caseCode = selectOpenCaseCode(getState());
    if (!(await dispatch(writeClipboard(text)))) return;
    const copiedAt = new Date(clock.getTime()).toISOString();
    dispatch(addCopyHistoryEntry({ id: idGenerator.createId(), text, copiedAt, caseCode }));
  };
}

/** Calls `onFormatDisabled` instead of copying when the default template needs hidden days. */
export function copyInDefaultFormat(
  rowId: RowId | null,
  onFormatDisabled: (rowId: RowId) => void,
): AppThunk {
  return (dispatch, getState) => {
    const context = rowId !== null && selectCopyContext(getState(), rowId);
    if (!context) {
      dispatch(showErrorToast('Nothing copied. Move to a test date with a result.'));
      return;
    }
    const option = selectDefaultCopyOption(getState(), context);
    if (option.disabledReason) onFormatDisabled(rowId);
    else void dispatch(copyResultText(option.text));
  };
}

export function clearCopyHistoryWithUndo(): AppThunk {
  return (dispatch, getState) => {
    const undoAction = restoreCopyHistory(selectCopyHistory(getState()));
    dispatch(clearCopyHistory());
    dispatch(showToast({ message: 'Tape cleared', undoAction }));
  };
}
