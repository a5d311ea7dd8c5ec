const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android backs up nothing of an app that holds over 25 MB. The rules, in
 * modules/phone-system, keep only the databases: settings, routes and follows.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    Object.assign(application.$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
