import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { FITTED_FONT_SIZES } from '../../../constants/typography';
import type { RowId } from '../../../services/store/calculator/calculatorState';
import { selectMissingInputHint } from '../../../services/store/calculator/fieldSelectors';
import { useAppSelector } from '../../../services/store/hooks';
import { AppText } from '../../ui/AppText';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useCalculatorLayout } from '../calculatorLayout';
import { CopyButton } from './CopyButton';
import { ResultLinks } from './ResultLinks';
import { ResultValue } from './ResultValue';
import { useCopyGestures } from './useCopyResult';
import { useRowResult } from './useRowResult';

interface ResultPanelProps {
  rowId: RowId;
  resultRef?: Ref<View>;
}

const COPY_BUTTON_SIZE = 56;
const DENSE_RESULT_SCALE = 0.88;
const TABLET_RESULT_SCALE = 1.4;

export function ResultPanel({ rowId, resultRef }: ResultPanelProps): ReactNode {
  const styles = useStyles();
  const { cardContentWidth, cardPadding, displayScale, isDense, isStacked, isTablet } =
    useCalculatorLayout();
  const rowResult = useRowResult(rowId);
  const copyGestures = useCopyGestures(rowId);
  const hint = useAppSelector((state) => selectMissingInputHint(state, rowId));

  const { hasResult, note, wordedValue, spokenLabel } = rowResult;
  const secondaryColor = hasResult ? 'onResultSecondary' : 'textSecondary';
  const phoneScale = isDense ? DENSE_RESULT_SCALE : 1;
  const resultScale = isTablet ? TABLET_RESULT_SCALE : phoneScale;
  const copyButtonSize = COPY_BUTTON_SIZE * resultScale;

  return (
    <View
      style={[
        styles.panel,
        hasResult && styles.filledPanel,
        { paddingHorizontal: cardPadding.paddingHorizontal },
      ]}
    >
      <View style={[styles.body, { paddingVertical: cardPadding.paddingVertical - 3 }]}>
        <View ref={resultRef} collapsable={false} style={styles.valueRow}>
          <Touchable
            {...copyGestures}
            accessibilityLabel={spokenLabel}
            disabled={!hasResult}
            style={styles.value}
          >
            <ResultValue
              rowResult={rowResult}
              prefix={rowResult.qualifier}
              preferredSize={FITTED_FONT_SIZES.result * displayScale * resultScale}
              maxWidth={cardContentWidth - copyButtonSize - SPACING.sm}
              color="onResult"
            />
          </Touchable>
          <CopyButton {...copyGestures} size={copyButtonSize} disabled={!hasResult} />
        </View>
        <AppText aria-hidden={hasResult && note === null} color="onResult">
          {hasResult ? (
            (note ?? wordedValue)
          ) : (
            <AppText variant="label" color="textSecondary">
              {hint}
            </AppText>
          )}
          {/* Gives the smaller hint the same line height as the result text. */}
          {!hasResult && '\u00A0'}
        </AppText>
      </View>
      <View style={[styles.divider, hasResult && styles.filledDivider]} />
      <ResultLinks
        rowId={rowId}
        color={secondaryColor}
        stepsLabel={isStacked ? 'Working' : 'Show working'}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { flexGrow: 1 },
  filledPanel: { backgroundColor: colors.result },
  body: { flexGrow: 1, justifyContent: 'center' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1, justifyContent: 'center' },
  divider: { height: 1, backgroundColor: colors.divider },
  filledDivider: { opacity: 0.25, backgroundColor: colors.onResultSecondary },
}));
