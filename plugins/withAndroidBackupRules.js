// Lets Android's phone-to-phone transfer carry the app's data, and keeps it out of cloud backup.
const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_DIRECTORY = path.join(__dirname, 'androidBackupRules');

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  application.$['android:fullBackupContent'] = '@xml/full_backup_content';
  return config;
}

async function copyRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  await cp(RULES_DIRECTORY, outputDirectory, { recursive: true });
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, setManifestAttributes);
  return withDangerousMod(configWithManifest, ['android', copyRuleFiles]);
};
