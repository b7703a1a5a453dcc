import { formatIsoDate } from '../../domain/calendarDate';
import { getInputError } from '../../domain/parsedInput';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { areCaseContentsEqual, type CaseContent } from '../../domain/savedCase';
import type { RootState } from '../storeTypes';
import {
  selectActiveRules,
  selectOpenCase,
  selectParsedBirthDate,
  selectParsedDate,
  selectParsedGestationalAge,
  selectRowIds,
} from './calculatorSelectors';
import { type FieldId, isGestationField } from './calculatorState';
import { getFocusOrder } from './fieldFocus';
import { selectHasInput, selectParsedField } from './fieldSelectors';

function getFieldName(state: RootState, fieldId: FieldId): string {
  if (fieldId === 'birthDate') return 'Birth date';
  return isGestationField(fieldId)
    ? 'Born at'
    : `Test date ${selectRowIds(state).indexOf(fieldId) + 1}`;
}

function findFirstFieldError(state: RootState): string | null {
  for (const fieldId of getFocusOrder(state.calculator)) {
    const error = getInputError(selectParsedField(state, fieldId), false);
    if (error) return `${getFieldName(state, fieldId)}: ${error}.`;
  }
  return null;
}

/** The calculator's input as a case, or the reason that it cannot be saved. Not memoized. */
export function selectCaseContent(state: RootState): Result<CaseContent> {
  const fieldError = findFirstFieldError(state);
  if (fieldError) return createFailure(fieldError);

  const birthDate = selectParsedBirthDate(state);
  if (birthDate.status !== 'valid') return createFailure('Enter the birth date first.');
  const testDates = selectRowIds(state)
    .map((rowId) => selectParsedDate(state, rowId))
    .filter((testDate) => testDate.status === 'valid');
  if (testDates.length === 0) return createFailure('Enter a test date first.');

  const parsedGestation = selectParsedGestationalAge(state);
  const gestationalAge = parsedGestation.status === 'valid' ? parsedGestation.value : null;
  return createSuccess({
    birthDate: formatIsoDate(birthDate.value),
    gaWeeks: gestationalAge?.weeks ?? null,
    gaDays: gestationalAge?.days ?? null,
    testDates: testDates.map(({ value }) => formatIsoDate(value)),
    ...selectActiveRules(state),
  });
}

export function selectHasUnsavedInput(state: RootState): boolean {
  const openCase = selectOpenCase(state);
  if (!openCase) return selectHasInput(state);
  const content = selectCaseContent(state);
  return !content.success || !areCaseContentsEqual(content.data, openCase);
}
