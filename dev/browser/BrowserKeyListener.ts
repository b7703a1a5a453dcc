import { useEffect } from 'react';

import type { KeyListenerProps } from '../../services/adapters/types';
import { getKeyCommand, type HardwareKeyEvent } from '../../services/domain/keyCommand';

export function BrowserKeyListener({ onKeyPress }: KeyListenerProps): null {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const keyEvent: HardwareKeyEvent = {
        code: event.code === 'NumpadEnter' ? 'Enter' : event.code,
        character: event.key,
        hasShift: event.shiftKey,
        hasShortcutModifier: event.metaKey || event.ctrlKey,
      };
      if (!getKeyCommand(keyEvent)) return;
      // Otherwise Tab would also move DOM focus, and Enter would also press the focused button.
      event.preventDefault();
      event.stopPropagation();
      // The native listener also takes focus away from the last tapped control.
      if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
      onKeyPress(keyEvent);
    }
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onKeyPress]);
  return null;
}
