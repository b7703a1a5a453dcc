import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useColors } from './theme';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { RADII, SPACING } from '../../constants/spacing';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[isSelected ? 'primary' : 'neutral'];
  return (
    <Touchable
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={18}
        color={isSelected ? foreground : 'outline'}
      />
      <AppText variant="labelStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});
