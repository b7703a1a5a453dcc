const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

/**
 * From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer.
 * The rules file excludes all app data from both.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDataExtractionRules(config) {
  const configWithAttribute = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithAttribute, [
    'android',
    async (modConfig) => {
      const fileName = `${RESOURCE_NAME}.xml`;
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await fs.cp(path.join(__dirname, fileName), path.join(outputDirectory, fileName));
      return modConfig;
    },
  ]);
};
