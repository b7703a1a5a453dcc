import { DarkTheme, DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetPresentationContext } from './SheetPresentationContext';
import { COLORS, type Colors } from '../../constants/colors';
import { FITTED_FONT_SIZES, FONT_FAMILIES } from '../../constants/typography';
import { ColorSchemeContext, useColors } from '../ui/theme';

const SHEET_ROUTE_NAMES = [
  'calculation-steps',
  'default-format',
  'format-picker',
  'import',
  'rules',
  'save-case',
];

function createNavigationTheme(baseTheme: Theme, { accent, background, text }: Colors): Theme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: background, text },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, COLORS.light),
  dark: createNavigationTheme(DarkTheme, COLORS.dark),
};

export function AppNavigator(): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const sheetOptions = {
    // On iOS 26 a sheet is otherwise transparent, which would void the tested contrast.
    contentStyle: { backgroundColor: colors.background },
    ...use(SheetPresentationContext).screenOptions,
    headerShown: false,
  };
  return (
    <ThemeProvider value={NAVIGATION_THEMES[use(ColorSchemeContext)]}>
      <Stack
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'default',
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerTintColor: colors.text,
          headerTitleStyle: {
            fontFamily: FONT_FAMILIES.semiBold,
            fontSize: FITTED_FONT_SIZES.headerTitle,
          },
        }}
      >
        <Stack.Screen name="index" options={{ title: 'Calculator', headerShown: false }} />
        <Stack.Screen name="cases" options={{ title: 'Cases' }} />
        <Stack.Screen name="copy-history" options={{ title: 'Tape' }} />
        <Stack.Screen name="settings" options={{ title: 'Settings' }} />
        <Stack.Screen name="templates" options={{ title: 'Templates' }} />
        <Stack.Screen name="data" options={{ title: 'Data' }} />
        <Stack.Screen name="+not-found" options={{ title: 'Agemark' }} />
        {SHEET_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} options={sheetOptions} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
