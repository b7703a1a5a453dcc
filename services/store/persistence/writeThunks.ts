import type { UnknownAction } from '@reduxjs/toolkit';

import { createFailure, type Result, SUCCESS } from '../../domain/result';
import { DEFAULT_USER_DATA, getLimitError } from '../../domain/userData';
import type { AppThunk } from '../storeTypes';
import { selectIsStorageReady, setHasUnsavedChanges, setReadStatus } from './storageSlice';
import { writeUserData } from './userDataStorage';
import { replaceUserData, userDataSlice } from '../userData/userDataSlice';

const NOT_LOADED_ERROR = 'Nothing can be saved until your saved data has been opened.';
const WRITE_ERROR =
  'Could not write to this device, so nothing was changed. Free some space and try again.';

/** Writes the state that `action` produces, and dispatches `action` only if the write succeeds. */
export function commitUserData(action: UnknownAction): AppThunk<Promise<Result>> {
  return (dispatch, getState, { storage, writeQueue }) =>
    writeQueue.enqueue(async () => {
      if (!selectIsStorageReady(getState())) return createFailure(NOT_LOADED_ERROR);

      const nextData = userDataSlice.reducer(getState().userData, action);
      const limitError = getLimitError(nextData);
      if (limitError) return createFailure(limitError);
      if (!(await writeUserData(storage, nextData))) return createFailure(WRITE_ERROR);

      dispatch(action);
      dispatch(setHasUnsavedChanges(false));
      return SUCCESS;
    });
}

/** Writes the current state, for a change that applies whether or not it can be stored. */
export function persistUserData(): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage, writeQueue }) =>
    writeQueue.enqueue(async () => {
      if (!selectIsStorageReady(getState())) return;
      const isWritten = await writeUserData(storage, getState().userData);
      dispatch(setHasUnsavedChanges(!isWritten));
    });
}

/** Overwrites the stored data with defaults, even data that is not loaded. Confirm before calling. */
export function eraseUserData(): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { storage, writeQueue }) =>
    writeQueue.enqueue(async () => {
      if (!(await writeUserData(storage, DEFAULT_USER_DATA))) return createFailure(WRITE_ERROR);

      dispatch(replaceUserData(DEFAULT_USER_DATA));
      dispatch(setReadStatus('ready'));
      dispatch(setHasUnsavedChanges(false));
      return SUCCESS;
    });
}
