import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import {
  selectRowCalculation,
  selectRowRuleLabel,
} from '../../../services/store/calculator/calculatorSelectors';
import type { RowId } from '../../../services/store/calculator/calculatorState';
import { useAppSelector } from '../../../services/store/hooks';
import { openRowSheet } from '../../shell/navigation';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

interface ResultLinksProps {
  rowId: RowId;
  color: ColorRole;
  stepsLabel: string;
}

/** The rule line, and the link to the calculation steps. */
export const ResultLinks = memo(function ResultLinks({
  rowId,
  color,
  stepsLabel,
}: ResultLinksProps): ReactNode {
  const isLargeText = useIsLargeText();
  const ruleLabel = useAppSelector((state) => selectRowRuleLabel(state, rowId));
  const hasResult = useAppSelector((state) => selectRowCalculation(state, rowId) !== null);
  return (
    <View style={[styles.links, isLargeText && styles.wrappingLinks]}>
      <Touchable
        accessibilityLabel={`Rules: ${ruleLabel}`}
        onPress={() => openRowSheet('/rules', rowId)}
        style={[styles.link, styles.shrinking]}
      >
        <AppText variant="caption" color={color} style={styles.shrinking}>
          {ruleLabel}
        </AppText>
        <Icon name="chevron-down" size={14} color={color} />
      </Touchable>
      {hasResult && (
        <Touchable
          accessibilityLabel="Show working"
          onPress={() => openRowSheet('/calculation-steps', rowId)}
          style={styles.link}
        >
          <AppText variant="caption" color={color}>
            {stepsLabel}
          </AppText>
          <Icon name="chevron-forward" size={14} color={color} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.sm },
  wrappingLinks: { flexWrap: 'wrap', paddingVertical: SPACING.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinking: { flexShrink: 1 },
});
