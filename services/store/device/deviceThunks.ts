import type { AppThunk } from '../storeTypes';
import { mergeDeviceState } from './deviceSlice';

export function refreshClock(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(mergeDeviceState({ now: clock.getTime(), today: clock.getToday() }));
  };
}

export function refreshLocale(): AppThunk {
  return (dispatch, _getState, { locale }) => {
    dispatch(mergeDeviceState({ localeDateOrder: locale.getDateOrder() }));
  };
}
