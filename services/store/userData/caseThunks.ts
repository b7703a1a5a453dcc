import { selectSettings } from './userDataSelectors';
import { removeCase, upsertCase } from './userDataSlice';
import type { Result } from '../../domain/result';
import { applyRetention } from '../../domain/retention';
import type { SavedCase } from '../../domain/savedCase';
import {
  attachCase,
  clearCalculation,
  loadCase,
  restoreCalculation,
} from '../calculator/calculatorSlice';
import { getAttachedCase } from '../calculator/calculatorState';
import { selectCaseContent, selectHasUnsavedInput } from '../calculator/caseContentSelectors';
import { commitUserData } from '../persistence/writeThunks';
import type { AppThunk } from '../storeTypes';
import { dismissToast, showErrorToast, showResultToast, showToast } from '../toast/toastSlice';

/** Returns whether the calculator's input can be saved, and shows the reason if it cannot. */
export function validateCaseInput(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const content = selectCaseContent(getState());
    if (!content.success) dispatch(showErrorToast(content.error));
    return content.success;
  };
}

/** Saves the calculator's input over `existingCase`, or as a new case when that is null. */
export function saveCase(code: string, existingCase: SavedCase | null): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { clock, idGenerator }) => {
    const content = selectCaseContent(getState());
    if (!content.success) return content;

    const timestamp = new Date(clock.getTime()).toISOString();
    const savedCase = applyRetention(
      {
        id: existingCase?.id ?? idGenerator.createId(),
        code,
        ...content.data,
        createdAt: existingCase?.createdAt ?? timestamp,
        updatedAt: timestamp,
      },
      selectSettings(getState()).retentionDays,
    );
    const result = await dispatch(commitUserData(upsertCase(savedCase)));
    if (result.success) {
      dispatch(attachCase(savedCase));
      dispatch(showToast({ message: `Saved ${code}` }));
    }
    return result;
  };
}

export function loadCaseWithUndo(savedCase: SavedCase): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    dispatch(loadCase(savedCase));
    if (selectHasUnsavedInput(previousState)) {
      const undoAction = restoreCalculation(previousState.calculator);
      dispatch(showToast({ message: `Opened ${savedCase.code}`, undoAction }));
    } else {
      // An earlier Undo would insert a row of the previous calculation into this case.
      dispatch(dismissToast());
    }
  };
}

export function deleteCase(savedCase: SavedCase): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const result = await dispatch(commitUserData(removeCase(savedCase.id)));
    const isOpen = getAttachedCase(getState().calculator)?.id === savedCase.id;
    if (result.success && isOpen) dispatch(clearCalculation());
    dispatch(showResultToast(result, `Deleted ${savedCase.code}`));
  };
}
