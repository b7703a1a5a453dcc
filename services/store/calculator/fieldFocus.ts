import {
  type CalculatorState,
  type FieldId,
  getDateInput,
  isGestationField,
} from './calculatorState';
import { FIELD_SELECTION, INSERTION_CURSOR } from '../../domain/dateEditing';
import { isDateInputEmpty } from '../../domain/dateInput';

export function getFocusOrder(state: CalculatorState): FieldId[] {
  const gestationFieldIds: FieldId[] = state.isPretermEnabled ? ['weeks', 'days'] : [];
  return ['birthDate', ...gestationFieldIds, ...state.testRows.map(({ id }) => id)];
}

export function isFieldEmpty(state: CalculatorState, fieldId: FieldId): boolean {
  return isGestationField(fieldId)
    ? state.gestationalAge[fieldId] === ''
    : isDateInputEmpty(getDateInput(state, fieldId));
}

/** Selects a filled field, so that the next digit replaces it. */
export function setFocus(draft: CalculatorState, fieldId: FieldId): void {
  draft.focusedFieldId = fieldId;
  draft.cursor = isFieldEmpty(draft, fieldId) ? INSERTION_CURSOR : FIELD_SELECTION;
}

/** Does nothing at either end of the focus order. */
export function moveFocus(draft: CalculatorState, offset: 1 | -1): void {
  const focusOrder = getFocusOrder(draft);
  const fieldId = focusOrder[focusOrder.indexOf(draft.focusedFieldId) + offset];
  if (fieldId !== undefined) setFocus(draft, fieldId);
}

/** Wraps around at either end of the focus order. */
export function cycleFocus(draft: CalculatorState, offset: 1 | -1): void {
  const focusOrder = getFocusOrder(draft);
  const index = (focusOrder.indexOf(draft.focusedFieldId) + offset) % focusOrder.length;
  setFocus(draft, focusOrder.at(index) ?? 'birthDate');
}
