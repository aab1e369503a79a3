/** Tests in these directories load React Native and run once per phone platform. */
export const NATIVE_TEST_DIRECTORIES = [
  'acceptance',
  'components',
  'platform',
  'screens',
  'widgets',
].map((name) => `<rootDir>/test/${name}/`);

/** These packages need Expo's Babel preset, for Flow, platform constants or native components. */
const BABEL_PACKAGES = ['@?react-native', '@?expo', '@gorhom', '@kingstinct', '@react-navigation'];

/** These need only their syntax converted, which Sucrase does many times faster. */
const SUCRASE_PACKAGES = [
  '@?firebase',
  '@formatjs',
  '@noble',
  '@shopify/flash-list',
  'd3-hierarchy',
  'p-limit',
  'p-timeout',
  'react-native-reanimated',
  'react-native-worklets',
  'standard-navigation',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: NATIVE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
    // Looking a global up through Jest's sandbox is slow, and React does it constantly.
    sandboxInjectedGlobals: [
      'Array',
      'Boolean',
      'Error',
      'Map',
      'Math',
      'Object',
      'Reflect',
      'Set',
      'Symbol',
    ],
    setupFiles: ['<rootDir>/test/support/setUpNativeModules.js'],
    transform: {
      [`/node_modules/(${SUCRASE_PACKAGES.join('|')}).*\\.m?[jt]sx?$`]: [
        '@sucrase/jest-plugin',
        { jsxRuntime: 'automatic', production: true },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SUCRASE_PACKAGES].join('|')})`,
    ],
  };
}

// jest-expo replaces the global fetch with a mock unless this variable is set.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  workerIdleMemoryLimit: '1200MB',
  testTimeout: 180_000,
};
