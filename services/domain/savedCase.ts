import * as z from 'zod';

import { parseIsoDate } from './calendarDate';
import { type DateOrder, formatShortDate } from './dateFormat';
import { idSchema, isoDateSchema, ruleFieldSchemas, timestampSchema } from './fieldSchemas';
import type { GestationalAge } from './gestationalAge';
import { areRulesEqual } from './rules';
import {
  MAX_CASE_CODE_LENGTH,
  MAX_GESTATION_DAYS,
  MAX_GESTATION_WEEKS,
  MAX_TEST_DATE_COUNT,
  MIN_GESTATION_WEEKS,
} from '../../constants/limits';

export const caseCodeSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1, 'Enter a code or initials.')
  .regex(/^\S*$/, 'Use a code or initials only.')
  // \p{M} admits the combining marks that scripts such as Devanagari and Thai need.
  .regex(/^[\p{L}\p{M}\p{Nd}-]*$/u, 'Use letters, digits and hyphens only.')
  .max(MAX_CASE_CODE_LENGTH, `Use ${MAX_CASE_CODE_LENGTH} characters or fewer.`);

export const savedCaseSchema = z
  .object({
    id: idSchema,
    code: caseCodeSchema,
    birthDate: isoDateSchema,
    gaWeeks: z.int().min(MIN_GESTATION_WEEKS).max(MAX_GESTATION_WEEKS).nullable(),
    gaDays: z.int().min(0).max(MAX_GESTATION_DAYS).nullable(),
    testDates: z.array(isoDateSchema).min(1).max(MAX_TEST_DATE_COUNT),
    ...ruleFieldSchemas,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .refine(({ gaWeeks, gaDays }) => gaWeeks !== null || !gaDays, { path: ['gaWeeks'] });

export type SavedCase = z.infer<typeof savedCaseSchema>;

/** The fields of a case that come from the calculator. */
export type CaseContent = Omit<SavedCase, 'id' | 'code' | 'createdAt' | 'updatedAt' | 'expiresAt'>;

export function getCaseGestationalAge({ gaWeeks, gaDays }: CaseContent): GestationalAge | null {
  return gaWeeks === null ? null : { weeks: gaWeeks, days: gaDays ?? 0 };
}

export function areCaseContentsEqual(first: CaseContent, second: CaseContent): boolean {
  return (
    first.birthDate === second.birthDate &&
    first.gaWeeks === second.gaWeeks &&
    first.gaDays === second.gaDays &&
    first.testDates.join() === second.testDates.join() &&
    areRulesEqual(first, second)
  );
}

export function formatCaseBirthDate({ birthDate }: CaseContent, dateOrder: DateOrder): string {
  return formatShortDate(parseIsoDate(birthDate), dateOrder);
}
