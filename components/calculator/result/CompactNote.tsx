import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../constants/spacing';
import { selectIsPretermEnabled } from '../../../services/store/calculator/calculatorSelectors';
import type { RowId } from '../../../services/store/calculator/calculatorState';
import { useAppSelector } from '../../../services/store/hooks';
import { AppText } from '../../ui/AppText';
import { useCalculatorLayout } from '../calculatorLayout';
import { useRowResult } from './useRowResult';

/** The line under a preterm result. It is reserved while empty, to prevent a layout shift. */
export const CompactNote = memo(function CompactNote({ rowId }: { rowId: RowId }): ReactNode {
  const { isStacked } = useCalculatorLayout();
  const { note } = useRowResult(rowId);
  if (!useAppSelector(selectIsPretermEnabled)) return null;
  return (
    <AppText
      aria-hidden
      variant="caption"
      color="textSecondary"
      style={!isStacked && styles.inlineNote}
    >
      {note ?? '\u00A0'}
    </AppText>
  );
});

const styles = StyleSheet.create({
  inlineNote: { marginRight: MIN_TARGET_SIZE + SPACING.md, marginBottom: -6, textAlign: 'right' },
});
