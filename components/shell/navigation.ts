import { router, useLocalSearchParams } from 'expo-router';

import type { RowId } from '../../services/store/calculator/calculatorState';

export function returnToCalculator(): void {
  router.dismissTo('/');
}

export function openRowSheet(
  pathname: '/calculation-steps' | '/format-picker' | '/rules',
  rowId: RowId,
): void {
  router.navigate({ pathname, params: { rowId } });
}

/** The `rowId` that `openRowSheet` passed. */
export function useRowIdParam(): RowId {
  return Number(useLocalSearchParams<{ rowId: string }>().rowId);
}
