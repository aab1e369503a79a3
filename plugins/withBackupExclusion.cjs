const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

/** The capture files of expo-audio, the chunks of src/services/recording, and drafts. */
const IOS_DIRECTORY_NAMES = ['ExpoAudio', 'Recordings', 'Drafts'];

const LAUNCH_ANCHOR = /didFinishLaunchingWithOptions[^{]*\{\n/;

// iOS has no declarative exclusion. The attribute of a directory also covers its future files.
const EXCLUSION_SWIFT = `    for name in ${JSON.stringify(IOS_DIRECTORY_NAMES)} {
      var directory = URL.documentsDirectory.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(values)
      } catch {
        NSLog("Cannot exclude directory %@ from backup: %@", name, error.localizedDescription)
      }
    }

`;

// The domain "file" holds the audio. The other two hold ciphertext whose key never leaves the phone.
const ANDROID_EXCLUSIONS = ['file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** Android 11 and earlier read the first file, and later versions the second. */
const ANDROID_RULE_FILES = {
  'backup_rules.xml': `<full-backup-content>${ANDROID_EXCLUSIONS}</full-backup-content>`,
  'data_extraction_rules.xml':
    `<data-extraction-rules><cloud-backup>${ANDROID_EXCLUSIONS}</cloud-backup>` +
    `<device-transfer>${ANDROID_EXCLUSIONS}</device-transfer></data-extraction-rules>`,
};

function excludeOnIos(config) {
  const { contents } = config.modResults;
  if (contents.includes(EXCLUSION_SWIFT)) return config;
  if (!LAUNCH_ANCHOR.test(contents)) {
    throw new Error('AppDelegate.swift must implement didFinishLaunchingWithOptions');
  }
  config.modResults.contents = contents.replace(LAUNCH_ANCHOR, (match) => match + EXCLUSION_SWIFT);
  return config;
}

function referenceAndroidRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

async function writeAndroidRules(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [name, rules] of Object.entries(ANDROID_RULE_FILES)) {
    await writeFile(
      path.join(directory, name),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    );
  }
  return config;
}

/** Keeps session audio out of backups. expo-secure-store needs `configureAndroidBackup: false`. */
module.exports = function withBackupExclusion(config) {
  config = withAppDelegate(config, excludeOnIos);
  config = withAndroidManifest(config, referenceAndroidRules);
  return withDangerousMod(config, ['android', writeAndroidRules]);
};
