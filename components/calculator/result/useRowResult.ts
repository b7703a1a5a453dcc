import {
  describeResult,
  formatSpokenResult,
  type ResultDescription,
} from '../../../services/domain/ageText';
import {
  selectActiveRules,
  selectRowCalculation,
} from '../../../services/store/calculator/calculatorSelectors';
import type { RowId } from '../../../services/store/calculator/calculatorState';
import { useAppSelector } from '../../../services/store/hooks';

export interface RowResult extends ResultDescription {
  hasResult: boolean;
  spokenLabel: string;
}

/** The row's result for display, or a placeholder of the same shape. */
export function useRowResult(rowId: RowId): RowResult {
  const result = useAppSelector((state) => selectRowCalculation(state, rowId)?.result);
  const placeholder = useAppSelector((state) =>
    selectActiveRules(state).leftover === 'show' ? 'y;m;d' : 'y;m',
  );
  return result
    ? { ...describeResult(result), hasResult: true, spokenLabel: formatSpokenResult(result) }
    : {
        qualifier: null,
        value: placeholder,
        wordedValue: '',
        note: null,
        hasResult: false,
        spokenLabel: 'No result',
      };
}
