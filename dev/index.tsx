import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { browserAdapters } from './browser/browserAdapters';
import { browserSheetPresentation } from './browser/browserSheetPresentation';
import { emulateFontScale } from './browser/emulateFontScale';
import { AppProviders } from '../components/shell/AppProviders';
import { SheetPresentationContext } from '../components/shell/SheetPresentationContext';
import { deviceAdapters } from '../services/adapters/deviceAdapters';

const routeContext = require.context('../app');

function PhoneApp(): ReactNode {
  return (
    <AppProviders adapters={deviceAdapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

function BrowserApp(): ReactNode {
  return (
    <AppProviders adapters={browserAdapters}>
      <SheetPresentationContext value={browserSheetPresentation}>
        <ExpoRoot context={routeContext} />
      </SheetPresentationContext>
    </AppProviders>
  );
}

if (Platform.OS === 'web') {
  const fontScale = new URLSearchParams(window.location.search).get('fontScale');
  if (fontScale) emulateFontScale(Number(fontScale));
  registerRootComponent(BrowserApp);
} else {
  registerRootComponent(PhoneApp);
}
