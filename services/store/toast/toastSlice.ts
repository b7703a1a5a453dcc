import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Result } from '../../domain/result';

export interface ToastContent {
  message: string;
  isError?: boolean;
  /** The action that Undo dispatches. */
  undoAction?: UnknownAction;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastContent | null,
  reducers: {
    showToast: (_state, action: PayloadAction<ToastContent>) => action.payload,
    dismissToast: () => null,
  },
  selectors: { selectToast: (state) => state },
});

export const { dismissToast, showToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;

export function showErrorToast(message: string): PayloadAction<ToastContent> {
  return showToast({ message, isError: true });
}

export function showResultToast(
  result: Result,
  successMessage: string,
): PayloadAction<ToastContent> {
  return result.success ? showToast({ message: successMessage }) : showErrorToast(result.error);
}
