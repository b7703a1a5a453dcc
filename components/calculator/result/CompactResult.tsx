import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../constants/spacing';
import { FITTED_FONT_SIZES } from '../../../constants/typography';
import { selectIsPretermEnabled } from '../../../services/store/calculator/calculatorSelectors';
import type { RowId } from '../../../services/store/calculator/calculatorState';
import { useAppSelector } from '../../../services/store/hooks';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { useCalculatorLayout } from '../calculatorLayout';
import { CopyButton } from './CopyButton';
import { ResultValue } from './ResultValue';
import { useCopyGestures } from './useCopyResult';
import { useRowResult } from './useRowResult';

interface CompactResultProps {
  rowId: RowId;
  resultRef: Ref<View>;
  onCopy: () => void;
}

const DATE_FIELD_WIDTH = 136;
// A corrected result has two lines. Reserving them keeps the row's height when it appears.
const PRETERM_RESULT_HEIGHT = 48;

export const CompactResult = memo(function CompactResult({
  rowId,
  resultRef,
  onCopy,
}: CompactResultProps): ReactNode {
  const { cardContentWidth, displayScale, isStacked } = useCalculatorLayout();
  const rowResult = useRowResult(rowId);
  const copyGestures = useCopyGestures(rowId, onCopy);
  const isPretermEnabled = useAppSelector(selectIsPretermEnabled);

  const { hasResult, qualifier, spokenLabel } = rowResult;
  const dateWidth = isStacked ? 0 : DATE_FIELD_WIDTH * displayScale;
  return (
    <View
      ref={resultRef}
      collapsable={false}
      style={[styles.row, isPretermEnabled && { minHeight: PRETERM_RESULT_HEIGHT * displayScale }]}
    >
      <Touchable
        {...copyGestures}
        accessibilityLabel={spokenLabel}
        disabled={!hasResult}
        style={[styles.result, !isStacked && styles.inlineResult]}
      >
        {qualifier === 'Corrected' && (
          <AppText variant="captionStrong" color="accent">
            {qualifier}
          </AppText>
        )}
        <ResultValue
          rowResult={rowResult}
          prefix={qualifier === 'PMA' ? qualifier : null}
          preferredSize={FITTED_FONT_SIZES.compactResult * displayScale}
          maxWidth={cardContentWidth - dateWidth - MIN_TARGET_SIZE - SPACING.md}
          color="accent"
        />
      </Touchable>
      <CopyButton {...copyGestures} size={MIN_TARGET_SIZE} disabled={!hasResult} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  result: { flex: 1, justifyContent: 'center' },
  inlineResult: { alignItems: 'flex-end' },
});
