import { addDays, type CalendarDate } from './calendarDate';
import type { ParsedInput } from './parsedInput';
import {
  MAX_GESTATION_DAYS,
  MAX_GESTATION_WEEKS,
  MIN_GESTATION_WEEKS,
} from '../../constants/limits';

export interface GestationalAge {
  weeks: number;
  days: number;
}

export type GestationalAgeInput = Record<keyof GestationalAge, string>;

export const GESTATION_INPUT_LENGTHS: Record<keyof GestationalAge, number> = { weeks: 2, days: 1 };
export const TERM_WEEKS = 37;
const FULL_TERM_DAYS = 280;
const DAYS_PER_WEEK = 7;

function getGestationDays({ weeks, days }: GestationalAge): number {
  return weeks * DAYS_PER_WEEK + days;
}

export function isPreterm(gestationalAge: GestationalAge): boolean {
  return gestationalAge.weeks < TERM_WEEKS;
}

export function getPrematurityDays(gestationalAge: GestationalAge): number {
  return FULL_TERM_DAYS - getGestationDays(gestationalAge);
}

export function getDueDate(birthDate: CalendarDate, gestationalAge: GestationalAge): CalendarDate {
  return addDays(birthDate, getPrematurityDays(gestationalAge));
}

export function calculatePostmenstrualAge(
  gestationalAge: GestationalAge,
  daysSinceBirth: number,
): GestationalAge {
  const totalDays = getGestationDays(gestationalAge) + daysSinceBirth;
  return { weeks: Math.floor(totalDays / DAYS_PER_WEEK), days: totalDays % DAYS_PER_WEEK };
}

/** "36w3d" */
export function formatGestationalAge({ weeks, days }: GestationalAge): string {
  return `${weeks}w${days}d`;
}

/** "PMA 36w3d" */
export function formatPostmenstrualAge(postmenstrualAge: GestationalAge): string {
  return `PMA ${formatGestationalAge(postmenstrualAge)}`;
}

function parseWeeksInput(digits: string): ParsedInput<number> {
  const range = `${MIN_GESTATION_WEEKS} to ${MAX_GESTATION_WEEKS}`;
  if (digits.length < GESTATION_INPUT_LENGTHS.weeks) {
    return { status: 'incomplete', error: `Enter the weeks, ${range}` };
  }
  const weeks = Number(digits);
  return weeks < MIN_GESTATION_WEEKS || weeks > MAX_GESTATION_WEEKS
    ? { status: 'invalid', error: `Weeks must be ${range}` }
    : { status: 'valid', value: weeks };
}

/** Empty input counts as 0 days. */
function parseDaysInput(digits: string): ParsedInput<number> {
  const days = Number(digits);
  return days > MAX_GESTATION_DAYS
    ? { status: 'invalid', error: `Days must be 0 to ${MAX_GESTATION_DAYS}` }
    : { status: 'valid', value: days };
}

export function parseGestationField(
  fieldName: keyof GestationalAge,
  digits: string,
): ParsedInput<number> {
  return fieldName === 'weeks' ? parseWeeksInput(digits) : parseDaysInput(digits);
}

export function parseGestationalAgeInput(input: GestationalAgeInput): ParsedInput<GestationalAge> {
  const weeks = parseWeeksInput(input.weeks);
  if (weeks.status !== 'valid') return weeks;
  const days = parseDaysInput(input.days);
  if (days.status !== 'valid') return days;
  return { status: 'valid', value: { weeks: weeks.value, days: days.value } };
}
