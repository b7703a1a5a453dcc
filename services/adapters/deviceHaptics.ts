import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './types';

export const deviceHaptics: Haptics = {
  playTap() {
    // On Android, `impactAsync` needs the VIBRATE permission and ignores the touch feedback setting.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
        : impactAsync(ImpactFeedbackStyle.Light);
    // A device without a haptic engine must still accept the key.
    feedback.catch(() => undefined);
  },
};
