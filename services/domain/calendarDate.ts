import { padWithZeros } from './numberFormat';
import { MAX_YEAR, MIN_YEAR } from '../../constants/limits';

/** A Gregorian date with no time of day and no time zone. `month` is 1–12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

export const MONTHS_PER_YEAR = 12;
const MEAN_DAYS_PER_YEAR = 365.2425;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function getMonthName(month: number): string {
  const monthName = MONTH_NAMES[month - 1];
  if (monthName === undefined) throw new RangeError(`month must be 1–12, received ${month}`);
  return monthName;
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

function getDaysInMonth(year: number, month: number): number {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

/** Returns the reason that the date does not exist or is out of range, or null if it is valid. */
export function getDateError({ year, month, day }: CalendarDate): string | null {
  if (month < 1 || month > MONTHS_PER_YEAR) return `There is no month ${month}`;
  if (year < MIN_YEAR || year > MAX_YEAR) return `Year must be ${MIN_YEAR} to ${MAX_YEAR}`;
  if (day < 1) return `There is no day ${day}`;
  const dayCount = getDaysInMonth(year, month);
  return day > dayCount ? `${getMonthName(month)} ${year} has ${dayCount} days` : null;
}

/** Day number 1 is 1 January of year 1 in the proleptic Gregorian calendar. */
function getDayNumber({ year, month, day }: CalendarDate): number {
  const pastYears = year - 1;
  const leapDays =
    Math.floor(pastYears / 4) - Math.floor(pastYears / 100) + Math.floor(pastYears / 400);
  let dayNumber = pastYears * 365 + leapDays + day;
  for (let pastMonth = 1; pastMonth < month; pastMonth++) {
    dayNumber += getDaysInMonth(year, pastMonth);
  }
  return dayNumber;
}

function getDateFromDayNumber(dayNumber: number): CalendarDate {
  // The estimate is never later than the correct year.
  let year = Math.floor(dayNumber / MEAN_DAYS_PER_YEAR);
  while (getDayNumber({ year: year + 1, month: 1, day: 1 }) <= dayNumber) year++;

  let month = 1;
  let day = dayNumber - getDayNumber({ year, month, day: 1 }) + 1;
  while (day > getDaysInMonth(year, month)) {
    day -= getDaysInMonth(year, month);
    month++;
  }
  return { year, month, day };
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getDateFromDayNumber(getDayNumber(date) + dayCount);
}

/** Clamps the day to the end of the resulting month: 31 January + 1 month is 28 or 29 February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const monthIndex = date.year * MONTHS_PER_YEAR + date.month - 1 + monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  return { year, month, day: Math.min(date.day, getDaysInMonth(year, month)) };
}

export function formatIsoDate({ year, month, day }: CalendarDate): string {
  return `${year}-${padWithZeros(month, 2)}-${padWithZeros(day, 2)}`;
}

/** Splits `YYYY-MM-DD` into fields without validating them; see `getDateError`. */
export function parseIsoDate(isoDate: string): CalendarDate {
  return {
    year: Number(isoDate.slice(0, 4)),
    month: Number(isoDate.slice(5, 7)),
    day: Number(isoDate.slice(8, 10)),
  };
}

/** The date in the device time zone. `Date` getters are Gregorian under every device calendar. */
export function getLocalDate(epochMilliseconds: number): CalendarDate {
  const date = new Date(epochMilliseconds);
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}
