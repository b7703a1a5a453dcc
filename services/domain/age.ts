import { addMonths, type CalendarDate, countDaysBetween, MONTHS_PER_YEAR } from './calendarDate';
import type { DayRule } from './rules';

export interface Age {
  years: number;
  months: number;
  days: number;
}

/** A subtraction in year, month and day columns, as written on a record form. */
export interface ColumnSubtraction {
  kind: 'columnSubtraction';
  minuend: Age;
  minuendAfterBorrows: Age;
  subtrahend: Age;
  age: Age;
}

/** Whole calendar months from `startDate` to `anchorDate`, then real days to `endDate`. */
export interface CalendarCount {
  kind: 'calendarCount';
  startDate: CalendarDate;
  anchorDate: CalendarDate;
  endDate: CalendarDate;
  age: Age;
}

/** An age with the intermediate values that produced it. */
export type AgeDerivation = ColumnSubtraction | CalendarCount;

const DAYS_PER_BORROWED_MONTH = 30;

export function createAge(totalMonths: number, days: number): Age {
  return {
    years: Math.floor(totalMonths / MONTHS_PER_YEAR),
    months: totalMonths % MONTHS_PER_YEAR,
    days,
  };
}

export function getTotalMonths({ years, months }: Pick<Age, 'years' | 'months'>): number {
  return years * MONTHS_PER_YEAR + months;
}

/** `age.years` is negative when `subtrahend` exceeds `minuend`. */
export function subtractColumns(minuend: Age, subtrahend: Age): ColumnSubtraction {
  let { years, months, days } = minuend;
  if (days < subtrahend.days) {
    days += DAYS_PER_BORROWED_MONTH;
    months -= 1;
  }
  if (months < subtrahend.months) {
    months += MONTHS_PER_YEAR;
    years -= 1;
  }
  return {
    kind: 'columnSubtraction',
    minuend,
    minuendAfterBorrows: { years, months, days },
    subtrahend,
    age: {
      years: years - subtrahend.years,
      months: months - subtrahend.months,
      days: days - subtrahend.days,
    },
  };
}

function countCalendarMonths(startDate: CalendarDate, endDate: CalendarDate): CalendarCount {
  let monthCount =
    (endDate.year - startDate.year) * MONTHS_PER_YEAR + endDate.month - startDate.month;
  if (addMonths(startDate, monthCount).day > endDate.day) monthCount -= 1;

  // Months are added to the original date in one step, so the day is clamped at most once.
  const anchorDate = addMonths(startDate, monthCount);
  const age = createAge(monthCount, countDaysBetween(anchorDate, endDate));
  return { kind: 'calendarCount', startDate, anchorDate, endDate, age };
}

function getDateColumns({ year, month, day }: CalendarDate): Age {
  return { years: year, months: month, days: day };
}

/** `endDate` must not precede `startDate`. */
export function deriveAge(
  startDate: CalendarDate,
  endDate: CalendarDate,
  dayRule: DayRule,
): AgeDerivation {
  return dayRule === 'borrow30'
    ? subtractColumns(getDateColumns(endDate), getDateColumns(startDate))
    : countCalendarMonths(startDate, endDate);
}

/** The unrounded age. `testDate` must not precede `birthDate`. */
export function calculateAge(
  birthDate: CalendarDate,
  testDate: CalendarDate,
  dayRule: DayRule,
): Age {
  return deriveAge(birthDate, testDate, dayRule).age;
}
