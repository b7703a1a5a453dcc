import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CopyHistoryEntry {
  id: string;
  text: string;
  copiedAt: string;
  caseCode: string | null;
}

interface CopyState {
  /** Newest first. It is never stored. */
  copyHistory: CopyHistoryEntry[];
  /** Separate from the toast, which would expire while the clipboard still holds an older age. */
  hasCopyFailed: boolean;
}

const initialState: CopyState = { copyHistory: [], hasCopyFailed: false };

export const COPY_FAILED_MESSAGE = 'Copy failed';

export const copySlice = createSlice({
  name: 'copy',
  initialState,
  reducers: {
    addCopyHistoryEntry(state, action: PayloadAction<CopyHistoryEntry>) {
      state.copyHistory.unshift(action.payload);
    },
    clearCopyHistory(state) {
      state.copyHistory = [];
    },
    restoreCopyHistory(state, action: PayloadAction<CopyHistoryEntry[]>) {
      state.copyHistory = action.payload;
    },
    setHasCopyFailed(state, action: PayloadAction<boolean>) {
      state.hasCopyFailed = action.payload;
    },
  },
  selectors: {
    selectCopyHistory: (state) => state.copyHistory,
    selectHasCopyFailed: (state) => state.hasCopyFailed,
  },
});

export const { addCopyHistoryEntry, clearCopyHistory, restoreCopyHistory, setHasCopyFailed } =
  copySlice.actions;
export const { selectCopyHistory, selectHasCopyFailed } = copySlice.selectors;
