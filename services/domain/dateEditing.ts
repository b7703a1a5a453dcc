import type { DateOrder } from './dateFormat';
import {
  type DateInput,
  type DateSegment,
  EMPTY_DATE_INPUT,
  findIncompleteSegment,
  isSegmentComplete,
  SEGMENTS_BY_ORDER,
} from './dateInput';

export interface Cursor {
  /** The segment that the user tapped, or null when the cursor applies to the whole field. */
  segment: DateSegment | null;
  /** Whether the next digit replaces the segment or the field. */
  isSelection: boolean;
}

export interface DateEditState {
  input: DateInput;
  cursor: Cursor;
}

export const INSERTION_CURSOR: Cursor = { segment: null, isSelection: false };
export const FIELD_SELECTION: Cursor = { segment: null, isSelection: true };

/** The segment that receives the next digit, or null when the date is full. */
export function getActiveSegment(
  { input, cursor }: DateEditState,
  order: DateOrder,
): DateSegment | null {
  return cursor.segment ?? findIncompleteSegment(input, order);
}

function deleteSelection({ input, cursor }: DateEditState): DateInput {
  if (!cursor.isSelection) return input;
  return cursor.segment ? { ...input, [cursor.segment]: '' } : EMPTY_DATE_INPUT;
}

function setSegment(
  { input, cursor }: DateEditState,
  segment: DateSegment,
  digits: string,
): DateEditState {
  const nextInput = { ...input, [segment]: digits };
  const staysInSegment = cursor.segment === segment && !isSegmentComplete(nextInput, segment);
  return {
    input: nextInput,
    cursor: staysInSegment ? { segment, isSelection: false } : INSERTION_CURSOR,
  };
}

/** Returns null when the date is full, so the digit is ignored. */
export function insertDigit(
  state: DateEditState,
  digit: string,
  order: DateOrder,
): DateEditState | null {
  const clearedState = { ...state, input: deleteSelection(state) };
  const segment = getActiveSegment(clearedState, order);
  return segment && setSegment(clearedState, segment, clearedState.input[segment] + digit);
}

/** Pads a one-digit day or month. Returns null in any other position, so `03/` is not an error. */
export function insertSeparator(state: DateEditState, order: DateOrder): DateEditState | null {
  const segment = getActiveSegment(state, order);
  if (segment === null || segment === 'year' || state.input[segment].length !== 1) return null;
  return setSegment(state, segment, `0${state.input[segment]}`);
}

/** Deletes the digit before the cursor. Returns null when there is none. */
export function deleteDigit(state: DateEditState, order: DateOrder): DateEditState | null {
  const segments = SEGMENTS_BY_ORDER[order];
  const activeSegment = getActiveSegment(state, order);
  const endIndex = activeSegment ? segments.indexOf(activeSegment) + 1 : segments.length;
  const segment = segments.slice(0, endIndex).findLast((name) => state.input[name] !== '');
  return segment ? setSegment(state, segment, state.input[segment].slice(0, -1)) : null;
}
