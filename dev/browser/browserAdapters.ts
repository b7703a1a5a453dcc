import { browserFiles } from './browserFiles';
import { BrowserKeyListener } from './BrowserKeyListener';
import { deviceAdapters } from '../../services/adapters/deviceAdapters';
import type { Adapters } from '../../services/adapters/types';

/** The device adapters, with a stand-in for each capability that a browser lacks. */
export const browserAdapters: Adapters = {
  ...deviceAdapters,
  appearance: {
    applyTheme(theme, backgroundColor) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      document.body.style.backgroundColor = backgroundColor;
    },
  },
  files: browserFiles,
  haptics: { playTap: () => undefined },
  hardwareKeyboard: { KeyListener: BrowserKeyListener },
  screenReader: { announce: () => undefined },
};
