import { createSelector } from '@reduxjs/toolkit';

import { isBuiltInFormatId } from '../../domain/copyFormat';
import { type CopyOption, createPreviewContext, getCopyOption } from '../../domain/copyOption';
import type { CopyContext } from '../../domain/templatePattern';
import { selectOpenCaseCode, selectRowCalculation } from '../calculator/calculatorSelectors';
import type { RootState } from '../storeTypes';
import {
  selectDateOrder,
  selectSettings,
  selectSettingsRules,
  selectTemplates,
} from '../userData/userDataSelectors';

export const selectCopyContext = createSelector(
  [selectRowCalculation, selectDateOrder, selectOpenCaseCode],
  (calculation, dateOrder, caseCode): CopyContext | null =>
    calculation && {
      result: calculation.result,
      testDate: calculation.input.testDate,
      dateOrder,
      caseCode,
    },
);

export const selectPreviewContext = createSelector(
  [selectDateOrder, selectSettingsRules],
  createPreviewContext,
);

export function selectDefaultCopyOption(state: RootState, context: CopyContext): CopyOption {
  return getCopyOption(selectSettings(state).defaultFormatId, selectTemplates(state), context);
}

/** An example for a built-in format, and the name for a template. */
export function selectDefaultFormatLabel(state: RootState): string {
  const { formatId, name, text } = selectDefaultCopyOption(state, selectPreviewContext(state));
  return isBuiltInFormatId(formatId) ? text : name;
}
