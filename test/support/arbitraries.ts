import * as fc from 'fast-check';

import { createCase, createTemplate } from './builders';
import { addDays, formatIsoDate } from '../../services/domain/calendarDate';
import { BUILT_IN_FORMAT_IDS } from '../../services/domain/copyFormat';
import {
  CORRECTION_METHODS,
  CUTOFF_MONTHS,
  DAY_RULES,
  ROUNDING_RULES,
} from '../../services/domain/rules';
import { RETENTION_DAYS } from '../../services/domain/settings';

export const SEED = 20250802;

const FIRST_DATE = { year: 1900, month: 1, day: 1 };
const DAYS_TO_LAST_DATE = 73413;

export function assertProperty(arbitrary, runCount, assertValue) {
  fc.assert(fc.property(arbitrary, assertValue), { seed: SEED, numRuns: runCount });
}

const dayIndexArbitrary = fc.noBias(fc.nat(DAYS_TO_LAST_DATE));

/** Ordered pairs in 1900–2100. Half are under four years apart, where correction applies. */
export const datePairArbitrary = fc
  .oneof(
    fc.tuple(dayIndexArbitrary, dayIndexArbitrary),
    fc
      .tuple(dayIndexArbitrary, fc.nat(1400))
      .map(([index, gap]) => [index, Math.min(index + gap, DAYS_TO_LAST_DATE)]),
  )
  .map((indexes) => ({
    birthDate: addDays(FIRST_DATE, Math.min(...indexes)),
    testDate: addDays(FIRST_DATE, Math.max(...indexes)),
  }));

const ruleArbitraries = {
  dayRule: fc.constantFrom(...DAY_RULES),
  leftover: fc.constantFrom(...ROUNDING_RULES),
  cutoffMonths: fc.constantFrom(...CUTOFF_MONTHS),
  correctionMethod: fc.constantFrom(...CORRECTION_METHODS),
};

const gestationalAgeArbitrary = fc.option(
  fc.record({ weeks: fc.integer({ min: 22, max: 42 }), days: fc.nat(6) }),
);

export const ageInputArbitrary = fc
  .tuple(datePairArbitrary, gestationalAgeArbitrary, fc.record(ruleArbitraries))
  .map(([dates, gestationalAge, rules]) => ({ ...dates, gestationalAge, rules }));

function createTextArbitrary(maxLength) {
  return fc
    .string({ unit: 'grapheme', minLength: 1 })
    .map((text) => text.trim())
    .filter((text) => text !== '' && text.length <= maxLength);
}

function createCollectionArbitrary(fieldArbitraries) {
  return fc.uniqueArray(fc.record({ id: fc.uuid(), ...fieldArbitraries }), {
    selector: ({ id }) => id,
    maxLength: 6,
  });
}

const isoDateArbitrary = dayIndexArbitrary.map((index) =>
  formatIsoDate(addDays(FIRST_DATE, index)),
);

export const userDataArbitrary = fc
  .record({
    formatIndex: fc.nat(),
    settings: fc.record({
      ...ruleArbitraries,
      retentionDays: fc.constantFrom(...RETENTION_DAYS),
      theme: fc.constantFrom('system', 'light', 'dark'),
      dateOrder: fc.constantFrom('locale', 'dmy', 'mdy', 'ymd'),
    }),
    templates: createCollectionArbitrary({
      name: createTextArbitrary(30),
      pattern: createTextArbitrary(80),
    }),
    rulePresets: createCollectionArbitrary({ name: createTextArbitrary(20), ...ruleArbitraries }),
    cases: createCollectionArbitrary({
      code: fc.string({ unit: fc.constantFrom(...'AZaz09-ÅßЖ李ع'), minLength: 1, maxLength: 12 }),
      birthDate: isoDateArbitrary,
      gestationalAge: gestationalAgeArbitrary,
      testDates: fc.array(isoDateArbitrary, { minLength: 1, maxLength: 6 }),
      daysSinceSave: fc.nat(364),
      ...ruleArbitraries,
    }),
  })
  .map(({ formatIndex, settings, templates, rulePresets, cases }) => {
    const { retentionDays } = settings;
    const formatIds = [...BUILT_IN_FORMAT_IDS, ...templates.map(({ id }) => id)];
    return {
      settings: { ...settings, defaultFormatId: formatIds[formatIndex % formatIds.length] },
      templates: templates.map(createTemplate),
      rulePresets,
      cases: cases.map(({ gestationalAge, daysSinceSave, ...fields }) =>
        createCase({
          ...fields,
          gaWeeks: gestationalAge?.weeks ?? null,
          gaDays: gestationalAge?.days ?? null,
          daysSinceSave: daysSinceSave % retentionDays,
          retentionDays,
        }),
      ),
    };
  });
