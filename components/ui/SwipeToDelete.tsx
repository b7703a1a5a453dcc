import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from './Icon';
import { createStylesHook } from './theme';
import { SPACING } from '../../constants/spacing';

interface SwipeToDeleteProps {
  onSwipe: () => void;
  style?: StyleProp<ViewStyle>;
  /** Must offer the same action to a screen reader. */
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 88;
const RETURN_MILLISECONDS = 150;

/** One pan gesture per row; gesture-handler's `Swipeable` costs too much to mount in a long list. */
export function SwipeToDelete({ onSwipe, style, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(
        withTiming(0, { duration: RETURN_MILLISECONDS }, () => scheduleOnRN(setIsSwiping, false)),
      );
    });

  return (
    <View style={[styles.container, style]}>
      {isSwiping && (
        <View style={styles.action}>
          <Icon name="trash-outline" size={24} color="onDanger" />
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'hidden' },
  action: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: colors.danger,
  },
}));
