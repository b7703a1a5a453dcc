import { getCalendars } from 'expo-localization';

import { deviceClock } from '../../services/adapters/deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it.each([
  ['Pacific/Auckland', 19],
  ['America/New_York', 18],
])('reads the date in the time zone %s that the device reports', (timeZone, day) => {
  jest.useFakeTimers({ now: Date.parse('2024-11-19T09:00:00+13:00') });
  getCalendars.mockReturnValue([{ timeZone, calendar: 'buddhist' }]);
  expect(deviceClock.getToday()).toEqual({ year: 2024, month: 11, day });
});

it("falls back to the runtime's time zone for an unknown name", () => {
  jest.useFakeTimers({ now: new Date(2025, 7, 2, 12) });
  getCalendars.mockReturnValue([{ timeZone: 'Unknown/Zone' }]);
  expect(deviceClock.getToday()).toEqual({ year: 2025, month: 8, day: 2 });
});
