import { getLocales } from 'expo-localization';

import type { Locale } from './types';
import type { DateOrder } from '../domain/dateFormat';

/** Reads the order from `format()`, because Hermes on iOS has had faults in `formatToParts()`. */
function getDateOrderForTag(languageTag: string): DateOrder {
  const text = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory-nu-latn`, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).format(new Date(2033, 10, 22, 12));

  const monthIndex = text.indexOf('11');
  if (text.indexOf('22') < monthIndex) return 'dmy';
  return text.indexOf('2033') < monthIndex ? 'ymd' : 'mdy';
}

export const deviceLocale: Locale = {
  getDateOrder() {
    const [{ languageCode, regionCode }] = getLocales();
    // iOS formats dates by its Region setting, which can differ from the region in `languageTag`.
    const language = languageCode ?? 'en';
    return getDateOrderForTag(regionCode ? `${language}-${regionCode}` : language);
  },
};
