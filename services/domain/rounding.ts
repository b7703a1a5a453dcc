import { type Age, createAge, getTotalMonths } from './age';
import type { RoundingRule } from './rules';

export interface RoundedAge {
  years: number;
  months: number;
  /** Null when the rounding rule hides days, so no format can print them beside a rounded month. */
  days: number | null;
}

/** The least number of days that adds a month. */
export const ROUND_UP_THRESHOLDS = { drop: Infinity, up15: 15, up16: 16 } as const;

export function roundAge(age: Age, roundingRule: RoundingRule): RoundedAge {
  if (roundingRule === 'show') return age;
  const addedMonths = age.days >= ROUND_UP_THRESHOLDS[roundingRule] ? 1 : 0;
  const { years, months } = createAge(getTotalMonths(age) + addedMonths, 0);
  return { years, months, days: null };
}
