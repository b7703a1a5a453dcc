import * as z from 'zod';

import { DEFAULT_FORMAT_ID, isBuiltInFormatId } from './copyFormat';
import { formatCount } from './numberFormat';
import { rulePresetSchema } from './rulePreset';
import { savedCaseSchema } from './savedCase';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { templateSchema } from './template';
import { MAX_CASE_COUNT, MAX_RULE_PRESET_COUNT, MAX_TEMPLATE_COUNT } from '../../constants/limits';

/** Everything that is stored on the device and written to a JSON export. */
export const userDataSchema = z
  .object({
    settings: settingsSchema,
    templates: z.array(templateSchema),
    rulePresets: z.array(rulePresetSchema).default([]),
    cases: z.array(savedCaseSchema),
  })
  .transform((data) => {
    const { defaultFormatId } = data.settings;
    const isKnownFormat =
      isBuiltInFormatId(defaultFormatId) || data.templates.some(({ id }) => id === defaultFormatId);
    if (isKnownFormat) return data;
    return { ...data, settings: { ...data.settings, defaultFormatId: DEFAULT_FORMAT_ID } };
  });

export type UserData = z.infer<typeof userDataSchema>;

export const DEFAULT_USER_DATA: UserData = {
  settings: DEFAULT_SETTINGS,
  templates: [],
  rulePresets: [],
  cases: [],
};

const COLLECTIONS = {
  cases: { maxCount: MAX_CASE_COUNT, unit: 'case' },
  templates: { maxCount: MAX_TEMPLATE_COUNT, unit: 'template' },
  rulePresets: { maxCount: MAX_RULE_PRESET_COUNT, unit: 'preset' },
} as const;

/** Names the limit that `count` items in the collection would exceed, or returns null. */
export function getCountError(
  collectionName: keyof typeof COLLECTIONS,
  count: number,
): string | null {
  const { maxCount, unit } = COLLECTIONS[collectionName];
  if (count <= maxCount) return null;
  return `Agemark holds at most ${formatCount(maxCount, unit)}. Delete ${formatCount(count - maxCount, unit)} first.`;
}

export function getLimitError(data: UserData): string | null {
  return (
    getCountError('cases', data.cases.length) ??
    getCountError('templates', data.templates.length) ??
    getCountError('rulePresets', data.rulePresets.length)
  );
}

export function hasSavedItems({ cases, templates, rulePresets }: UserData): boolean {
  return cases.length + templates.length + rulePresets.length > 0;
}
