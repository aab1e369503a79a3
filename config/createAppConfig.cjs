const { join } = require('node:path');
const { createWidgetPlugins } = require('./createWidgetPlugins.cjs');

const LIGHT_BACKGROUND = '#E1F1FF';
const DARK_BACKGROUND = '#0B1722';

const FACE_ID_PURPOSE = 'Afterword uses Face ID to keep your journal locked to everyone but you.';

/** Android permissions that libraries declare and the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Both project roots share this file, so paths into the repository are absolute. */
function resolvePath(relativePath) {
  return join(__dirname, '..', relativePath);
}

function createPlugins(identifier) {
  return [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-apple-authentication',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      {
        microphonePermission:
          'Afterword uses the microphone when you record a session or speak a reflection.',
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-speech-recognition',
      {
        speechRecognitionPermission:
          'Afterword turns a spoken reflection into text. It asks before using online dictation.',
      },
    ],
    resolvePath('plugins/withoutPushEntitlement.cjs'),
    ['expo-notifications', { icon: resolvePath('assets/notification-icon.png'), color: '#0468B0' }],
    ...createWidgetPlugins({ identifier, resolvePath }),
    resolvePath('plugins/withBackupExclusion.cjs'),
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_PURPOSE }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Afterword shows your sleep beside your mood. It stays on this phone and is never changed.',
        NSHealthUpdateUsageDescription: false,
        background: false,
      },
    ],
    'react-native-health-connect',
    // The accelerometer needs no motion permission; only the unused pedometer does.
    ['expo-sensors', { motionPermission: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-icon.png'),
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    resolvePath('plugins/withAsyncStorageSize.cjs'),
  ];
}

/** The Expo configuration of the production app and of the dev entry. */
function createAppConfig({ name, identifier, extra }) {
  return {
    name,
    slug: 'afterword',
    // Google's sign-in redirects to the scheme that equals the app's identifier.
    scheme: ['afterword', identifier],
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    ios: {
      bundleIdentifier: identifier,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: identifier,
      allowBackup: false,
      permissions: [
        'android.permission.health.READ_SLEEP',
        // Without it, expo-sensors reads the accelerometer at 5 Hz from Android 12 on.
        'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      ],
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        backgroundImage: resolvePath('assets/adaptive-icon-background.png'),
        monochromeImage: resolvePath('assets/monochrome-icon.png'),
      },
    },
    plugins: createPlugins(identifier),
    extra,
  };
}

module.exports = { createAppConfig };
