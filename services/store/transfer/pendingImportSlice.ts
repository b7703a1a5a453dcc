import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserData } from '../../domain/userData';

/** A validated file that awaits the user's confirmation. */
export interface PendingImport {
  fileName: string;
  fileData: UserData;
}

export const pendingImportSlice = createSlice({
  name: 'pendingImport',
  initialState: null as PendingImport | null,
  reducers: {
    setPendingImport: (_state, action: PayloadAction<PendingImport | null>) => action.payload,
  },
  selectors: { selectPendingImport: (state) => state },
});

export const { setPendingImport } = pendingImportSlice.actions;
export const { selectPendingImport } = pendingImportSlice.selectors;
