import {
  selectIsPretermEnabled,
  selectParsedBirthDate,
  selectParsedDate,
  selectParsedGestationalAge,
  selectRowCalculation,
} from './calculatorSelectors';
import { type DateFieldId, type FieldId, isGestationField, type RowId } from './calculatorState';
import { getFocusOrder, isFieldEmpty } from './fieldFocus';
import { BEFORE_BIRTH_ERROR } from '../../domain/ageResult';
import { formatSpokenResult } from '../../domain/ageText';
import { countDaysBetween } from '../../domain/calendarDate';
import type { Cursor } from '../../domain/dateEditing';
import { parseGestationField } from '../../domain/gestationalAge';
import { getInputError, type ParsedInput } from '../../domain/parsedInput';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../storeTypes';

/** Returns a new array on each call; subscribe with `shallowEqual`. */
export function selectFieldIds(state: RootState): FieldId[] {
  return getFocusOrder(state.calculator);
}

export function selectIsFieldFocused(state: RootState, fieldId: FieldId): boolean {
  return state.calculator.focusedFieldId === fieldId;
}

/** Null for a field without focus. */
export function selectFieldCursor(state: RootState, fieldId: FieldId): Cursor | null {
  return selectIsFieldFocused(state, fieldId) ? state.calculator.cursor : null;
}

/** Validates a field in context: a test date before the birth date is invalid. */
export function selectParsedField(state: RootState, fieldId: FieldId): ParsedInput<unknown> {
  if (isGestationField(fieldId))
    return parseGestationField(fieldId, state.calculator.gestationalAge[fieldId]);

  const date = selectParsedDate(state, fieldId);
  const birthDate = selectParsedBirthDate(state);
  const isBeforeBirth =
    date.status === 'valid' &&
    birthDate.status === 'valid' &&
    countDaysBetween(birthDate.value, date.value) < 0;
  return isBeforeBirth ? { status: 'invalid', error: BEFORE_BIRTH_ERROR } : date;
}

export function selectFieldError(state: RootState, fieldId: FieldId): string | null {
  // Focus has not reached the weeks field while the birth date is being typed.
  const isPending = fieldId === 'weeks' && selectIsFieldFocused(state, 'birthDate');
  return getInputError(
    selectParsedField(state, fieldId),
    isPending || selectIsFieldFocused(state, fieldId),
  );
}

export function selectGestationError(state: RootState): string | null {
  if (!selectIsPretermEnabled(state)) return null;
  return selectFieldError(state, 'weeks') ?? selectFieldError(state, 'days');
}

/** The field's result or error as a screen reader speaks it. */
export function selectFieldAnnouncement(state: RootState, fieldId: FieldId): string | null {
  const calculation = typeof fieldId === 'number' ? selectRowCalculation(state, fieldId) : null;
  return calculation ? formatSpokenResult(calculation.result) : selectFieldError(state, fieldId);
}

export function selectIsFutureDate(state: RootState, fieldId: DateFieldId): boolean {
  const date = selectParsedDate(state, fieldId);
  return date.status === 'valid' && countDaysBetween(selectToday(state), date.value) > 0;
}

export function selectHasInput({ calculator }: RootState): boolean {
  return getFocusOrder(calculator).some((fieldId) => !isFieldEmpty(calculator, fieldId));
}

/** Tells the user what a row without a result still needs. */
export function selectMissingInputHint(state: RootState, rowId: RowId): string {
  const dateStatuses = [
    selectParsedField(state, 'birthDate').status,
    selectParsedField(state, rowId).status,
  ];
  if (dateStatuses.includes('invalid')) return 'Correct the date to see the age.';

  const needsOnlyGestation =
    dateStatuses.every((status) => status === 'valid') &&
    selectParsedGestationalAge(state).status !== 'valid';
  return needsOnlyGestation
    ? 'Complete “Born at” to see the age.'
    : 'Enter both dates to see the exact age.';
}
