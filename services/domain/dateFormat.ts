import { type CalendarDate, getMonthName } from './calendarDate';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

function joinDateParts({ year, day }: CalendarDate, monthName: string, order: DateOrder): string {
  switch (order) {
    case 'dmy':
      return `${day} ${monthName} ${year}`;
    case 'mdy':
      return `${monthName} ${day}, ${year}`;
    case 'ymd':
      return `${year} ${monthName} ${day}`;
  }
}

/** "20 March 2018" */
export function formatLongDate(date: CalendarDate, order: DateOrder): string {
  return joinDateParts(date, getMonthName(date.month), order);
}

/** "20 Mar 2018" */
export function formatShortDate(date: CalendarDate, order: DateOrder): string {
  return joinDateParts(date, getMonthName(date.month).slice(0, 3), order);
}
