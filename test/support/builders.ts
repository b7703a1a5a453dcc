import { parseIsoDate } from '../../services/domain/calendarDate';
import { MILLISECONDS_PER_DAY } from '../../services/domain/retention';
import { DEFAULT_RULES } from '../../services/domain/rules';
import { DEFAULT_SETTINGS } from '../../services/domain/settings';
import { DEFAULT_USER_DATA } from '../../services/domain/userData';

/** Noon on 2 August 2025 in the local time zone. */
export const NOW = new Date(2025, 7, 2, 12).getTime();

export function createTimestamp(daysFromNow) {
  return new Date(NOW + daysFromNow * MILLISECONDS_PER_DAY).toISOString();
}

export function createAgeInput(birthDate, testDate, { weeks, days = 0, ...rules } = {}) {
  return {
    birthDate: parseIsoDate(birthDate),
    testDate: parseIsoDate(testDate),
    gestationalAge: weeks ? { weeks, days } : null,
    rules: { ...DEFAULT_RULES, ...rules },
  };
}

export function createCase({ code = 'AB', daysSinceSave = 0, retentionDays = 90, ...fields } = {}) {
  return {
    id: `case-${code}`,
    code,
    birthDate: '2018-03-20',
    gaWeeks: null,
    gaDays: null,
    testDates: ['2025-08-02'],
    ...DEFAULT_RULES,
    createdAt: createTimestamp(-daysSinceSave),
    updatedAt: createTimestamp(-daysSinceSave),
    expiresAt: createTimestamp(retentionDays - daysSinceSave),
    ...fields,
  };
}

export function createTemplate(fields = {}) {
  return {
    id: 'template-1',
    name: 'Opening',
    pattern: 'Aged {y};{m}',
    createdAt: createTimestamp(0),
    ...fields,
  };
}

export function createRulePreset(fields = {}) {
  return { id: 'preset-1', name: 'Motor', ...DEFAULT_RULES, dayRule: 'calendar', ...fields };
}

export function createUserData({ settings, ...collections } = {}) {
  return { ...DEFAULT_USER_DATA, settings: { ...DEFAULT_SETTINGS, ...settings }, ...collections };
}

export function createItems(count, createItem) {
  return Array.from({ length: count }, (_, index) =>
    createItem({ id: String(index).padStart(36, '0') }),
  );
}
