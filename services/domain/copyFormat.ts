import { getTotalMonths } from './age';
import type { AgeResult } from './ageResult';
import { formatShortAge, formatWordedAge, formatYearsAndMonths } from './ageText';
import { formatPostmenstrualAge } from './gestationalAge';
import { formatCount } from './numberFormat';
import type { RoundedAge } from './rounding';

export const BUILT_IN_FORMAT_IDS = [
  'shortWithDays',
  'short',
  'dashed',
  'worded',
  'wordedWithDays',
  'totalMonths',
] as const;

export type BuiltInFormatId = (typeof BUILT_IN_FORMAT_IDS)[number];

interface BuiltInFormat {
  name: string;
  formatAge: (age: RoundedAge) => string;
}

export const DEFAULT_FORMAT_ID: BuiltInFormatId = 'shortWithDays';

export const BUILT_IN_FORMATS: Record<BuiltInFormatId, BuiltInFormat> = {
  shortWithDays: { name: 'Short with days', formatAge: formatShortAge },
  short: { name: 'Short', formatAge: formatYearsAndMonths },
  dashed: { name: 'With a dash', formatAge: (age) => `${age.years}-${age.months}` },
  worded: { name: 'Worded', formatAge: (age) => formatWordedAge({ ...age, days: null }) },
  wordedWithDays: { name: 'Worded with days', formatAge: formatWordedAge },
  totalMonths: {
    name: 'Total months',
    // A report quotes months as a plain integer, so the thousands separator is removed.
    formatAge: (age) => formatCount(getTotalMonths(age), 'month').replace(',', ''),
  },
};

export function isBuiltInFormatId(formatId: string): formatId is BuiltInFormatId {
  return BUILT_IN_FORMAT_IDS.some((builtInId) => builtInId === formatId);
}

/** The copied text. It is empty for a test date before the birth date, which has no age. */
export function formatAgeResult(ageResult: AgeResult, formatId: BuiltInFormatId): string {
  if (ageResult.kind === 'beforeBirth') return '';

  const { formatAge } = BUILT_IN_FORMATS[formatId];
  const chronologicalText = formatAge(ageResult.chronologicalAge);
  switch (ageResult.kind) {
    case 'corrected':
      return `${chronologicalText} (corrected ${formatAge(ageResult.correctedAge)})`;
    case 'postmenstrual':
      return `${chronologicalText} (${formatPostmenstrualAge(ageResult.postmenstrualAge)})`;
    default:
      return chronologicalText;
  }
}
