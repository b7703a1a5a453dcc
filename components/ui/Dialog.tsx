import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { createStylesHook } from './theme';
import type { Tone } from './tones';
import { RADII, SPACING } from '../../constants/spacing';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmTone?: Tone;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A modal question. It is visible while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  confirmTone = 'destructive',
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { marginVertical: insets.top + SPACING.sm }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button label={cancelLabel} tone="secondary" onPress={onCancel} style={styles.action} />
            <Button
              label={confirmLabel}
              tone={confirmTone}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    gap: SPACING.lg,
    padding: 20,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
}));
