import { calculateAgeResult } from '../../services/domain/ageResult';
import { describeResult, formatShortAge } from '../../services/domain/ageText';
import { getCalculationSteps } from '../../services/domain/calculationSteps';
import { addDays } from '../../services/domain/calendarDate';
import { findNextMonthChange } from '../../services/domain/monthChange';
import { getResultDetails } from '../../services/domain/resultDetails';
import { formatSpokenStep } from '../../services/domain/spokenStep';
import { ageInputArbitrary, assertProperty } from '../support/arbitraries';
import { createAgeInput } from '../support/builders';

const getSentences = (...inputArguments) =>
  getCalculationSteps(createAgeInput(...inputArguments), 'dmy').map(formatSpokenStep);
const getDetails = (...inputArguments) =>
  getResultDetails(createAgeInput(...inputArguments), 'dmy');
const getStepValue = (step) =>
  step.kind === 'grid' ? formatShortAge(step.subtraction.age) : step.result?.value;

function getYearsAndMonthsOn(input, testDate) {
  const result = calculateAgeResult({ ...input, testDate });
  const { years, months } = result.correctedAge ?? result.chronologicalAge;
  return [years, months];
}

it('ends in the displayed result', () => {
  assertProperty(ageInputArbitrary, 10_000, (input) => {
    const lastValue = getCalculationSteps(input, 'dmy').map(getStepValue).findLast(Boolean);
    expect(lastValue).toBe(describeResult(calculateAgeResult(input)).value);
  });
});

it('changes y;m on the stated date and not on the day before', () => {
  assertProperty(ageInputArbitrary, 5000, (input) => {
    const { date } = findNextMonthChange(input);
    const currentValue = getYearsAndMonthsOn(input, input.testDate);
    expect(getYearsAndMonthsOn(input, addDays(date, -1))).toEqual(currentValue);
    expect(getYearsAndMonthsOn(input, date)).not.toEqual(currentValue);
  });
});

it('describes a double borrow', () => {
  expect(getSentences('2016-07-20', '2018-07-15')).toEqual([
    'Test date is year 2018, month 7, day 15. One month was borrowed as 30 days. One year was borrowed as 12 months. ' +
      'From year 2017, month 18, day 45, subtract the birth date: year 2016, month 7, day 20. Age: 1 year 11 months 25 days.',
  ]);
});

it('describes a clamped anchor date', () => {
  expect(getSentences('2024-01-31', '2024-03-01', { dayRule: 'calendar' })).toEqual([
    '31 Jan 2024 to 29 Feb 2024: 1 month. 29 Feb 2024 to 1 Mar 2024: 1 day. Age: 0 years 1 month 1 day. ' +
      'February 2024 has no day 31, so its last day is used.',
  ]);
});

it.each([
  ['up15', 'Shown as: 7 years 5 months. 15 days is 15 or more, so one month is added.'],
  ['up16', 'Shown as: 7 years 4 months. 15 days is fewer than 16, so no month is added.'],
  ['drop', 'Shown as: 7 years 4 months. Leftover days are dropped.'],
])('describes rounding under %s', (leftover, expected) => {
  expect(getSentences('2018-03-20', '2025-08-05', { leftover }).at(-1)).toBe(expected);
});

it('describes the PMA', () => {
  expect(getSentences('2025-01-01', '2025-02-15', { weeks: 30 }).at(-1)).toBe(
    'Born at: 30 weeks 0 days. Plus time since birth: 45 days. PMA: 36 weeks 3 days. A corrected age starts on the due date, 12 Mar 2025.',
  );
});

it('lists the other rule, the totals and the next change', () => {
  expect(
    getDetails('2018-03-20', '2025-08-02').map(({ label, value }) => `${label} ${value}`),
  ).toEqual([
    'With the calendar rule 7;4;13',
    'Total months 88',
    'Total days 2,692',
    'Becomes 7;5 on 20 Aug 2025',
  ]);
});

it('reports the cutoff as the next change when it comes first', () => {
  expect(getDetails('2025-01-10', '2027-01-05', { weeks: 28 }).at(-1)).toEqual({
    label: 'Becomes 2;0 on',
    value: '10 Jan 2027',
    note: 'Correction stops on that day',
  });
});
