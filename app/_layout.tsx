import type { ReactNode } from 'react';

import { AppNavigator } from '../components/shell/AppNavigator';
import { StatusEffects } from '../components/shell/StatusEffects';

export { ErrorScreen as ErrorBoundary } from '../components/shell/ErrorScreen';

// A deep link opens above the Calculator, so every screen has a parent route in the stack.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  return (
    <>
      <AppNavigator />
      <StatusEffects />
    </>
  );
}
