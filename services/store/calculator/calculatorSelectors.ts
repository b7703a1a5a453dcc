import { createSelector } from '@reduxjs/toolkit';

import {
  type DateFieldId,
  type FieldId,
  getAttachedCase,
  getDateInput,
  type RowId,
} from './calculatorState';
import { type AgeInput, calculateAgeResult, type ValidAgeResult } from '../../domain/ageResult';
import { type DateInput, parseDateInput } from '../../domain/dateInput';
import {
  type GestationalAge,
  type GestationalAgeInput,
  getDueDate,
  parseGestationalAgeInput,
} from '../../domain/gestationalAge';
import type { ParsedInput } from '../../domain/parsedInput';
import { formatRuleLabel } from '../../domain/ruleLabel';
import { areRulesEqual, type Rules } from '../../domain/rules';
import type { RootState } from '../storeTypes';
import { selectCases, selectSettingsRules } from '../userData/userDataSelectors';

export interface RowCalculation {
  input: AgeInput;
  result: ValidAgeResult;
}

export const selectFocusedFieldId = (state: RootState): FieldId => state.calculator.focusedFieldId;
export const selectIsPretermEnabled = (state: RootState): boolean =>
  state.calculator.isPretermEnabled;
export const selectGestationalAgeInput = (state: RootState): GestationalAgeInput =>
  state.calculator.gestationalAge;

/** The stored copy of the open case. It is null once that case is deleted or has expired. */
export const selectOpenCase = createSelector(
  [selectCases, (state: RootState) => getAttachedCase(state.calculator)?.id],
  (cases, openCaseId) => cases.find(({ id }) => id === openCaseId) ?? null,
);

export function selectOpenCaseCode(state: RootState): string | null {
  return selectOpenCase(state)?.code ?? null;
}

export function selectActiveRules(state: RootState): Rules {
  return getAttachedCase(state.calculator)?.rules ?? selectSettingsRules(state);
}

export function selectHasDifferentCaseRules(state: RootState): boolean {
  return !areRulesEqual(selectActiveRules(state), selectSettingsRules(state));
}

/** Returns a new array on each call; subscribe with `shallowEqual`. */
export function selectRowIds(state: RootState): RowId[] {
  return state.calculator.testRows.map(({ id }) => id);
}

/** The only test date row, or else the focused one. Null if neither exists. */
export function selectCurrentRowId({ calculator }: RootState): RowId | null {
  const { focusedFieldId, testRows } = calculator;
  return testRows.find(({ id }) => testRows.length === 1 || id === focusedFieldId)?.id ?? null;
}

export function selectDateInput(state: RootState, fieldId: DateFieldId): DateInput {
  return getDateInput(state.calculator, fieldId);
}

export const selectParsedDate = createSelector([selectDateInput], parseDateInput);

/** The value is null while Preterm is off. */
export const selectParsedGestationalAge = createSelector(
  [selectIsPretermEnabled, selectGestationalAgeInput],
  (isPretermEnabled, input): ParsedInput<GestationalAge | null> =>
    isPretermEnabled ? parseGestationalAgeInput(input) : { status: 'valid', value: null },
);

export function selectParsedBirthDate(state: RootState): ReturnType<typeof parseDateInput> {
  return selectParsedDate(state, 'birthDate');
}

export const selectDueDate = createSelector(
  [selectParsedBirthDate, selectParsedGestationalAge],
  (birthDate, gestationalAge) =>
    birthDate.status === 'valid' && gestationalAge.status === 'valid' && gestationalAge.value
      ? getDueDate(birthDate.value, gestationalAge.value)
      : null,
);

/** Null unless every field that the row depends on is valid. */
export const selectRowCalculation = createSelector(
  [selectParsedBirthDate, selectParsedDate, selectParsedGestationalAge, selectActiveRules],
  (birthDate, testDate, gestationalAge, rules): RowCalculation | null => {
    if (
      birthDate.status !== 'valid' ||
      testDate.status !== 'valid' ||
      gestationalAge.status !== 'valid'
    )
      return null;
    const input = {
      birthDate: birthDate.value,
      testDate: testDate.value,
      gestationalAge: gestationalAge.value,
      rules,
    };
    const result = calculateAgeResult(input);
    return result.kind === 'beforeBirth' ? null : { input, result };
  },
);

export function selectRowRuleLabel(state: RootState, rowId: RowId): string {
  return (
    selectRowCalculation(state, rowId)?.result.ruleLabel ??
    formatRuleLabel(selectActiveRules(state))
  );
}
