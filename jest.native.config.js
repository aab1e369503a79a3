/** Tests in these directories load React Native and run once per phone platform. */
export const NATIVE_TEST_DIRECTORIES = [
  'acceptance',
  'components',
  'platform',
  'screens',
  'widgets',
].map((name) => `<rootDir>/test/${name}/`);

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@formatjs',
  '@gorhom',
  '@kingstinct',
  '@noble',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-hierarchy',
  'p-limit',
  'p-timeout',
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
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

// jest-expo replaces the global fetch with a mock unless this variable is set.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  testTimeout: 180_000,
};
