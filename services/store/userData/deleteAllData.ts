import { createFailure, SUCCESS } from '../../domain/result';
import { clearCalculation } from '../calculator/calculatorSlice';
import { clearCopyHistory } from '../copy/copySlice';
import { eraseUserData } from '../persistence/writeThunks';
import type { AppThunk } from '../storeTypes';
import { showErrorToast, showResultToast } from '../toast/toastSlice';

const CACHE_ERROR = 'Your data was deleted, but a temporary export file was not. Try again.';

export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { files }) => {
    const eraseResult = await dispatch(eraseUserData());
    if (!eraseResult.success) {
      dispatch(showErrorToast(eraseResult.error));
      return;
    }
    dispatch(clearCalculation());
    dispatch(clearCopyHistory());
    const cacheResult = await files.clearCache().then(
      () => SUCCESS,
      () => createFailure(CACHE_ERROR),
    );
    dispatch(showResultToast(cacheResult, 'All data deleted'));
  };
}
