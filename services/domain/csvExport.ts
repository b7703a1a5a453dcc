import Papa from 'papaparse';

import { getTotalMonths } from './age';
import { type AgeResult, BEFORE_BIRTH_ERROR, calculateAgeResult } from './ageResult';
import { getNoCorrectionNote } from './ageText';
import { parseIsoDate } from './calendarDate';
import type { RoundedAge } from './rounding';
import { getCaseGestationalAge, type SavedCase } from './savedCase';

type Cell = string | number | null | undefined;

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

const HEADER = [
  ['case', 'birthDate', 'testDate', 'gaWeeks', 'gaDays'],
  ['dayRule', 'leftover', 'cutoffMonths', 'correctionMethod'],
  ['years', 'months', 'days', 'totalMonths'],
  ['correctedYears', 'correctedMonths', 'correctedDays', 'correctedTotalMonths'],
  ['pmaWeeks', 'pmaDays', 'note'],
].flat();

function getAgeCells(age: RoundedAge | null): Cell[] {
  return [age?.years, age?.months, age?.days, age && getTotalMonths(age)];
}

function getResultCells(result: AgeResult): Cell[] {
  const postmenstrualAge = result.kind === 'postmenstrual' ? result.postmenstrualAge : null;
  return [
    ...getAgeCells(result.kind === 'beforeBirth' ? null : result.chronologicalAge),
    ...getAgeCells(result.kind === 'corrected' ? result.correctedAge : null),
    postmenstrualAge?.weeks,
    postmenstrualAge?.days,
    result.kind === 'beforeBirth' ? BEFORE_BIRTH_ERROR : getNoCorrectionNote(result),
  ];
}

function getCaseRows(savedCase: SavedCase): Cell[][] {
  const birthDate = parseIsoDate(savedCase.birthDate);
  const gestationalAge = getCaseGestationalAge(savedCase);
  return savedCase.testDates.map((testDate) => [
    // Without the prefix a spreadsheet reads 007 as a number, MAR-1 as a date, -A1 as a formula.
    `Case ${savedCase.code}`,
    savedCase.birthDate,
    testDate,
    gestationalAge?.weeks,
    gestationalAge?.days,
    savedCase.dayRule,
    savedCase.leftover,
    savedCase.cutoffMonths,
    savedCase.correctionMethod,
    ...getResultCells(
      calculateAgeResult({
        birthDate,
        testDate: parseIsoDate(testDate),
        gestationalAge,
        rules: savedCase,
      }),
    ),
  ]);
}

/** One row per test date, each calculated under its case's saved rules. */
export function serializeCasesCsv(cases: SavedCase[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADER, ...cases.flatMap(getCaseRows)])}\r\n`;
}
