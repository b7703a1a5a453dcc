import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField } from './DateField';
import { useTestCardState } from './useTestCardState';
import { RADII, SPACING } from '../../../constants/spacing';
import type { RowId } from '../../../services/store/calculator/calculatorState';
import { removeTestRowWithUndo } from '../../../services/store/calculator/calculatorThunks';
import { useAppDispatch } from '../../../services/store/hooks';
import { Card } from '../../ui/Card';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { useCalculatorLayout } from '../calculatorLayout';
import { CompactNote } from '../result/CompactNote';
import { CompactResult } from '../result/CompactResult';
import { ResultLinks } from '../result/ResultLinks';

interface CompactTestRowProps {
  rowId: RowId;
  rowNumber: number;
}

function RowCard({
  rowId,
  rowNumber,
  onRemove,
}: CompactTestRowProps & { onRemove: () => void }): ReactNode {
  const { cardPadding, isStacked } = useCalculatorLayout();
  const { cardRef, resultRef, isFocused, hasError, revealResult } = useTestCardState(rowId);
  return (
    <Card
      ref={cardRef}
      isFocused={isFocused}
      hasError={hasError}
      style={[styles.card, { paddingHorizontal: cardPadding.paddingHorizontal }]}
    >
      <View style={!isStacked && styles.inlineContent}>
        <DateField
          isCompact
          fieldId={rowId}
          label={`Test date ${rowNumber}`}
          secondaryAction={{ label: 'Remove test date', onActivate: onRemove }}
          style={[styles.field, hasError && styles.wideField]}
        />
        {!hasError && <CompactResult rowId={rowId} resultRef={resultRef} onCopy={revealResult} />}
      </View>
      {!hasError && <CompactNote rowId={rowId} />}
      <ResultLinks rowId={rowId} color="textSecondary" stepsLabel="Working" />
    </Card>
  );
}

/** Subscribes to no state, so typing does not render the swipe gesture again. */
export const CompactTestRow = memo(function CompactTestRow({
  rowId,
  rowNumber,
}: CompactTestRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const removeRow = (): void => dispatch(removeTestRowWithUndo(rowId));
  return (
    <SwipeToDelete onSwipe={removeRow} style={styles.swipeable}>
      <RowCard rowId={rowId} rowNumber={rowNumber} onRemove={removeRow} />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  swipeable: { borderRadius: RADII.card },
  card: { paddingTop: SPACING.sm },
  inlineContent: { flexDirection: 'row', gap: SPACING.xs },
  field: { justifyContent: 'center' },
  wideField: { flexGrow: 1, flexShrink: 1 },
});
