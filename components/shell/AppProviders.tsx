import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { AdaptersContext } from './AdaptersContext';
import { AppTheme } from './AppTheme';
import { SplashGate } from './SplashGate';
import { FONT_FAMILIES } from '../../constants/typography';
import type { Adapters } from '../../services/adapters/types';
import type { AppStore } from '../../services/store/createAppStore';
import { launchApp, resumeApp } from '../../services/store/lifecycleThunks';
import { AnnounceContext } from '../ui/useAnnouncement';

interface AppProvidersProps {
  adapters: Adapters;
  /** Created outside React, so the calculation survives when Android recreates the activity. */
  store: AppStore;
  children: ReactNode;
}

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  ...Ionicons.font,
};

export function AppProviders({ adapters, store, children }: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    void store.dispatch(launchApp());
    return adapters.lifecycle.addForegroundListener(() => void store.dispatch(resumeApp()));
  }, [adapters, store]);

  return (
    <Provider store={store}>
      <AdaptersContext value={adapters}>
        <AnnounceContext value={adapters.screenReader.announce}>
          <SplashGate areFontsSettled={areFontsLoaded || fontError !== null}>
            <AppTheme>
              <GestureHandlerRootView>{children}</GestureHandlerRootView>
            </AppTheme>
          </SplashGate>
        </AnnounceContext>
      </AdaptersContext>
    </Provider>
  );
}
