import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/spacing';

interface ToastProps {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
  onDismiss: () => void;
}

export function Toast({ message, isError = false, onUndo, onDismiss }: ToastProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const textColor = isError ? 'onDanger' : 'onToast';
  return (
    <View style={[styles.toast, isError && styles.errorToast]}>
      {!isLargeText && (
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'onDanger' : 'toastAction'}
        />
      )}
      <AppText
        variant="labelStrong"
        color={textColor}
        numberOfLines={isError ? undefined : 2}
        style={styles.message}
      >
        {message}
      </AppText>
      {onUndo && (
        <Touchable accessibilityLabel="Undo" onPress={onUndo} style={styles.undoButton}>
          <AppText variant="labelStrong" color="toastAction">
            Undo
          </AppText>
        </Touchable>
      )}
      {(isError || onUndo) && (
        <IconButton
          icon="close"
          accessibilityLabel="Dismiss"
          color={textColor}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
  },
  errorToast: { backgroundColor: colors.danger },
  message: { flex: 1, padding: SPACING.sm },
  undoButton: { justifyContent: 'center', paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
}));
