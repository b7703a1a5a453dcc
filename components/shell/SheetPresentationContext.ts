import type { NativeStackNavigationOptions } from 'expo-router';
import { type ComponentType, createContext, Fragment, type ReactNode } from 'react';

import { RADII } from '../../constants/spacing';

export interface SheetPresentation {
  screenOptions: NativeStackNavigationOptions;
  /** Wraps the content of each sheet. */
  Container: ComponentType<{ children: ReactNode }>;
}

/** The platform's own sheet, unless the entry point provides another presentation. */
export const SheetPresentationContext = createContext<SheetPresentation>({
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: RADII.sheet,
    sheetGrabberVisible: true,
  },
  Container: Fragment,
});
