import { AppState } from 'react-native';

import type { Lifecycle } from './types';

export const deviceLifecycle: Lifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
};
