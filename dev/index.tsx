import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { browserAdapters } from './browser/browserAdapters';
import { browserSheetPresentation } from './browser/browserSheetPresentation';
import { emulateFontScale } from './browser/emulateFontScale';
import { suppressClickAfterDrag } from './browser/suppressClickAfterDrag';
import { AppProviders } from '../components/shell/AppProviders';
import { SheetPresentationContext } from '../components/shell/SheetPresentationContext';
import { deviceAdapters } from '../services/adapters/deviceAdapters';
import { createAppStore } from '../services/store/createAppStore';

const isBrowser = Platform.OS === 'web';
const adapters = isBrowser ? browserAdapters : deviceAdapters;
const store = createAppStore(adapters);
const routeContext = require.context('../app');

function DevApp(): ReactNode {
  const routes = <ExpoRoot context={routeContext} />;
  return (
    <AppProviders adapters={adapters} store={store}>
      {isBrowser ? (
        <SheetPresentationContext value={browserSheetPresentation}>
          {routes}
        </SheetPresentationContext>
      ) : (
        routes
      )}
    </AppProviders>
  );
}

if (isBrowser) {
  suppressClickAfterDrag();
  const fontScale = new URLSearchParams(window.location.search).get('fontScale');
  if (fontScale) emulateFontScale(Number(fontScale));
}

registerRootComponent(DevApp);
