const { cp } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

// It runs at every launch, because file operations can reset the flag.
const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documentDirectory = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the document directory from backup: %@", error.localizedDescription)
    }`;

/**
 * The document directory holds the database and the photos.
 * @type {ConfigPlugin}
 */
function withExcludedDocumentDirectory(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-cloud-backup',
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/**
 * From Android 12, `allowBackup="false"` alone still permits device-to-device transfer.
 * @type {ConfigPlugin}
 */
function withDataExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** @type {ConfigPlugin} */
function withDataExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await cp(
        require.resolve('./data-extraction-rules.xml'),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
      );
      return modConfig;
    },
  ]);
}

/**
 * Keeps scans out of iCloud backups, Google backups and Android device transfers.
 * @type {ConfigPlugin}
 */
module.exports = function withoutCloudBackup(config) {
  return withPlugins(config, [
    withExcludedDocumentDirectory,
    withDataExtractionRules,
    withDataExtractionRulesFile,
  ]);
};
