import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './types';

export const deviceClipboard: Clipboard = {
  async write(text) {
    const isWritten = await setStringAsync(text);
    if (!isWritten) throw new Error('setStringAsync returned false');
  },
};
