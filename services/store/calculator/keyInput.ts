import {
  type CalculatorState,
  type DateFieldId,
  type GestationFieldId,
  getAttachedCase,
  getDateInput,
  isGestationField,
} from './calculatorState';
import { cycleFocus, isFieldEmpty, moveFocus, setFocus } from './fieldFocus';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  type DateEditState,
  deleteDigit,
  insertDigit,
  INSERTION_CURSOR,
  insertSeparator,
} from '../../domain/dateEditing';
import type { DateOrder } from '../../domain/dateFormat';
import {
  createDateInput,
  EMPTY_DATE_INPUT,
  isDateInputEmpty,
  parseDateInput,
} from '../../domain/dateInput';
import { GESTATION_INPUT_LENGTHS, parseGestationField } from '../../domain/gestationalAge';
import type { EntryCommand } from '../../domain/keyCommand';

export interface KeyInput {
  command: EntryCommand;
  dateOrder: DateOrder;
  today: CalendarDate;
}

/** Returns null when the key does not change the date. */
function editDate(
  state: DateEditState,
  { command, dateOrder, today }: KeyInput,
): DateEditState | null {
  switch (command.type) {
    case 'digit':
      return insertDigit(state, command.digit, dateOrder);
    case 'separator':
      return insertSeparator(state, dateOrder);
    case 'backspace':
      return deleteDigit(state, dateOrder);
    case 'clear':
      return { input: EMPTY_DATE_INPUT, cursor: INSERTION_CURSOR };
    case 'today':
      return { input: createDateInput(today), cursor: INSERTION_CURSOR };
    default:
      return null;
  }
}

function applyKeyToDate(draft: CalculatorState, fieldId: DateFieldId, keyInput: KeyInput): void {
  const edit = editDate({ input: getDateInput(draft, fieldId), cursor: draft.cursor }, keyInput);
  if (!edit) return;

  const row = draft.testRows.find(({ id }) => id === fieldId);
  if (row) row.date = edit.input;
  else draft.birthDate = edit.input;
  draft.cursor = edit.cursor;
  if (parseDateInput(edit.input).status !== 'valid') return;

  // A different valid `birthDate` detaches `openCase` permanently, so Save cannot overwrite it.
  draft.openCase = getAttachedCase(draft);
  if (edit.cursor.segment === null) moveFocus(draft, 1);
}

function setGestationDigits(
  draft: CalculatorState,
  fieldId: GestationFieldId,
  digits: string,
): void {
  if (digits.length > GESTATION_INPUT_LENGTHS[fieldId]) return;
  draft.gestationalAge[fieldId] = digits;
  draft.cursor = INSERTION_CURSOR;
  if (digits !== '' && parseGestationField(fieldId, digits).status === 'valid') moveFocus(draft, 1);
}

function applyKeyToGestation(
  draft: CalculatorState,
  fieldId: GestationFieldId,
  keyInput: KeyInput,
): void {
  const { command } = keyInput;
  const digits = draft.gestationalAge[fieldId];
  switch (command.type) {
    case 'digit':
      return setGestationDigits(
        draft,
        fieldId,
        draft.cursor.isSelection ? command.digit : digits + command.digit,
      );
    case 'backspace':
      return setGestationDigits(draft, fieldId, digits.slice(0, -1));
    case 'clear':
      return setGestationDigits(draft, fieldId, '');
    case 'today': {
      const emptyRow = draft.testRows.find(({ date }) => isDateInputEmpty(date));
      if (!emptyRow) return;
      setFocus(draft, emptyRow.id);
      return applyKeyToDate(draft, emptyRow.id, keyInput);
    }
  }
}

export function applyKeyInput(draft: CalculatorState, keyInput: KeyInput): void {
  const { type } = keyInput.command;
  const fieldId = draft.focusedFieldId;
  if (type === 'next') cycleFocus(draft, 1);
  else if (type === 'previous') cycleFocus(draft, -1);
  else if (type === 'backspace' && isFieldEmpty(draft, fieldId)) moveFocus(draft, -1);
  else if (isGestationField(fieldId)) applyKeyToGestation(draft, fieldId, keyInput);
  else applyKeyToDate(draft, fieldId, keyInput);
}
