import * as z from 'zod';

import { getDateError, parseIsoDate } from './calendarDate';
import { createFailure, createSuccess, type Result } from './result';
import {
  CORRECTION_METHODS,
  CUTOFF_MONTHS,
  DAY_RULES,
  DEFAULT_RULES,
  ROUNDING_RULES,
} from './rules';
import { MAX_ID_LENGTH } from '../../constants/limits';

export const idSchema = z.string().min(1).max(MAX_ID_LENGTH);

export const isoDateSchema = z
  .string()
  .refine((text) => /^\d{4}-\d{2}-\d{2}$/.test(text) && getDateError(parseIsoDate(text)) === null);

const CANONICAL_TIMESTAMP_PATTERN = /^\d{4}-.*\.\d{3}Z$/;

/** Accepts any UTC offset and outputs `toISOString()` form, so timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) =>
    CANONICAL_TIMESTAMP_PATTERN.test(text) ? text : new Date(text).toISOString(),
  )
  .regex(CANONICAL_TIMESTAMP_PATTERN);

export const ruleFieldSchemas = {
  dayRule: z.enum(DAY_RULES),
  leftover: z.enum(ROUNDING_RULES),
  cutoffMonths: z.literal(CUTOFF_MONTHS),
  correctionMethod: z.enum(CORRECTION_METHODS).default(DEFAULT_RULES.correctionMethod),
};

export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Validates a form field with the schema that also validates it in storage and in an import. */
export function parseField(schema: z.ZodType<string>, text: string): Result<string> {
  const parsed = schema.safeParse(text);
  if (parsed.success) return createSuccess(parsed.data);
  return createFailure(parsed.error.issues[0]?.message ?? parsed.error.message);
}
