import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetPresentationContext } from './SheetPresentationContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/spacing';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useKeyboardHeight } from '../ui/useKeyboardHeight';

interface SheetProps {
  title: string;
  /** Pinned beside the title. */
  headerAccessory?: ReactNode;
  /** Pinned under the content, and above the software keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

// An iPad form sheet is a centred card that does not grow to the window height.
const MAX_SHEET_HEIGHT = Platform.OS === 'ios' && Platform.isPad ? 600 : Infinity;
// Below this height, a field and its button need all the space that the keyboard leaves.
const MIN_HEIGHT_WITH_HEADER = 220;

/** The frame of a sheet route. It is as tall as its content, which scrolls beyond the window. */
export function Sheet({ title, headerAccessory, footer, children }: SheetProps): ReactNode {
  const { Container } = use(SheetPresentationContext);
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  const freeHeight = windowHeight - insets.top - insets.bottom - keyboardHeight - SPACING.md;
  const maxHeight = Math.min(freeHeight, MAX_SHEET_HEIGHT);
  // An iOS sheet adds the bottom inset itself. Android expects it, also above the keyboard.
  const paddingBottom = Platform.OS === 'ios' ? SPACING.lg : insets.bottom + SPACING.md;

  // On iOS, react-native-screens stretches a scroll view over the footer if it is a direct child or
  // a first descendant of the sheet. The two `collapsable={false}` views prevent both.
  return (
    <Container>
      <View collapsable={false} style={[styles.sheet, { maxHeight, paddingBottom }]}>
        <View collapsable={false} style={styles.header}>
          {maxHeight >= MIN_HEIGHT_WITH_HEADER && (
            <>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {headerAccessory}
              <IconButton icon="close" accessibilityLabel="Close" onPress={router.back} />
            </>
          )}
        </View>
        <ScrollView
          nestedScrollEnabled
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingLeft: 20,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
