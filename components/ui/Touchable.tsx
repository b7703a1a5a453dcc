import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/spacing';

/** The screen-reader equivalent of a swipe or a long press. */
export interface SecondaryAction {
  label: string;
  onActivate: () => void;
}

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  secondaryAction?: SecondaryAction;
  style?: StyleProp<ViewStyle>;
  /** Added while pressed, for a control that has no content of its own to dim. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, the minimum target size and a pressed state. */
export function Touchable({
  accessibilityLabel,
  secondaryAction,
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      // iOS speaks a custom action's `name`, and Android speaks its `label`.
      accessibilityActions={
        secondaryAction && [{ name: secondaryAction.label, label: secondaryAction.label }]
      }
      onAccessibilityAction={secondaryAction?.onActivate}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && [styles.pressed, pressedStyle]]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
