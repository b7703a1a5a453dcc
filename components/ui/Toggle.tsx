import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';
import { SPACING } from '../../constants/spacing';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onToggle: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The label is part of the touch target; the platform `Switch` alone is under 44 pt high. */
export function Toggle({ label, isOn, onToggle, style }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      aria-checked={isOn}
      onPress={onToggle}
      style={[styles.toggle, style]}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));
