import { parseIsoDate } from '../../domain/calendarDate';
import { type Cursor, FIELD_SELECTION, INSERTION_CURSOR } from '../../domain/dateEditing';
import { createDateInput, type DateInput, EMPTY_DATE_INPUT } from '../../domain/dateInput';
import type { GestationalAgeInput } from '../../domain/gestationalAge';
import { pickRules, type Rules } from '../../domain/rules';
import type { SavedCase } from '../../domain/savedCase';

export type RowId = number;
export type DateFieldId = 'birthDate' | RowId;
export type GestationFieldId = keyof GestationalAgeInput;
export type FieldId = DateFieldId | GestationFieldId;

export interface TestRow {
  id: RowId;
  date: DateInput;
}

export interface OpenCase {
  /** Null after an import has replaced the stored case, which Save must then not overwrite. */
  id: string | null;
  birthDate: string;
  /** These override the settings while the case is open. */
  rules: Rules;
}

export interface CalculatorState {
  birthDate: DateInput;
  isPretermEnabled: boolean;
  gestationalAge: GestationalAgeInput;
  /** Never empty. */
  testRows: TestRow[];
  nextRowId: RowId;
  focusedFieldId: FieldId;
  cursor: Cursor;
  openCase: OpenCase | null;
}

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  birthDate: EMPTY_DATE_INPUT,
  isPretermEnabled: false,
  gestationalAge: { weeks: '', days: '' },
  testRows: [{ id: 0, date: EMPTY_DATE_INPUT }],
  nextRowId: 1,
  focusedFieldId: 'birthDate',
  cursor: INSERTION_CURSOR,
  openCase: null,
};

export function isGestationField(fieldId: FieldId): fieldId is GestationFieldId {
  return fieldId === 'weeks' || fieldId === 'days';
}

/** A removed row reads as empty, because its selectors run once more before it unmounts. */
export function getDateInput(state: CalculatorState, fieldId: DateFieldId): DateInput {
  if (fieldId === 'birthDate') return state.birthDate;
  return state.testRows.find(({ id }) => id === fieldId)?.date ?? EMPTY_DATE_INPUT;
}

/** The open case applies only while the typed birth date is its own. */
export function getAttachedCase({ openCase, birthDate }: CalculatorState): OpenCase | null {
  return openCase?.birthDate === `${birthDate.year}-${birthDate.month}-${birthDate.day}`
    ? openCase
    : null;
}

export function createOpenCase(savedCase: SavedCase): OpenCase {
  return { id: savedCase.id, birthDate: savedCase.birthDate, rules: pickRules(savedCase) };
}

export function createStateFromCase(savedCase: SavedCase): CalculatorState {
  const { birthDate, gaWeeks, gaDays, testDates } = savedCase;
  return {
    birthDate: createDateInput(parseIsoDate(birthDate)),
    isPretermEnabled: gaWeeks !== null,
    gestationalAge: { weeks: String(gaWeeks ?? ''), days: String(gaDays ?? '') },
    testRows: testDates.map((testDate, id) => ({
      id,
      date: createDateInput(parseIsoDate(testDate)),
    })),
    nextRowId: testDates.length,
    focusedFieldId: testDates.length - 1,
    cursor: FIELD_SELECTION,
    openCase: createOpenCase(savedCase),
  };
}
