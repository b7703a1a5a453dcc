import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { RADII, SPACING } from '../../../constants/spacing';
import { FITTED_FONT_SIZES } from '../../../constants/typography';
import { pressTouchKey } from '../../../services/store/calculator/calculatorThunks';
import { useAppDispatch } from '../../../services/store/hooks';
import { fitFontSize, FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { useCalculatorLayout } from '../calculatorLayout';
import { getKeyDefinition } from './keyDefinitions';

interface KeypadKeyProps {
  name: string;
  width: number;
  height: number;
}

const PRESSED_OVERLAY_OPACITY = 0.16;
// VoiceOver activates through `onAccessibilityTap`, and would list this as a custom action.
const ACTIVATE_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });
const LONGEST_KEY_LABEL = 'Today';

function KeyLabel({ name, width }: Omit<KeypadKeyProps, 'height'>): ReactNode {
  const { displayScale, keyHeight } = useCalculatorLayout();
  const { command, foreground } = getKeyDefinition(name);
  const digitSize = Math.min(FITTED_FONT_SIZES.digitKey * displayScale, keyHeight * 0.66);
  if (command.type === 'backspace')
    return <Icon isFixedSize name="backspace-outline" size={digitSize} />;
  if (command.type === 'digit')
    return (
      <FittedText fontSize={digitSize} weight="regular">
        {name}
      </FittedText>
    );

  const fontSize = fitFontSize(
    LONGEST_KEY_LABEL,
    FITTED_FONT_SIZES.actionKey * displayScale,
    width - SPACING.sm,
  );
  return (
    <FittedText fontSize={fontSize} color={foreground}>
      {name}
    </FittedText>
  );
}

/**
 * Uses a gesture handler, because the responder system behind `Pressable` grants one touch at a
 * time and drops the second of two overlapping presses. Acting on touch-down keeps their order.
 */
export function KeypadKey({ name, width, height }: KeypadKeyProps): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const overlayOpacity = useSharedValue(0);
  const overlayStyle = useAnimatedStyle(() => ({ opacity: overlayOpacity.get() }));
  const { command, background, foreground } = getKeyDefinition(name);

  const activateKey = (): void => dispatch(pressTouchKey(command));
  const tapGesture = Gesture.Tap()
    .withTestId(`key-${name}`)
    .runOnJS(true)
    .onBegin(() => {
      overlayOpacity.set(PRESSED_OVERLAY_OPACITY);
      activateKey();
    })
    .onFinalize(() => overlayOpacity.set(0));

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="button"
        aria-label={name}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityTap={activateKey}
        onAccessibilityAction={activateKey}
        style={[styles.key, { width, height, backgroundColor: colors[background] }]}
      >
        <Animated.View
          style={[styles.overlay, { backgroundColor: colors[foreground] }, overlayStyle]}
        />
        <KeyLabel name={name} width={width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.key },
  overlay: { ...StyleSheet.absoluteFill, borderRadius: RADII.key },
});
