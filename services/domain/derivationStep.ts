import {
  type AgeDerivation,
  type CalendarCount,
  type ColumnSubtraction,
  getTotalMonths,
} from './age';
import { formatShortAge, formatSpokenAge } from './ageText';
import { getMonthName } from './calendarDate';
import { type DateOrder, formatShortDate } from './dateFormat';
import { formatCount } from './numberFormat';

/** Names for the terms of `end − start = result`. */
export interface OperandLabels {
  end: string;
  start: string;
  result: string;
}

export interface StepLine {
  label: string;
  value: string;
  /** Replaces `value` for a screen reader where `value` is notation such as 7;4;12. */
  spokenValue?: string;
}

export type CalculationStep = { title: string; note: string } & (
  | { kind: 'grid'; labels: OperandLabels; subtraction: ColumnSubtraction }
  | { kind: 'lines'; lines: StepLine[]; result: StepLine | null }
);

interface StepOptions {
  title: string;
  labels: OperandLabels;
  dateOrder: DateOrder;
}

function describeBorrows({ minuend, minuendAfterBorrows }: ColumnSubtraction): string {
  const sentences: string[] = [];
  if (minuendAfterBorrows.days !== minuend.days)
    sentences.push('One month was borrowed as 30 days.');
  if (minuendAfterBorrows.years !== minuend.years)
    sentences.push('One year was borrowed as 12 months.');
  return sentences.join(' ') || 'Nothing was borrowed.';
}

function describeCalendarCount(
  { startDate, anchorDate, endDate, age }: CalendarCount,
  { title, labels, dateOrder }: StepOptions,
): CalculationStep {
  const [start, anchor, end] = [startDate, anchorDate, endDate].map((date) =>
    formatShortDate(date, dateOrder),
  );
  const isClamped = anchorDate.day !== startDate.day;
  return {
    kind: 'lines',
    title,
    lines: [
      { label: `${start} to ${anchor}`, value: formatCount(getTotalMonths(age), 'month') },
      { label: `${anchor} to ${end}`, value: formatCount(age.days, 'day') },
    ],
    result: { label: labels.result, value: formatShortAge(age), spokenValue: formatSpokenAge(age) },
    note: isClamped
      ? `${getMonthName(anchorDate.month)} ${anchorDate.year} has no day ${startDate.day}, so its last day is used.`
      : 'Whole months are counted first, then the days that remain.',
  };
}

export function describeDerivation(
  derivation: AgeDerivation,
  options: StepOptions,
): CalculationStep {
  if (derivation.kind === 'calendarCount') return describeCalendarCount(derivation, options);
  const { title, labels } = options;
  return {
    kind: 'grid',
    title,
    labels,
    subtraction: derivation,
    note: describeBorrows(derivation),
  };
}
