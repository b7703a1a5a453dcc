import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type CalculatorState,
  createOpenCase,
  createStateFromCase,
  type FieldId,
  INITIAL_CALCULATOR_STATE,
  isGestationField,
  type RowId,
  type TestRow,
} from './calculatorState';
import { moveFocus, setFocus } from './fieldFocus';
import { applyKeyInput, type KeyInput } from './keyInput';
import { MAX_TEST_DATE_COUNT } from '../../../constants/limits';
import { type DateSegment, EMPTY_DATE_INPUT, parseDateInput } from '../../domain/dateInput';
import type { Rules } from '../../domain/rules';
import type { SavedCase } from '../../domain/savedCase';

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState: INITIAL_CALCULATOR_STATE,
  reducers: {
    enterKey(state, action: PayloadAction<KeyInput>) {
      applyKeyInput(state, action.payload);
    },
    focusField(state, action: PayloadAction<FieldId>) {
      setFocus(state, action.payload);
    },
    focusSegment(state, action: PayloadAction<DateSegment>) {
      state.cursor = { segment: action.payload, isSelection: true };
    },
    togglePreterm(state) {
      while (isGestationField(state.focusedFieldId)) moveFocus(state, 1);
      state.isPretermEnabled = !state.isPretermEnabled;
      if (state.isPretermEnabled && parseDateInput(state.birthDate).status === 'valid')
        setFocus(state, 'weeks');
    },
    addTestRow(state) {
      if (state.testRows.length >= MAX_TEST_DATE_COUNT) return;
      state.testRows.push({ id: state.nextRowId, date: EMPTY_DATE_INPUT });
      setFocus(state, state.nextRowId);
      state.nextRowId += 1;
    },
    removeTestRow(state, { payload: rowId }: PayloadAction<RowId>) {
      if (state.testRows.length === 1) return;
      if (state.focusedFieldId === rowId)
        moveFocus(state, state.testRows.at(-1)?.id === rowId ? -1 : 1);
      state.testRows = state.testRows.filter(({ id }) => id !== rowId);
    },
    restoreTestRow(state, { payload }: PayloadAction<{ row: TestRow; rowIndex: number }>) {
      // At the limit, the row added since the removal is undone too.
      state.testRows = state.testRows.slice(0, MAX_TEST_DATE_COUNT - 1);
      state.testRows.splice(payload.rowIndex, 0, payload.row);
      setFocus(state, payload.row.id);
    },
    clearCalculation: () => INITIAL_CALCULATOR_STATE,
    restoreCalculation: (_state, action: PayloadAction<CalculatorState>) => action.payload,
    loadCase: (_state, action: PayloadAction<SavedCase>) => createStateFromCase(action.payload),
    attachCase(state, action: PayloadAction<SavedCase>) {
      state.openCase = createOpenCase(action.payload);
    },
    clearOpenCaseId(state) {
      if (state.openCase) state.openCase.id = null;
    },
    mergeCaseRules(state, action: PayloadAction<Partial<Rules>>) {
      if (state.openCase) Object.assign(state.openCase.rules, action.payload);
    },
  },
});

export const {
  addTestRow,
  attachCase,
  clearCalculation,
  clearOpenCaseId,
  enterKey,
  focusField,
  focusSegment,
  loadCase,
  mergeCaseRules,
  removeTestRow,
  restoreCalculation,
  restoreTestRow,
  togglePreterm,
} = calculatorSlice.actions;
