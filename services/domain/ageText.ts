import type { ValidAgeResult } from './ageResult';
import { formatGestationalAge, type GestationalAge, TERM_WEEKS } from './gestationalAge';
import { formatCount } from './numberFormat';
import type { RoundedAge } from './rounding';

/** The parts of a result as the screen shows them. */
export interface ResultDescription {
  /** Names the kind of `value` when it is not the chronological age. */
  qualifier: 'PMA' | 'Corrected' | null;
  value: string;
  wordedValue: string;
  note: string | null;
}

/** "7;4;12", or "7;4" when days are hidden. */
export function formatShortAge({ years, months, days }: RoundedAge): string {
  return days === null ? `${years};${months}` : `${years};${months};${days}`;
}

/** "7;4" */
export function formatYearsAndMonths(age: RoundedAge): string {
  return formatShortAge({ ...age, days: null });
}

/** "7 years, 4 months, 12 days", without the days when they are hidden. */
export function formatWordedAge({ years, months, days }: RoundedAge): string {
  const yearsAndMonths = `${formatCount(years, 'year')}, ${formatCount(months, 'month')}`;
  return days === null ? yearsAndMonths : `${yearsAndMonths}, ${formatCount(days, 'day')}`;
}

/** "7 years 4 months 12 days" */
export function formatSpokenAge(age: RoundedAge): string {
  return formatWordedAge(age).replaceAll(',', '');
}

/** "36 weeks 3 days" */
export function formatWordedWeeks({ weeks, days }: GestationalAge): string {
  return `${formatCount(weeks, 'week')} ${formatCount(days, 'day')}`;
}

/** Explains why a result has no corrected age although a gestational age was entered. */
export function getNoCorrectionNote(result: ValidAgeResult): string | null {
  if (result.kind === 'cutoffReached') return `Correction stopped at ${result.cutoffMonths} months`;
  const isBornAtTerm = result.kind === 'chronological' && result.isBornAtTerm;
  return isBornAtTerm ? `No correction applies from ${TERM_WEEKS} weeks` : null;
}

export function describeResult(result: ValidAgeResult): ResultDescription {
  const chronologicalValue = formatShortAge(result.chronologicalAge);
  switch (result.kind) {
    case 'postmenstrual':
      return {
        qualifier: 'PMA',
        value: formatGestationalAge(result.postmenstrualAge),
        wordedValue: formatWordedWeeks(result.postmenstrualAge),
        note: `Chronological ${chronologicalValue}`,
      };
    case 'corrected':
      return {
        qualifier: 'Corrected',
        value: formatShortAge(result.correctedAge),
        wordedValue: formatWordedAge(result.correctedAge),
        note: `Chronological ${chronologicalValue}`,
      };
    default:
      return {
        qualifier: null,
        value: chronologicalValue,
        wordedValue: formatWordedAge(result.chronologicalAge),
        note: getNoCorrectionNote(result),
      };
  }
}

/** The result as a screen reader speaks it. */
export function formatSpokenResult(result: ValidAgeResult): string {
  const chronological = formatSpokenAge(result.chronologicalAge);
  switch (result.kind) {
    case 'postmenstrual':
      return `Postmenstrual age ${formatWordedWeeks(result.postmenstrualAge)}. Chronological age ${chronological}`;
    case 'corrected':
      return `Corrected age ${formatSpokenAge(result.correctedAge)}. Chronological age ${chronological}`;
    default: {
      const note = getNoCorrectionNote(result);
      return note ? `${chronological}. ${note}` : chronological;
    }
  }
}
