import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings } from '../../config/readSettings.cjs';

const exampleSettings = parseEnv(readFileSync('.env.example', 'utf8'));

test('.env.example lists every setting', () => {
  expect(readSettings(exampleSettings)).toEqual({ ...exampleSettings });
});

test('each missing setting is named', () => {
  const env = { ...exampleSettings, FIREBASE_API_KEY: ' ', SUPPORT_EMAIL: undefined };

  expect(() => readSettings(env)).toThrow('settings: FIREBASE_API_KEY, SUPPORT_EMAIL.');
});

test('an unencrypted functions address is refused', () => {
  const env = { ...exampleSettings, FUNCTIONS_URL: 'http://example.com' };

  expect(() => readSettings(env)).toThrow('FUNCTIONS_URL must start with https://');
});
