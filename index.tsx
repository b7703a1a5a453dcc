import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './components/shell/AppProviders';
import { deviceAdapters } from './services/adapters/deviceAdapters';
import { createAppStore } from './services/store/createAppStore';

const store = createAppStore(deviceAdapters);
const routeContext = require.context('./app');

function App(): ReactNode {
  return (
    <AppProviders adapters={deviceAdapters} store={store}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

registerRootComponent(App);
