import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '../../domain/calendarDate';
import type { DateOrder } from '../../domain/dateFormat';

/** The latest readings from the device, so that selectors read no clock and no locale. */
interface DeviceState {
  /** Epoch milliseconds. */
  now: number;
  today: CalendarDate;
  localeDateOrder: DateOrder;
}

// `launchApp` replaces these values before the first screen renders.
const initialState: DeviceState = {
  now: 0,
  today: { year: 1970, month: 1, day: 1 },
  localeDateOrder: 'dmy',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    mergeDeviceState: (state, action: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectNow: (state) => state.now, selectToday: (state) => state.today },
});

export const { mergeDeviceState } = deviceSlice.actions;
export const { selectNow, selectToday } = deviceSlice.selectors;
