import { type AgeInput, calculateValidAgeResult, type ValidAgeResult } from './ageResult';
import { formatYearsAndMonths } from './ageText';
import { addDays, type CalendarDate } from './calendarDate';

export interface MonthChange {
  date: CalendarDate;
  result: ValidAgeResult;
}

/** The corrected y;m where the result has one, and otherwise the chronological y;m. */
export function getDisplayedYearsAndMonths(result: ValidAgeResult): string {
  return formatYearsAndMonths(
    result.kind === 'corrected' ? result.correctedAge : result.chronologicalAge,
  );
}

/**
 * Finds the first date after `testDate` with a different displayed y;m. It advances one day at a
 * time, about a month at most, so that rounding, correction and the cutoff need no inverse.
 */
export function findNextMonthChange(input: AgeInput): MonthChange {
  const currentValue = getDisplayedYearsAndMonths(calculateValidAgeResult(input));
  let date = input.testDate;
  let result: ValidAgeResult;
  do {
    date = addDays(date, 1);
    result = calculateValidAgeResult({ ...input, testDate: date });
  } while (getDisplayedYearsAndMonths(result) === currentValue);
  return { date, result };
}
