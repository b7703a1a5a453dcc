import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SheetPresentation } from '../../components/shell/SheetPresentationContext';
import { createStylesHook } from '../../components/ui/theme';
import { MAX_CONTENT_WIDTH, RADII } from '../../constants/spacing';

function SheetContainer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) > MAX_CONTENT_WIDTH;
  return (
    <View style={[styles.scrim, isTablet && styles.tabletScrim]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => router.back()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label="Sheet"
        style={[styles.sheet, isTablet && styles.tabletSheet]}
      >
        <View style={styles.grabber} />
        {children}
      </View>
    </View>
  );
}

/** Draws what a phone draws natively: the dimmed background, the sheet and its grabber. */
export const browserSheetPresentation: SheetPresentation = {
  screenOptions: { presentation: 'transparentModal', contentStyle: null },
  Container: SheetContainer,
};

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  tabletScrim: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  tabletSheet: { borderRadius: RADII.sheet },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.outline,
  },
}));
