import { calculateAgeResult } from '../../services/domain/ageResult';
import { describeResult, formatSpokenResult } from '../../services/domain/ageText';
import { formatAgeResult } from '../../services/domain/copyFormat';
import { createAgeInput } from '../support/builders';

const getResult = (...inputArguments) => calculateAgeResult(createAgeInput(...inputArguments));
const getText = (...inputArguments) =>
  formatAgeResult(getResult(...inputArguments), 'shortWithDays');

it('has no age for a test date before the birth date', () => {
  expect(getResult('2025-01-02', '2025-01-01')).toEqual({ kind: 'beforeBirth' });
});

it('matches the rounded age in Iowa WIC policy 215.73', () => {
  expect(getText('2016-07-20', '2018-07-15', { leftover: 'up16' })).toBe('2;0');
});

it('matches the corrected age in the CDC growth chart training', () => {
  expect(getText('2001-03-19', '2001-06-11', { weeks: 30, dayRule: 'calendar' })).toBe(
    '0;2;23 (corrected 0;0;14)',
  );
});

describe.each([
  ['subtractDays', '0;6;6', '1;9;7'],
  ['fromDueDate', '0;6;4', '1;9;5'],
  ['fourWeekMonths', '0;5;28', '1;8;29'],
])(
  '%s for a birth on 2025-01-10 at 28w0d',
  (correctionMethod, expectedInOctober, expectedBeforeCutoff) => {
    const getTextOn = (testDate) =>
      getText('2025-01-10', testDate, { weeks: 28, correctionMethod });

    it('gives the PMA on the day before the due date', () => {
      expect(getTextOn('2025-04-03')).toBe('0;2;23 (PMA 39w6d)');
    });

    it('gives 0;0;0 on the due date', () => {
      expect(getTextOn('2025-04-04')).toBe('0;2;24 (corrected 0;0;0)');
    });

    it(`gives ${expectedInOctober} on 2025-10-08`, () => {
      expect(getTextOn('2025-10-08')).toBe(`0;8;28 (corrected ${expectedInOctober})`);
    });

    it(`gives ${expectedBeforeCutoff} on the day before the cutoff`, () => {
      expect(getTextOn('2027-01-09')).toBe(`1;11;29 (corrected ${expectedBeforeCutoff})`);
    });

    it('stops correcting at the cutoff', () => {
      expect(getTextOn('2027-01-10')).toBe('2;0;0');
    });
  },
);

it('compares the cutoff with unrounded months', () => {
  expect(getText('2023-01-01', '2024-12-25', { weeks: 30, leftover: 'up15' })).toBe(
    '2;0 (corrected 1;10)',
  );
});

it.each([
  ['calendar', 'cutoffReached'],
  ['borrow30', 'corrected'],
])('counts the cutoff under the %s rule', (dayRule, expectedKind) => {
  expect(getResult('2024-02-29', '2026-02-28', { weeks: 30, dayRule }).kind).toBe(expectedKind);
});

it('keeps correcting when cutoffMonths is null', () => {
  expect(getText('2015-01-01', '2025-07-01', { weeks: 30, cutoffMonths: null })).toBe(
    '10;6;0 (corrected 10;3;21)',
  );
});

it('rounds the chronological and corrected ages independently', () => {
  expect(getText('2025-01-01', '2025-07-01', { weeks: 30, leftover: 'up15' })).toBe(
    '0;6 (corrected 0;4)',
  );
});

it('never rounds the PMA', () => {
  expect(getText('2025-01-01', '2025-02-16', { weeks: 30, leftover: 'up15' })).toBe(
    '0;2 (PMA 36w4d)',
  );
});

it('corrects at 36w6d', () => {
  expect(getText('2025-01-01', '2025-07-01', { weeks: 36, days: 6 })).toBe(
    '0;6;0 (corrected 0;5;8)',
  );
});

it('notes that no correction applies at 37w0d', () => {
  expect(describeResult(getResult('2025-01-01', '2025-01-02', { weeks: 37 }))).toMatchObject({
    value: '0;0;1',
    note: 'No correction applies from 37 weeks',
  });
});

it.each([
  [{}, 'Borrow-30 · days shown'],
  [{ leftover: 'drop' }, 'Borrow-30 · days dropped'],
  [{ leftover: 'up15' }, 'Borrow-30 · round up at 15+'],
  [{ dayRule: 'calendar', leftover: 'up16' }, 'Calendar · round up at 16+'],
  [{ weeks: 30 }, 'Borrow-30 · days shown'],
  [{ weeks: 30, correctionMethod: 'fromDueDate' }, 'Borrow-30 · days shown · From due date'],
  [{ correctionMethod: 'fourWeekMonths' }, 'Borrow-30 · days shown'],
])('labels %j as "%s"', (options, expected) => {
  expect(getResult('2025-01-01', '2025-07-01', options).ruleLabel).toBe(expected);
});

it.each([
  ['2026-02-02', {}, '1 year 1 month 1 day'],
  ['2026-02-02', { leftover: 'drop' }, '1 year 1 month'],
  [
    '2025-02-15',
    { weeks: 30 },
    'Postmenstrual age 36 weeks 3 days. Chronological age 0 years 1 month 14 days',
  ],
  [
    '2025-07-01',
    { weeks: 30 },
    'Corrected age 0 years 3 months 21 days. Chronological age 0 years 6 months 0 days',
  ],
])('speaks the result on %s with %j', (testDate, options, expected) => {
  expect(formatSpokenResult(getResult('2025-01-01', testDate, options))).toBe(expected);
});
