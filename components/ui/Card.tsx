import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStylesHook } from './theme';
import { RADII } from '../../constants/spacing';

interface CardProps extends ViewProps {
  isFocused?: boolean;
  hasError?: boolean;
  ref?: Ref<View>;
}

export function Card({
  isFocused = false,
  hasError = false,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {children}
      {/* An overlay, because a border on the card would move its content. */}
      {(isFocused || hasError) && (
        <View
          style={[
            styles.outline,
            isFocused && styles.focusOutline,
            hasError && styles.errorOutline,
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADII.card, overflow: 'hidden' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.card,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  focusOutline: { borderWidth: 2, borderColor: colors.accent },
  errorOutline: { borderColor: colors.danger },
}));
