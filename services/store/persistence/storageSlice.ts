import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadFailure } from './userDataStorage';

/** Only `ready` permits a write: in any other status the storage may hold data that is not loaded. */
export type ReadStatus = 'loading' | 'timedOut' | 'ready' | ReadFailure;

export type StorageProblem = 'timedOut' | 'unsavedChanges' | ReadFailure;

interface StorageState {
  readStatus: ReadStatus;
  hasUnsavedChanges: boolean;
}

const initialState: StorageState = { readStatus: 'loading', hasUnsavedChanges: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setReadStatus(state, action: PayloadAction<ReadStatus>) {
      state.readStatus = action.payload;
    },
    setHasUnsavedChanges(state, action: PayloadAction<boolean>) {
      state.hasUnsavedChanges = action.payload;
    },
  },
  selectors: {
    selectIsStorageLoading: (state) => state.readStatus === 'loading',
    selectIsStorageReady: (state) => state.readStatus === 'ready',
    selectStorageProblem({ readStatus, hasUnsavedChanges }): StorageProblem | null {
      if (readStatus !== 'loading' && readStatus !== 'ready') return readStatus;
      return hasUnsavedChanges ? 'unsavedChanges' : null;
    },
  },
});

export const { setHasUnsavedChanges, setReadStatus } = storageSlice.actions;
export const { selectIsStorageLoading, selectIsStorageReady, selectStorageProblem } =
  storageSlice.selectors;
