import { refreshClock, refreshLocale } from './device/deviceThunks';
import { loadUserData } from './persistence/loadThunks';
import type { AppThunk } from './storeTypes';
import { purgeExpiredCases } from './userData/retentionThunks';

export function resumeApp(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(refreshClock());
    dispatch(refreshLocale());
    return dispatch(purgeExpiredCases());
  };
}

export function launchApp(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { files }) => {
    dispatch(refreshClock());
    dispatch(refreshLocale());
    // A failure must not block the launch; the next launch or export clears the cache again.
    files.clearCache().catch(() => undefined);
    return dispatch(loadUserData());
  };
}
