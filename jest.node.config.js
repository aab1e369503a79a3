import { NATIVE_TEST_DIRECTORIES } from './jest.native.config.js';

/** Rules, services and functions run as native ES modules, with no transform. */
export default {
  displayName: 'node',
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: NATIVE_TEST_DIRECTORIES,
  maxWorkers: 2,
  testTimeout: 180_000,
  transform: {},
};
