import { requireOptionalNativeModule } from 'expo';
import type * as ExpoKeyEvent from 'expo-key-event';
import { Platform } from 'react-native';

import type { HardwareKeyboard, KeyListenerProps } from './types';
import type { HardwareKeyEvent } from '../domain/keyCommand';

// expo-key-event has no name for the numpad Enter key and reports its platform key code.
const NUMPAD_ENTER_KEY_CODE = Platform.select({ ios: '88', android: '160' });

function convertKeyEvent(event: ExpoKeyEvent.KeyEvent): HardwareKeyEvent {
  return {
    code: event.key === NUMPAD_ENTER_KEY_CODE ? 'Enter' : event.key,
    character: event.character ?? '',
    hasShift: Boolean(event.shiftKey),
    hasShortcutModifier: Boolean(event.metaKey || event.ctrlKey),
  };
}

/** Android moves view focus on these keys, and the library's listener view never regains it. */
function movesViewFocus({ key }: ExpoKeyEvent.KeyEvent): boolean {
  return Platform.OS === 'android' && (key === 'Tab' || key.startsWith('Arrow'));
}

export function createDeviceHardwareKeyboard(): HardwareKeyboard {
  // Expo Go lacks the native module, and importing the library there throws.
  if (!requireOptionalNativeModule('ExpoKeyEvent')) return { KeyListener: () => null };
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { useKeyEventListener } = require('expo-key-event') as typeof ExpoKeyEvent;

  function KeyListener({ onKeyPress }: KeyListenerProps): null {
    const { startListening, stopListening } = useKeyEventListener(
      (event) => {
        onKeyPress(convertKeyEvent(event));
        if (movesViewFocus(event)) {
          stopListening();
          startListening();
        }
      },
      { captureModifiers: true, preventReload: true },
    );
    return null;
  }

  return { KeyListener };
}
