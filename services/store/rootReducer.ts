import { combineSlices } from '@reduxjs/toolkit';

import { calculatorSlice } from './calculator/calculatorSlice';
import { copySlice } from './copy/copySlice';
import { deviceSlice } from './device/deviceSlice';
import { storageSlice } from './persistence/storageSlice';
import { toastSlice } from './toast/toastSlice';
import { pendingImportSlice } from './transfer/pendingImportSlice';
import { userDataSlice } from './userData/userDataSlice';

export const rootReducer = combineSlices(
  calculatorSlice,
  copySlice,
  deviceSlice,
  pendingImportSlice,
  storageSlice,
  toastSlice,
  userDataSlice,
);
