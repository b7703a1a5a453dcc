import { applyRetention, MILLISECONDS_PER_DAY } from '../services/domain/retention';
import { DEFAULT_RULES } from '../services/domain/rules';
import type { SavedCase } from '../services/domain/savedCase';
import { DEFAULT_SETTINGS } from '../services/domain/settings';
import type { UserData } from '../services/domain/userData';

type SampleCase = Partial<SavedCase> &
  Pick<SavedCase, 'code' | 'birthDate' | 'testDates'> & { daysSinceSave: number };

const SAMPLE_CASES: SampleCase[] = [
  {
    code: 'MK-07',
    daysSinceSave: 0,
    birthDate: '2025-01-01',
    gaWeeks: 30,
    gaDays: 0,
    testDates: ['2025-02-15', '2025-07-01'],
  },
  { code: 'AB', daysSinceSave: 16, birthDate: '2018-03-20', testDates: ['2025-08-02'] },
  {
    code: 'S-114',
    daysSinceSave: 49,
    birthDate: '2016-11-09',
    testDates: ['2025-05-28'],
    dayRule: 'calendar',
    leftover: 'up16',
  },
  {
    code: 'WMH-2023-048',
    daysSinceSave: 87,
    birthDate: '2023-01-10',
    gaWeeks: 28,
    gaDays: 4,
    testDates: ['2023-02-20', '2023-07-12', '2024-02-25', '2024-07-30', '2024-12-28', '2025-04-22'],
  },
];

/** Invented cases, templates and presets, including the longest code and template allowed. */
export function createSampleData(now: number): UserData {
  const createdAt = new Date(now).toISOString();
  return {
    settings: DEFAULT_SETTINGS,
    templates: [
      {
        id: 'sample-opening',
        name: 'Report opening',
        pattern: 'Aged {y};{m} when tested on {test}',
        createdAt,
      },
      {
        id: 'sample-follow-up',
        name: 'Neonatal follow-up clinic note',
        pattern: '{code} was {y} years, {m} months and {d} days old (adjusted {corrected}), {test}',
        createdAt,
      },
    ],
    rulePresets: [
      { id: 'sample-language', name: 'Language', ...DEFAULT_RULES },
      {
        id: 'sample-motor',
        name: 'Motor',
        ...DEFAULT_RULES,
        dayRule: 'calendar',
        leftover: 'up16',
      },
    ],
    cases: SAMPLE_CASES.map(({ daysSinceSave, ...fields }) => {
      const updatedAt = new Date(now - daysSinceSave * MILLISECONDS_PER_DAY).toISOString();
      return applyRetention(
        {
          id: `sample-${fields.code}`,
          gaWeeks: null,
          gaDays: null,
          ...DEFAULT_RULES,
          createdAt: updatedAt,
          updatedAt,
          ...fields,
        },
        DEFAULT_SETTINGS.retentionDays,
      );
    }),
  };
}
