import Papa from 'papaparse';

import { serializeCasesCsv } from '../../services/domain/csvExport';
import { createCase } from '../support/builders';

const getRows = (caseFields) =>
  Papa.parse(serializeCasesCsv([createCase(caseFields)]), { header: true, skipEmptyLines: true })
    .data;

it('writes a byte order mark, a header and CRLF line ends', () => {
  expect(serializeCasesCsv([createCase()])).toBe(
    '\uFEFFcase,birthDate,testDate,gaWeeks,gaDays,dayRule,leftover,cutoffMonths,correctionMethod,years,months,days,totalMonths,' +
      'correctedYears,correctedMonths,correctedDays,correctedTotalMonths,pmaWeeks,pmaDays,note\r\n' +
      'Case AB,2018-03-20,2025-08-02,,,borrow30,show,24,subtractDays,7,4,12,88,,,,,,,\r\n',
  );
});

it.each(['007', 'MAR-1', '-A1'])('keeps the code %s as text', (code) => {
  expect(getRows({ code })[0].case).toBe(`Case ${code}`);
});

it('writes one row per test date with its kind of result', () => {
  const testDates = ['2024-12-31', '2025-02-15', '2025-07-01', '2027-02-01'];
  expect(getRows({ birthDate: '2025-01-01', gaWeeks: 30, gaDays: 0, testDates })).toMatchObject([
    { years: '', note: 'Test date is before birth date' },
    { months: '1', pmaWeeks: '36', pmaDays: '3', correctedMonths: '' },
    { months: '6', correctedYears: '0', correctedMonths: '3', correctedDays: '21' },
    { totalMonths: '25', correctedMonths: '', note: 'Correction stopped at 24 months' },
  ]);
});

it("leaves days empty when the case's rule hides them", () => {
  expect(getRows({ leftover: 'up15', testDates: ['2025-08-10'] })).toMatchObject([
    { months: '5', days: '', totalMonths: '89' },
  ]);
});
