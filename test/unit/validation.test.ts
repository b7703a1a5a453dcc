import { parseDateInput } from '../../services/domain/dateInput';
import { parseField } from '../../services/domain/fieldSchemas';
import { parseGestationalAgeInput } from '../../services/domain/gestationalAge';
import { caseCodeSchema } from '../../services/domain/savedCase';

function parseDateText(text) {
  const [day, month, year] = text.split('/');
  return parseDateInput({ day, month, year });
}

it.each([
  ['30/02/2026', 'February 2026 has 28 days'],
  ['29/02/1900', 'February 1900 has 28 days'],
  ['31/04/2025', 'April 2025 has 30 days'],
  ['01/13/2025', 'There is no month 13'],
  ['01/00/2025', 'There is no month 0'],
  ['00/01/2025', 'There is no day 0'],
  ['31/12/1899', 'Year must be 1900 to 2100'],
  ['01/01/2101', 'Year must be 1900 to 2100'],
  ['01/01/202', 'Date is incomplete'],
])('rejects the date %s with "%s"', (text, expected) => {
  expect(parseDateText(text).error).toBe(expected);
});

it.each(['01/01/1900', '29/02/2000', '31/12/2100'])('accepts the date %s', (text) => {
  expect(parseDateText(text).status).toBe('valid');
});

it.each([
  ['21', '6', 'Weeks must be 22 to 42'],
  ['43', '0', 'Weeks must be 22 to 42'],
  ['3', '', 'Enter the weeks, 22 to 42'],
  ['30', '7', 'Days must be 0 to 6'],
])('rejects the gestational age %sw%sd with "%s"', (weeks, days, expected) => {
  expect(parseGestationalAgeInput({ weeks, days }).error).toBe(expected);
});

it.each([
  ['22', '', { weeks: 22, days: 0 }],
  ['42', '6', { weeks: 42, days: 6 }],
])('accepts the gestational age %sw%sd', (weeks, days, expected) => {
  expect(parseGestationalAgeInput({ weeks, days }).value).toEqual(expected);
});

it.each([
  [' MK-07 ', 'MK-07'],
  ['Жс-1', 'Жс-1'],
  ['किम', 'किम'],
  ['E\u0301B', 'ÉB'],
  ['ABCDEFGHIJKL', 'ABCDEFGHIJKL'],
])('accepts the case code "%s"', (text, expected) => {
  expect(parseField(caseCodeSchema, text).data).toBe(expected);
});

it.each([
  ['Anna B', 'Use a code or initials only.'],
  ['Anna\u00A0Maria Bergström', 'Use a code or initials only.'],
  ['A.B.', 'Use letters, digits and hyphens only.'],
  ['ABCDEFGHIJKLM', 'Use 12 characters or fewer.'],
  [' ', 'Enter a code or initials.'],
])('rejects the case code "%s" with "%s"', (text, expected) => {
  expect(parseField(caseCodeSchema, text).error).toBe(expected);
});
