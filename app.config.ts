import type { ExpoConfig } from 'expo/config';

// Expo evaluates this file in Node without resolving other TypeScript files, so these repeat
// values from constants/colors.ts. A test compares them.
const LIGHT_BACKGROUND = '#F5F3EE';
const DARK_BACKGROUND = '#0D1413';
const ICON_BACKGROUND = '#0B4740';

// A development build needs INTERNET to reach Metro. Every other build is the release variant.
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.agemark.dev' : 'app.agemark';

const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];
const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];
const blockedPermissions = isDevelopment
  ? UNUSED_PERMISSIONS
  : [...UNUSED_PERMISSIONS, ...NETWORK_PERMISSIONS];

// Apple's required-reason APIs that React Native, Expo modules and AsyncStorage call.
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Agemark',
  description: 'Test age calculator',
  slug: 'agemark',
  scheme: 'agemark',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // A right-to-left layout would reverse the date segments and the keypad.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    './plugins/withDataExtractionRules',
  ],
};

export default config;
