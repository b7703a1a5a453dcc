import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DateOrder } from '../../domain/dateFormat';

/** The latest readings from the device, so that selectors read no clock and no locale. */
interface DeviceState {
  /** Epoch milliseconds. */
  now: number;
  localeDateOrder: DateOrder;
}

const initialState: DeviceState = { now: 0, localeDateOrder: 'dmy' };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setCurrentTime(state, action: PayloadAction<number>) {
      state.now = action.payload;
    },
    setLocaleDateOrder(state, action: PayloadAction<DateOrder>) {
      state.localeDateOrder = action.payload;
    },
  },
  selectors: { selectNow: (state) => state.now },
});

export const { setCurrentTime, setLocaleDateOrder } = deviceSlice.actions;
export const { selectNow } = deviceSlice.selectors;
