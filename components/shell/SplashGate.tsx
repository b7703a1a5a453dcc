import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useAppSelector } from '../../services/store/hooks';
import { selectIsStorageLoading } from '../../services/store/persistence/storageSlice';

interface SplashGateProps {
  areFontsSettled: boolean;
  children: ReactNode;
}

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the settings have loaded, so the wrong theme never appears. */
export function SplashGate({ areFontsSettled, children }: SplashGateProps): ReactNode {
  const isReady = !useAppSelector(selectIsStorageLoading) && areFontsSettled;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady && children;
}
