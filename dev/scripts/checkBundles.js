import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../stack/startProcess.js';

// Exports the production app for both platforms, and checks what each bundle holds.
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|functions\/src)\//;
const REQUIRED_SOURCE_PATTERN = /^\/?src\/platform\/createDeviceAdapters\.js$/;
const outputDirectory = join(ROOT_DIRECTORY, 'dist');

/** The Hermes compiler on npm has no build for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson(relativePath) {
  return JSON.parse(readFileSync(join(outputDirectory, relativePath), 'utf8'));
}

function findProblems(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = statSync(join(outputDirectory, bundle)).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  if (!sources.some((source) => REQUIRED_SOURCE_PATTERN.test(source))) {
    problems.push(`${platform} bundle lacks the device adapters`);
  }
  if (canCompileBytecode && byteCount > MAX_BUNDLE_BYTES) {
    problems.push(`${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, is ${byteCount}`);
  }
  return problems;
}

await execa(
  'expo',
  [
    ...['export', '--source-maps', '--output-dir', outputDirectory],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: {
      ...parseEnv(readFileSync(join(ROOT_DIRECTORY, '.env.example'), 'utf8')),
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    preferLocal: true,
  },
);

const problems = PLATFORMS.flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
if (problems.length > 0) process.exitCode = 1;
