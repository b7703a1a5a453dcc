import { getTotalMonths } from './age';
import { type AgeInput, calculateValidAgeResult, type ValidAgeResult } from './ageResult';
import { describeResult } from './ageText';
import { countDaysBetween } from './calendarDate';
import { type DateOrder, formatShortDate } from './dateFormat';
import { getPrematurityDays } from './gestationalAge';
import { findNextMonthChange, getDisplayedYearsAndMonths } from './monthChange';
import { formatInteger } from './numberFormat';
import { DAY_RULE_LABELS } from './ruleLabel';

export interface ResultDetail {
  label: string;
  value: string;
  note: string | null;
}

function describeOtherDayRule(input: AgeInput): ResultDetail {
  const dayRule = input.rules.dayRule === 'borrow30' ? 'calendar' : 'borrow30';
  const otherResult = calculateValidAgeResult({ ...input, rules: { ...input.rules, dayRule } });
  const { qualifier, value, note } = describeResult(otherResult);
  return {
    label: `With the ${DAY_RULE_LABELS[dayRule].toLowerCase()} rule`,
    value: qualifier ? `${qualifier} ${value}` : value,
    note,
  };
}

function describeTotal(
  label: string,
  chronologicalTotal: number,
  correctedTotal?: number,
): ResultDetail {
  const chronologicalValue = formatInteger(chronologicalTotal);
  return correctedTotal === undefined
    ? { label, value: chronologicalValue, note: null }
    : {
        label,
        value: `Corrected ${formatInteger(correctedTotal)}`,
        note: `Chronological ${chronologicalValue}`,
      };
}

function describeTotals(input: AgeInput, result: ValidAgeResult): ResultDetail[] {
  const totalMonths = getTotalMonths(result.chronologicalAge);
  const totalDays = countDaysBetween(input.birthDate, input.testDate);
  if (result.kind !== 'corrected' || input.gestationalAge === null) {
    return [describeTotal('Total months', totalMonths), describeTotal('Total days', totalDays)];
  }
  return [
    describeTotal('Total months', totalMonths, getTotalMonths(result.correctedAge)),
    describeTotal('Total days', totalDays, totalDays - getPrematurityDays(input.gestationalAge)),
  ];
}

function getMonthChangeNote(result: ValidAgeResult, nextResult: ValidAgeResult): string | null {
  if (nextResult.kind === 'corrected') return 'Corrected age';
  if (nextResult.kind === 'postmenstrual') return 'Chronological age';
  return result.kind === 'corrected' ? 'Correction stops on that day' : null;
}

function describeMonthChange(
  input: AgeInput,
  result: ValidAgeResult,
  dateOrder: DateOrder,
): ResultDetail {
  const change = findNextMonthChange(input);
  return {
    label: `Becomes ${getDisplayedYearsAndMonths(change.result)} on`,
    value: formatShortDate(change.date, dateOrder),
    note: getMonthChangeNote(result, change.result),
  };
}

/** Figures for cross-checking a result. `testDate` must not precede `birthDate`. */
export function getResultDetails(input: AgeInput, dateOrder: DateOrder): ResultDetail[] {
  const result = calculateValidAgeResult(input);
  return [
    describeOtherDayRule(input),
    ...describeTotals(input, result),
    describeMonthChange(input, result, dateOrder),
  ];
}
