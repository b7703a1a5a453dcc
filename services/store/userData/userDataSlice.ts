import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_FORMAT_ID } from '../../domain/copyFormat';
import { getRetainedCases } from '../../domain/retention';
import type { RulePreset } from '../../domain/rulePreset';
import type { SavedCase } from '../../domain/savedCase';
import type { RetentionDays, Settings } from '../../domain/settings';
import type { Template } from '../../domain/template';
import { DEFAULT_USER_DATA, type UserData } from '../../domain/userData';

/** `retentionDays` changes only through `setRetention`, which also updates the cases. */
export type SettingsChange = Partial<Omit<Settings, 'retentionDays'>>;

function upsertItem<Item extends { id: string }>(items: Item[], item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);
  if (index === -1) items.push(item);
  else items[index] = item;
}

export const userDataSlice = createSlice({
  name: 'userData',
  initialState: DEFAULT_USER_DATA,
  reducers: {
    // A frozen root stops Immer from traversing every case.
    replaceUserData: (_state, action: PayloadAction<UserData>) => freeze(action.payload),
    mergeSettings(state, action: PayloadAction<SettingsChange>) {
      Object.assign(state.settings, action.payload);
    },
    setRetention(state, action: PayloadAction<{ retentionDays: RetentionDays; now: number }>) {
      const { retentionDays, now } = action.payload;
      state.settings.retentionDays = retentionDays;
      state.cases = getRetainedCases(original(state).cases, retentionDays, now);
    },
    replaceCases(state, action: PayloadAction<SavedCase[]>) {
      state.cases = action.payload;
    },
    upsertCase(state, action: PayloadAction<SavedCase>) {
      upsertItem(state.cases, action.payload);
    },
    removeCase(state, { payload: caseId }: PayloadAction<string>) {
      state.cases = state.cases.filter(({ id }) => id !== caseId);
    },
    upsertTemplate(state, action: PayloadAction<Template>) {
      upsertItem(state.templates, action.payload);
    },
    removeTemplate(state, { payload: templateId }: PayloadAction<string>) {
      state.templates = state.templates.filter(({ id }) => id !== templateId);
      if (state.settings.defaultFormatId === templateId)
        state.settings.defaultFormatId = DEFAULT_FORMAT_ID;
    },
    upsertRulePreset(state, action: PayloadAction<RulePreset>) {
      upsertItem(state.rulePresets, action.payload);
    },
    removeRulePreset(state, { payload: presetId }: PayloadAction<string>) {
      state.rulePresets = state.rulePresets.filter(({ id }) => id !== presetId);
    },
  },
});

export const {
  mergeSettings,
  removeCase,
  removeRulePreset,
  removeTemplate,
  replaceCases,
  replaceUserData,
  setRetention,
  upsertCase,
  upsertRulePreset,
  upsertTemplate,
} = userDataSlice.actions;
