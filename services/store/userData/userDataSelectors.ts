import { createSelector } from '@reduxjs/toolkit';

import { sortCasesByRecency } from '../../domain/caseList';
import type { DateOrder } from '../../domain/dateFormat';
import type { RulePreset } from '../../domain/rulePreset';
import { pickRules } from '../../domain/rules';
import type { SavedCase } from '../../domain/savedCase';
import type { Settings } from '../../domain/settings';
import type { Template } from '../../domain/template';
import type { UserData } from '../../domain/userData';
import type { RootState } from '../storeTypes';

export const selectUserData = (state: RootState): UserData => state.userData;
export const selectSettings = (state: RootState): Settings => state.userData.settings;
export const selectCases = (state: RootState): SavedCase[] => state.userData.cases;
export const selectTemplates = (state: RootState): Template[] => state.userData.templates;
export const selectRulePresets = (state: RootState): RulePreset[] => state.userData.rulePresets;

export const selectSettingsRules = createSelector([selectSettings], pickRules);
export const selectCasesByRecency = createSelector([selectCases], sortCasesByRecency);

export function selectDateOrder(state: RootState): DateOrder {
  const { dateOrder } = selectSettings(state);
  return dateOrder === 'locale' ? state.device.localeDateOrder : dateOrder;
}
