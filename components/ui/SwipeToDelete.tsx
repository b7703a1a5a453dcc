import { type ReactNode, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { createStylesHook } from './theme';

interface SwipeToDeleteProps {
  onSwipe: () => void;
  style?: StyleProp<ViewStyle>;
  /** Must offer the same action to a screen reader. */
  children: ReactNode;
}

const ACTION_WIDTH = 88;
// A critically damped spring that settles in about 150 ms.
const SPRING_OPTIONS = { mass: 1, stiffness: 2500, damping: 100 };

export function SwipeToDelete({ onSwipe, style, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={style}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      animationOptions={SPRING_OPTIONS}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" size={24} color="onDanger" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
