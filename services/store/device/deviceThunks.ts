import type { AppThunk } from '../storeTypes';
import { setCurrentTime, setLocaleDateOrder } from './deviceSlice';

export function refreshClock(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(setCurrentTime(clock.getTime()));
  };
}

export function refreshLocale(): AppThunk {
  return (dispatch, _getState, { locale }) => {
    dispatch(setLocaleDateOrder(locale.getDateOrder()));
  };
}
