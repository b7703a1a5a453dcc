import { selectCases } from './userDataSelectors';
import { replaceCases, setRetention } from './userDataSlice';
import { getRetainedCases, isExpired } from '../../domain/retention';
import type { RetentionDays } from '../../domain/settings';
import { commitUserData, persistUserData } from '../persistence/writeThunks';
import type { AppThunk } from '../storeTypes';
import { showErrorToast } from '../toast/toastSlice';

export function purgeExpiredCases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const now = clock.getTime();
    const cases = selectCases(getState());
    const retainedCases = cases.filter((savedCase) => !isExpired(savedCase, now));
    if (retainedCases.length === cases.length) return;

    dispatch(replaceCases(retainedCases));
    await dispatch(persistUserData());
  };
}

export function countCasesDeletedByRetention(retentionDays: RetentionDays): AppThunk<number> {
  return (_dispatch, getState, { clock }) => {
    const cases = selectCases(getState());
    return cases.length - getRetainedCases(cases, retentionDays, clock.getTime()).length;
  };
}

export function changeRetention(retentionDays: RetentionDays): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock }) => {
    const result = await dispatch(
      commitUserData(setRetention({ retentionDays, now: clock.getTime() })),
    );
    if (!result.success) dispatch(showErrorToast(result.error));
  };
}
