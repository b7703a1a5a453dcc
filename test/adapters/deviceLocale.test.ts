import { getLocales } from 'expo-localization';

import { deviceLocale } from '../../services/adapters/deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  ['en-US', 'US', 'mdy'],
  ['en-AU', 'AU', 'dmy'],
  ['en-US', 'GB', 'dmy'],
  ['de', null, 'dmy'],
  ['de-DE', 'EEA_GLOBAL', 'dmy'],
  ['sv-SE', 'SE', 'ymd'],
  ['zh-Hans-CN', 'CN', 'ymd'],
  ['ar-EG', 'EG', 'dmy'],
  ['fa-IR', 'IR', 'ymd'],
  ['th-TH-u-ca-buddhist', 'TH', 'dmy'],
  ['th-u-nu-thai', null, 'dmy'],
])('orders dates for %s in region %s as %s', (languageTag, regionCode, expected) => {
  getLocales.mockReturnValue([
    { languageTag, languageCode: languageTag.split('-')[0], regionCode },
  ]);
  expect(deviceLocale.getDateOrder()).toBe(expected);
});
