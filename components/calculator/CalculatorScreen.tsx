import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalculatorActions } from './CalculatorActions';
import { CalculatorAnnouncer } from './CalculatorAnnouncer';
import { CalculatorFields } from './CalculatorFields';
import { CalculatorHeader } from './CalculatorHeader';
import { CalculatorLayoutContext, getCalculatorLayout } from './calculatorLayout';
import { CaseRulesNotice } from './CaseRulesNotice';
import { ToastOutlet } from '../shell/ToastOutlet';
import { HardwareKeys } from './keypad/HardwareKeys';
import { Keypad } from './keypad/Keypad';
import { SPACING } from '../../constants/spacing';
import { LARGE_TEXT_SCALE } from '../../constants/typography';
import { TabletTextContext } from '../ui/AppText';

export function CalculatorScreen(): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // The content is centred, so the larger inset applies to both sides.
  const safeWidth = width - 2 * Math.max(left, right);
  const safeHeight = height - top - bottom;
  const layout = useMemo(
    () => getCalculatorLayout({ width: safeWidth, height: safeHeight, fontScale }),
    [safeWidth, safeHeight, fontScale],
  );

  return (
    <CalculatorLayoutContext value={layout}>
      <TabletTextContext value={layout.isTablet && fontScale <= LARGE_TEXT_SCALE}>
        <View style={[styles.content, { width: layout.contentWidth, paddingTop: top }]}>
          <CalculatorHeader />
          {layout.hasPinnedNotice && <CaseRulesNotice style={styles.notice} />}
          <CalculatorFields />
          {!layout.hasTwoColumns && <ToastOutlet style={styles.pinned} />}
          {layout.actionsPosition === 'pinned' && (
            <View style={[styles.pinned, styles.centered, { width: layout.keypadWidth }]}>
              <CalculatorActions />
            </View>
          )}
        </View>
      </TabletTextContext>
      <Keypad />
      <HardwareKeys />
      <CalculatorAnnouncer />
    </CalculatorLayoutContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: 'center', paddingBottom: SPACING.sm },
  pinned: { paddingTop: SPACING.sm },
  notice: { marginBottom: SPACING.sm },
  centered: { alignSelf: 'center' },
});
