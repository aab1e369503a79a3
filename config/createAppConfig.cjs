const { join } = require('node:path');
const { ANDROID_PERMISSIONS, BLOCKED_PERMISSIONS } = require('./androidPermissions.cjs');
const { createWidgetPlugins } = require('./createWidgetPlugins.cjs');
const { PRIVACY_MANIFEST } = require('./privacyManifest.cjs');
const { PURPOSES } = require('./purposes.cjs');

const LIGHT_BACKGROUND = '#E1F1FF';
const DARK_BACKGROUND = '#0B1722';

/** Both project roots share this file, so paths into the repository are absolute. */
function resolvePath(relativePath) {
  return join(__dirname, '..', relativePath);
}

function createPlugins({ identifier, isDevelopmentBuild }) {
  return [
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-router', { sitemap: false }],
    'expo-font',
    // The app is in English only, so a phone in a right-to-left language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    'expo-apple-authentication',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      {
        microphonePermission: PURPOSES.microphone,
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-speech-recognition', { speechRecognitionPermission: PURPOSES.speechRecognition }],
    resolvePath('plugins/withoutPushEntitlement.cjs'),
    ['expo-notifications', { icon: resolvePath('assets/notification-icon.png'), color: '#0468B0' }],
    ...createWidgetPlugins({ identifier, resolvePath }),
    resolvePath('plugins/withBackupExclusion.cjs'),
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: PURPOSES.faceId }],
    ['expo-local-authentication', { faceIDPermission: PURPOSES.faceId }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: PURPOSES.healthRead,
        NSHealthUpdateUsageDescription: PURPOSES.healthWrite,
        background: false,
      },
    ],
    'react-native-health-connect',
    resolvePath('plugins/withHealthPolicyLink.cjs'),
    ['expo-sensors', { motionPermission: PURPOSES.motion }],
    // Health Connect needs API level 26. An app built with the iOS 27 SDK needs scenes to launch.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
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

/** The Expo configuration of the production app and of the development build. */
function createAppConfig({ name, identifier, isDevelopmentBuild = false, extra }) {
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
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: identifier,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        backgroundImage: resolvePath('assets/adaptive-icon-background.png'),
        monochromeImage: resolvePath('assets/monochrome-icon.png'),
      },
    },
    plugins: createPlugins({ identifier, isDevelopmentBuild }),
    extra,
  };
}

/** It has its own identifier, so it installs beside the production app, and needs no settings. */
function createDevelopmentConfig() {
  return createAppConfig({
    name: 'Afterword Dev',
    identifier: 'app.afterword.dev',
    isDevelopmentBuild: true,
  });
}

module.exports = { createAppConfig, createDevelopmentConfig };
