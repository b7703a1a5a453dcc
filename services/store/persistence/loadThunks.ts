import type { AppThunk } from '../storeTypes';
import {
  selectIsStorageLoading,
  selectIsStorageReady,
  selectStorageProblem,
  setReadStatus,
} from './storageSlice';
import { readUserData } from './userDataStorage';
import { persistUserData } from './writeThunks';
import { showErrorToast, showToast } from '../toast/toastSlice';
import { purgeExpiredCases } from '../userData/retentionThunks';
import { replaceUserData } from '../userData/userDataSlice';

const READ_TIMEOUT_MILLISECONDS = 5000;

/** After the timeout the app starts with defaults, and the read still applies when it completes. */
export function loadUserData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const timeoutId = setTimeout(() => {
      if (selectIsStorageLoading(getState())) dispatch(setReadStatus('timedOut'));
    }, READ_TIMEOUT_MILLISECONDS);
    const result = await readUserData(storage);
    clearTimeout(timeoutId);

    // A retry or a deletion that completed during this read makes `result` stale.
    if (selectIsStorageReady(getState())) return;
    if (!result.success) {
      dispatch(setReadStatus(result.failure));
      return;
    }
    if (!selectIsStorageLoading(getState())) {
      dispatch(showToast({ message: 'Saved data opened. Your saved rules now apply.' }));
    }
    dispatch(replaceUserData(result.data));
    dispatch(setReadStatus('ready'));
    await dispatch(purgeExpiredCases());
  };
}

/** Repeats the read or the write that failed. */
export function retryStorage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(selectIsStorageReady(getState()) ? persistUserData() : loadUserData());
    if (selectStorageProblem(getState()))
      dispatch(showErrorToast('That did not work. Nothing was changed.'));
  };
}
