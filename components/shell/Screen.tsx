import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { StorageBanner } from './StorageBanner';
import { ToastOutlet } from './ToastOutlet';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/spacing';

interface ScreenProps {
  /** Pinned under the content, and above the software keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen under a navigation header. `children` must do its own scrolling. */
export function Screen({ footer, children }: ScreenProps): ReactNode {
  const headerHeight = useHeaderHeight();
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {children}
        <ToastOutlet style={[styles.column, styles.pinned]} />
        {footer && <View style={[styles.column, styles.pinned]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

export function ScrollScreen({ footer, children }: ScreenProps): ReactNode {
  return (
    <Screen footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenContentStyle, styles.spacedContent]}
      >
        <StorageBanner />
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  spacedContent: { gap: SPACING.md },
  pinned: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});

/** The `contentContainerStyle` of a scroll view or list inside `Screen`. */
export const screenContentStyle = [styles.column, styles.content];
