import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const VIEW_PACKAGES = 'expo-(router|linear-gradient|status-bar|font|splash-screen)';

const DEV_CODE = {
  regex: '(^|/)(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const PLATFORM_CODE = {
  regex: '/platform/',
  message: 'Only the entries import src/platform. Take the adapter from the services.',
};
const DEVICE_PACKAGES = {
  regex:
    `^(?!${VIEW_PACKAGES})(expo-|firebase|@react-native-async-storage|@react-native-community|` +
    '@kingstinct|react-native-(health-connect|android-widget))',
  message: 'Only src/platform and src/widgets import a device API or Firebase.',
};
const HAPTICS_PACKAGE = {
  regex: '^expo-haptics',
  message: 'Use services.haptics, which checks the haptics setting.',
};
const VIEW_CODE = {
  regex: '^(react$|react-native)|/(components|hooks)/|/app/',
  message: 'Services load in plain Node and must not import view code.',
};
const SERVER_CODE = {
  regex: '^(firebase-admin|firebase-functions|node:)|^afterword-functions/src/',
  message: 'This module also runs on the phone and must not import server code.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const APP_RESTRICTIONS = [DEV_CODE, PLATFORM_CODE, DEVICE_PACKAGES, SERVER_CODE];

export default defineConfig([
  globalIgnores(['dist', 'screenshots', '**/.expo', '**/ios', '**/android']),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The plugin cannot read package exports maps. knip reports unresolved imports instead.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(['index.js', 'functions/**'], [DEV_CODE]),
  restrictImports(
    ['functions/domain/**'],
    [DEV_CODE, SERVER_CODE, { ...SERVER_CODE, regex: '/src/' }],
  ),
  restrictImports(['app/**', 'src/**'], APP_RESTRICTIONS),
  restrictImports(['src/services/**'], [...APP_RESTRICTIONS, VIEW_CODE]),
  restrictImports(['src/platform/**', 'src/widgets/**'], [DEV_CODE, HAPTICS_PACKAGE]),
  restrictImports(['src/platform/hapticsEngine.js'], [DEV_CODE]),
  {
    files: ['index.js', 'app/**', 'src/**', 'functions/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    // These files hold functions that Playwright runs inside the preview.
    files: [
      'dev/screenshots/**',
      'dev/scripts/screenshots.js',
      'dev/benchmarks/**',
      'test/browser/**',
    ],
    languageOptions: { globals: { afterword: 'readonly' } },
  },
  {
    files: ['test/**'],
    ...jestPlugin.configs['flat/recommended'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
