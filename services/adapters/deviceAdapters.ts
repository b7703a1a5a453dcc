import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { deviceAppearance } from './deviceAppearance';
import { deviceClipboard } from './deviceClipboard';
import { deviceClock } from './deviceClock';
import { deviceFiles } from './deviceFiles';
import { deviceHaptics } from './deviceHaptics';
import { createDeviceHardwareKeyboard } from './deviceHardwareKeyboard';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceLocale } from './deviceLocale';
import type { Adapters } from './types';

export const deviceAdapters: Adapters = {
  appearance: deviceAppearance,
  clipboard: deviceClipboard,
  clock: deviceClock,
  files: deviceFiles,
  haptics: deviceHaptics,
  hardwareKeyboard: createDeviceHardwareKeyboard(),
  idGenerator: { createId: randomUUID },
  lifecycle: deviceLifecycle,
  locale: deviceLocale,
  screenReader: {
    // Without `queue`, the announcement and VoiceOver's key echo interrupt each other.
    announce: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  },
  storage: AsyncStorage,
};
