import { mergeSettings, type SettingsChange } from './userDataSlice';
import type { Rules } from '../../domain/rules';
import { mergeCaseRules } from '../calculator/calculatorSlice';
import { getAttachedCase } from '../calculator/calculatorState';
import { persistUserData } from '../persistence/writeThunks';
import type { AppThunk } from '../storeTypes';

export function changeSettings(change: SettingsChange): AppThunk {
  return (dispatch) => {
    dispatch(mergeSettings(change));
    void dispatch(persistUserData());
  };
}

/** Also applies to the open case, so that a rule change always changes the result on screen. */
export function changeSettingsRules(change: Partial<Rules>): AppThunk {
  return (dispatch) => {
    dispatch(mergeCaseRules(change));
    dispatch(changeSettings(change));
  };
}

/** Changes the open case's rules, or the settings when no case is open. */
export function changeActiveRules(change: Partial<Rules>): AppThunk {
  return (dispatch, getState) => {
    if (getAttachedCase(getState().calculator)) dispatch(mergeCaseRules(change));
    else dispatch(changeSettings(change));
  };
}
