import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/spacing';
import {
  COPY_FAILED_MESSAGE,
  selectHasCopyFailed,
  setHasCopyFailed,
} from '../../services/store/copy/copySlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { dismissToast, selectToast } from '../../services/store/toast/toastSlice';
import { Toast } from '../ui/Toast';

interface ToastOutletProps {
  style?: StyleProp<ViewStyle>;
  /** Rendered in the outlet's position while there is no toast. */
  fallback?: ReactNode;
}

/** Shows toasts on the focused screen. It takes layout space, so a toast covers nothing. */
export function ToastOutlet({ style, fallback }: ToastOutletProps): ReactNode {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const toast = useAppSelector(selectToast);
  const hasCopyFailed = useAppSelector(selectHasCopyFailed);
  if (!isScreenFocused || (!toast && !hasCopyFailed)) return fallback;

  const undoAction = toast?.undoAction;
  return (
    <View style={[styles.outlet, style]}>
      {hasCopyFailed && (
        <Toast
          isError
          message={COPY_FAILED_MESSAGE}
          onDismiss={() => dispatch(setHasCopyFailed(false))}
        />
      )}
      {toast && (
        <Toast
          message={toast.message}
          isError={toast.isError}
          onDismiss={() => dispatch(dismissToast())}
          onUndo={
            undoAction &&
            (() => {
              dispatch(undoAction);
              dispatch(dismissToast());
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: { gap: SPACING.xs },
});
