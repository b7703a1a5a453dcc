import { execFileSync } from 'node:child_process';

import { XML } from 'expo/config-plugins';

import { COLORS } from '../../constants/colors';

function introspectConfig(appVariant = '') {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, ios };
}

function getPermissionNames(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

describe('the default config', () => {
  const { config, manifest, ios } = introspectConfig();
  const [application] = manifest.application;

  it('requests no Android permission', () => {
    expect(getPermissionNames(manifest, { isRemoved: false })).toEqual([]);
  });

  it('removes the permissions that libraries declare', () => {
    expect(getPermissionNames(manifest, { isRemoved: true })).toEqual(
      expect.arrayContaining([
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
      ]),
    );
  });

  it('disables Android backup and refers to the extraction rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    async (sectionName) => {
      const rules = await XML.readXMLAsync({ path: 'plugins/data_extraction_rules.xml' });
      const excludedDomains = rules['data-extraction-rules'][sectionName][0].exclude.map(
        ({ $ }) => $.domain,
      );
      expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    },
  );

  it('keeps iOS storage out of backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('disables over-the-air updates on both platforms', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('declares no collected data and no tracking', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('enables iOS scene support', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  it('supports tablets and split view', () => {
    expect([config.ios.supportsTablet, ios.infoPlist.UIRequiresFullScreen]).toEqual([true, false]);
  });

  it("uses the themes' backgrounds for the splash screen", () => {
    expect(config.plugins.find(([name]) => name === 'expo-splash-screen')[1]).toMatchObject({
      backgroundColor: COLORS.light.background,
      dark: { backgroundColor: COLORS.dark.background },
    });
  });
});

it('requests only INTERNET in a development build', () => {
  expect(
    getPermissionNames(introspectConfig('development').manifest, { isRemoved: false }),
  ).toEqual(['INTERNET']);
});
