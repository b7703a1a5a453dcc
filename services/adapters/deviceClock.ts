import { getCalendars } from 'expo-localization';

import type { Clock } from './types';
import { type CalendarDate, getLocalDate } from '../domain/calendarDate';

function getDateInTimeZone(timeZone: string | undefined): CalendarDate {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  }).format(Date.now());
  const [month, day, year] = text.split('/').map(Number);
  if (!month || !day || !year) throw new RangeError(`Expected M/D/YYYY, received ${text}`);
  return { year, month, day };
}

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  getToday() {
    // Hermes caches the time zone of `Date` until the process restarts, so it is stale after travel.
    try {
      return getDateInTimeZone(getCalendars()[0].timeZone ?? undefined);
    } catch {
      // Hermes rejects some time zone aliases that devices report.
      return getLocalDate(Date.now());
    }
  },
};
