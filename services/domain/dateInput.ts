import { type CalendarDate, getDateError } from './calendarDate';
import { type DateOrder, formatLongDate } from './dateFormat';
import { padWithZeros } from './numberFormat';
import type { ParsedInput } from './parsedInput';

export type DateSegment = 'day' | 'month' | 'year';

/** Typed digits by segment name, so a change of date order cannot reinterpret them. */
export type DateInput = Record<DateSegment, string>;

export const EMPTY_DATE_INPUT: DateInput = { day: '', month: '', year: '' };

export const SEGMENT_LENGTHS: Record<DateSegment, number> = { day: 2, month: 2, year: 4 };

export const SEGMENTS_BY_ORDER: Record<DateOrder, readonly DateSegment[]> = {
  dmy: ['day', 'month', 'year'],
  mdy: ['month', 'day', 'year'],
  ymd: ['year', 'month', 'day'],
};

export function isSegmentComplete(input: DateInput, segment: DateSegment): boolean {
  return input[segment].length === SEGMENT_LENGTHS[segment];
}

export function isDateInputEmpty(input: DateInput): boolean {
  return input.day === '' && input.month === '' && input.year === '';
}

export function findIncompleteSegment(input: DateInput, order: DateOrder): DateSegment | null {
  return SEGMENTS_BY_ORDER[order].find((segment) => !isSegmentComplete(input, segment)) ?? null;
}

export function parseDateInput(input: DateInput): ParsedInput<CalendarDate> {
  if (isDateInputEmpty(input)) return { status: 'empty' };
  if (findIncompleteSegment(input, 'ymd'))
    return { status: 'incomplete', error: 'Date is incomplete' };

  const date = { year: Number(input.year), month: Number(input.month), day: Number(input.day) };
  const error = getDateError(date);
  return error ? { status: 'invalid', error } : { status: 'valid', value: date };
}

export function createDateInput({ year, month, day }: CalendarDate): DateInput {
  return { year: String(year), month: padWithZeros(month, 2), day: padWithZeros(day, 2) };
}

export function formatSpokenDateInput(input: DateInput, order: DateOrder): string {
  const parsed = parseDateInput(input);
  if (parsed.status === 'empty') return `empty, ${SEGMENTS_BY_ORDER[order].join(' ')}`;
  if (parsed.status === 'valid') return formatLongDate(parsed.value, order);
  return SEGMENTS_BY_ORDER[order]
    .map((segment) => `${segment} ${input[segment] || 'empty'}`)
    .join(', ');
}
