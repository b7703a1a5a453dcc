import * as z from 'zod';

import { DEFAULT_FORMAT_ID } from './copyFormat';
import { ruleFieldSchemas } from './fieldSchemas';
import { DEFAULT_RULES } from './rules';

export const RETENTION_DAYS = [30, 90, 365] as const;

export const settingsSchema = z.object({
  ...ruleFieldSchemas,
  defaultFormatId: z.string(),
  retentionDays: z.literal(RETENTION_DAYS),
  theme: z.enum(['system', 'light', 'dark']),
  dateOrder: z.enum(['locale', 'dmy', 'mdy', 'ymd']).default('locale'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RetentionDays = Settings['retentionDays'];

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_RULES,
  defaultFormatId: DEFAULT_FORMAT_ID,
  retentionDays: 90,
  theme: 'system',
  dateOrder: 'locale',
};
