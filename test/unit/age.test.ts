import { DateTime } from 'luxon';

import { calculateAge, getTotalMonths } from '../../services/domain/age';
import { calculateAgeResult } from '../../services/domain/ageResult';
import { formatShortAge } from '../../services/domain/ageText';
import { addDays, countDaysBetween, parseIsoDate } from '../../services/domain/calendarDate';
import { roundAge } from '../../services/domain/rounding';
import { ageInputArbitrary, assertProperty, datePairArbitrary } from '../support/arbitraries';

const createDateTime = ({ year, month, day }) => DateTime.utc(year, month, day);
const getLuxonAge = (birthDate, testDate) =>
  createDateTime(testDate).diff(createDateTime(birthDate), ['years', 'months', 'days']).toObject();
const getSortKey = (age) => getTotalMonths(age) * 100 + (age.days ?? 0);

describe('calculateAge', () => {
  it.each([
    ['2018-03-20', '2025-08-02', 'borrow30', '7;4;12', 'a borrowed month'],
    ['2024-01-31', '2024-03-01', 'calendar', '0;1;1', 'a clamped anchor date'],
    ['2025-01-01', '2025-01-31', 'borrow30', '0;0;30', 'no carry at 30 days'],
    ['2025-01-31', '2025-02-01', 'borrow30', '0;0;0', 'the 31st'],
    ['2025-05-05', '2025-05-05', 'borrow30', '0;0;0', 'equal dates'],
    ['2025-05-05', '2025-05-05', 'calendar', '0;0;0', 'equal dates'],
    ['2016-07-20', '2018-07-15', 'borrow30', '1;11;25', 'Iowa WIC policy 215.73'],
    ['1997-06-03', '1998-09-21', 'borrow30', '1;3;18', 'Emory developmental testing FAQ'],
    ['1997-06-03', '1998-09-21', 'calendar', '1;3;18', 'Emory developmental testing FAQ'],
    ['1998-08-25', '2019-06-11', 'borrow30', '20;9;16', 'LORIS test suite'],
    ['2023-01-31', '2023-02-28', 'calendar', '0;1;0', 'date-fns month-end example'],
    ['2019-07-31', '2019-12-30', 'calendar', '0;4;30', 'month end'],
    ['2019-07-31', '2019-12-30', 'borrow30', '0;4;29', 'month end'],
    ['2024-01-31', '2024-02-28', 'calendar', '0;0;28', 'no negative days'],
    ['2024-01-31', '2024-02-28', 'borrow30', '0;0;27', 'no negative days'],
    ['2016-02-29', '2017-02-28', 'calendar', '1;0;0', 'leap-day birth'],
    ['2016-02-29', '2017-02-28', 'borrow30', '0;11;29', 'leap-day birth'],
  ])('counts %s to %s under %s as %s (%s)', (birthDate, testDate, dayRule, expected) => {
    expect(
      formatShortAge(calculateAge(parseIsoDate(birthDate), parseIsoDate(testDate), dayRule)),
    ).toBe(expected);
  });

  it('agrees with Luxon under the calendar rule over 1900–2100', () => {
    assertProperty(datePairArbitrary, 20_000, ({ birthDate, testDate }) => {
      expect(calculateAge(birthDate, testDate, 'calendar')).toEqual(
        getLuxonAge(birthDate, testDate),
      );
    });
  });

  it.each(['1900-01-31', '1999-12-30', '2000-02-29', '2023-08-31', '2099-01-29'])(
    'agrees with Luxon on each of 700 days after the month-end birth %s',
    (isoDate) => {
      const birthDate = parseIsoDate(isoDate);
      const testDates = Array.from({ length: 700 }, (_, dayCount) => addDays(birthDate, dayCount));
      expect(testDates.map((testDate) => calculateAge(birthDate, testDate, 'calendar'))).toEqual(
        testDates.map((testDate) => getLuxonAge(birthDate, testDate)),
      );
    },
  );
});

describe('day arithmetic', () => {
  it('counts the same days as Luxon', () => {
    assertProperty(datePairArbitrary, 5000, ({ birthDate, testDate }) => {
      expect(countDaysBetween(birthDate, testDate)).toBe(
        createDateTime(testDate).diff(createDateTime(birthDate), 'days').days,
      );
    });
  });

  it('reaches the end date by adding the day count', () => {
    assertProperty(datePairArbitrary, 5000, ({ birthDate, testDate }) => {
      expect(addDays(birthDate, countDaysBetween(birthDate, testDate))).toEqual(testDate);
    });
  });
});

describe('under any rules', () => {
  it('has no negative part in a chronological or corrected age', () => {
    assertProperty(ageInputArbitrary, 20_000, (input) => {
      const { chronologicalAge, correctedAge = {} } = calculateAgeResult(input);
      expect(
        Math.min(...Object.values(chronologicalAge), ...Object.values(correctedAge)),
      ).toBeGreaterThanOrEqual(0);
    });
  });

  it.each(['chronologicalAge', 'correctedAge'])(
    'never decreases %s as the test date advances',
    (ageName) => {
      assertProperty(ageInputArbitrary, 20_000, (input) => {
        const age = calculateAgeResult(input)[ageName];
        const nextAge = calculateAgeResult({ ...input, testDate: addDays(input.testDate, 1) })[
          ageName
        ];
        if (age && nextAge) expect(getSortKey(nextAge)).toBeGreaterThanOrEqual(getSortKey(age));
      });
    },
  );
});

describe('roundAge', () => {
  it.each([
    [7, 4, 29, 'show', '7;4;29'],
    [7, 4, 30, 'drop', '7;4'],
    [7, 4, 14, 'up15', '7;4'],
    [7, 4, 15, 'up15', '7;5'],
    [7, 4, 15, 'up16', '7;4'],
    [7, 4, 16, 'up16', '7;5'],
    [1, 11, 25, 'up16', '2;0'],
  ])('rounds %i;%i;%i under %s to %s', (years, months, days, roundingRule, expected) => {
    expect(formatShortAge(roundAge({ years, months, days }, roundingRule))).toBe(expected);
  });
});
