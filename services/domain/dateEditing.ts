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

/** Completing a tapped segment selects the next one, so that retyping a whole date loses no digit. */
function advanceCursor({ input, cursor }: DateEditState, order: DateOrder): Cursor {
  if (cursor.segment === null) return INSERTION_CURSOR;
  if (!isSegmentComplete(input, cursor.segment))
    return { segment: cursor.segment, isSelection: false };
  const segments = SEGMENTS_BY_ORDER[order];
  const nextSegment = segments[segments.indexOf(cursor.segment) + 1];
  return nextSegment ? { segment: nextSegment, isSelection: true } : INSERTION_CURSOR;
}

/** Returns null when the date is full, so the digit is ignored. */
export function insertDigit(
  state: DateEditState,
  digit: string,
  order: DateOrder,
): DateEditState | null {
  const clearedState = { ...state, input: deleteSelection(state) };
  const segment = getActiveSegment(clearedState, order);
  if (segment === null) return null;
  const input = { ...clearedState.input, [segment]: clearedState.input[segment] + digit };
  return { input, cursor: advanceCursor({ ...state, input }, order) };
}

/** Pads a one-digit day or month. Returns null in any other position, so `03/` is not an error. */
export function insertSeparator(state: DateEditState, order: DateOrder): DateEditState | null {
  const segment = getActiveSegment(state, order);
  if (segment === null || segment === 'year' || state.input[segment].length !== 1) return null;
  const input = { ...state.input, [segment]: `0${state.input[segment]}` };
  return { input, cursor: advanceCursor({ ...state, input }, order) };
}

/** Deletes the digit before the cursor. Returns null when there is none. */
export function deleteDigit(state: DateEditState, order: DateOrder): DateEditState | null {
  const segments = SEGMENTS_BY_ORDER[order];
  const activeSegment = getActiveSegment(state, order);
  const endIndex = activeSegment ? segments.indexOf(activeSegment) + 1 : segments.length;
  const segment = segments.slice(0, endIndex).findLast((name) => state.input[name] !== '');
  if (!segment) return null;
  return {
    input: { ...state.input, [segment]: state.input[segment].slice(0, -1) },
    cursor: { segment: state.cursor.segment && segment, isSelection: false },
  };
}
