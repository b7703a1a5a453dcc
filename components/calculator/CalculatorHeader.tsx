import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalculatorActions } from './CalculatorActions';
import { useCalculatorLayout } from './calculatorLayout';
import { RADII, SPACING } from '../../constants/spacing';
import { FITTED_FONT_SIZES } from '../../constants/typography';
import {
  selectHasDifferentCaseRules,
  selectOpenCaseCode,
} from '../../services/store/calculator/calculatorSelectors';
import { useAppSelector } from '../../services/store/hooks';
import { ToastOutlet } from '../shell/ToastOutlet';
import { FittedText } from '../ui/FittedText';
import { Icon } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { TONES } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

const LINKS = [
  { label: 'Cases', icon: 'folder-outline', pathname: '/cases' },
  { label: 'Tape', icon: 'receipt-outline', pathname: '/copy-history' },
  { label: 'Settings', icon: 'settings-outline', pathname: '/settings' },
] as const;

export function CalculatorHeader(): ReactNode {
  const colors = useColors();
  const { isDense, hasTwoColumns, actionsPosition, headerScale } = useCalculatorLayout();
  const caseCode = useAppSelector(selectOpenCaseCode);
  const hasDifferentRules = useAppSelector(selectHasDifferentCaseRules);
  const caseTone = TONES[hasDifferentRules ? 'warning' : 'secondary'];
  const labelSize = FITTED_FONT_SIZES.headerLabel * headerScale;

  return (
    <View style={[styles.header, { minHeight: isDense ? 48 : 56 * headerScale }]}>
      <View style={styles.titleGroup}>
        <FittedText
          role="heading"
          fontSize={FITTED_FONT_SIZES.headerTitle * headerScale}
          style={styles.title}
        >
          Agemark
        </FittedText>
        {caseCode !== null && (
          <View style={[styles.caseCode, { backgroundColor: colors[caseTone.background] }]}>
            <FittedText fontSize={labelSize} color={caseTone.foreground}>
              {hasDifferentRules ? `${caseCode} · own rules` : caseCode}
            </FittedText>
          </View>
        )}
      </View>
      {hasTwoColumns && (
        <ToastOutlet
          style={styles.toast}
          fallback={actionsPosition === 'header' && <CalculatorActions />}
        />
      )}
      <View style={styles.links}>
        {LINKS.map(({ label, icon, pathname }) => (
          <Touchable
            key={label}
            accessibilityLabel={label}
            onPress={() => router.navigate(pathname)}
            style={styles.link}
          >
            <Icon isFixedSize name={icon} size={22 * headerScale} />
            <FittedText fontSize={labelSize} weight="regular" color="textSecondary">
              {label}
            </FittedText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleGroup: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginRight: 'auto',
    paddingLeft: SPACING.xs,
    paddingVertical: 2,
  },
  title: { letterSpacing: -0.4 },
  caseCode: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  toast: { flex: 1, maxWidth: 520, paddingVertical: 2 },
  links: { flexDirection: 'row', marginRight: -SPACING.xs },
  link: {
    minWidth: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 6,
  },
});
