import { getLocales } from 'expo-localization';

import type { Locale } from './types';
import type { DateOrder } from '../domain/dateFormat';

/**
 * Locates each field by changing it and finding the first character that differs. Hermes on iOS has
 * had faults in `formatToParts()` and ignores a request for Latin digits, so neither is relied on.
 */
function getDateOrderForTag(languageTag: string): DateOrder {
  const dateFormat = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory`, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const formatDate = ({ year = 2033, month = 10, day = 12 }): string =>
    dateFormat.format(new Date(year, month - 1, day, 12));
  const findChangeIndex = (changedText: string): number =>
    formatDate({})
      .split('')
      .findIndex((character, index) => character !== changedText[index]);

  const monthIndex = findChangeIndex(formatDate({ month: 11 }));
  if (findChangeIndex(formatDate({ day: 13 })) < monthIndex) return 'dmy';
  return findChangeIndex(formatDate({ year: 2034 })) < monthIndex ? 'ymd' : 'mdy';
}

export const deviceLocale: Locale = {
  getDateOrder() {
    // iOS formats dates by its Region setting, which can differ from the region in `languageTag`.
    const [{ languageCode, regionCode }] = getLocales();
    const language = languageCode ?? 'en';
    // On some Android devices `regionCode` is a vendor value that is not a valid subtag.
    const hasRegion = /^[A-Z]{2}$/.test(regionCode ?? '');
    return getDateOrderForTag(hasRegion ? `${language}-${regionCode}` : language);
  },
};
