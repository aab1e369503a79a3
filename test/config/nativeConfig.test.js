import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { execa } from 'execa';

const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;

let ios;
let android;

beforeAll(async () => {
  const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
    env: { ...parseEnv(readFileSync('.env.example', 'utf8')), EXPO_NO_DOTENV: '1' },
    preferLocal: true,
  });
  ({ ios, android } = JSON.parse(stdout)._internal.modResults);
});

/** Gradle merges these into the app's manifest. Maven dependencies are not visible here. */
function listLibraryPermissions() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map((match) => match[1]);
}

function listMergedPermissions() {
  const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const names = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

test('Android declares only the expected permissions', () => {
  expect(listMergedPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.RECORD_AUDIO',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.health.READ_SLEEP',
  ]);
});

test('Android excludes the app from backups and device transfers', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('iOS has only the expected purpose strings', () => {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(purposes)).toEqual({
    NSFaceIDUsageDescription: expect.stringMatching(/^Afterword .* journal locked/),
    NSHealthShareUsageDescription: expect.stringMatching(/^Afterword .* sleep beside your mood/),
    NSHealthUpdateUsageDescription: expect.stringMatching(/^Afterword .* never adds/),
    // A build phase of expo-dev-launcher removes this one from a release.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Afterword .* record a session/),
    NSMotionUsageDescription: expect.stringMatching(/^Afterword .* tilt the phone/),
    NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Afterword .* spoken reflection/),
  });
});

test('iOS runs in the background only for audio', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('iOS has only the expected entitlements', () => {
  expect(Object.keys(ios.entitlements).sort()).toEqual([
    'com.apple.developer.applesignin',
    'com.apple.developer.healthkit',
    'com.apple.security.application-groups',
  ]);
});

test("a release handles the app's URL schemes and not the development client's", () => {
  const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

  expect(new Set(schemes)).toEqual(new Set(['afterword', 'com.example.afterword']));
});
