const SETTING_NAMES = [
  'APP_IDENTIFIER',
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FUNCTIONS_URL',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_ANDROID_CLIENT_ID',
  'SUPPORT_EMAIL',
];

/** Returns the production settings of `env`, or throws with the name of each missing one. */
function readSettings(env) {
  const missingNames = SETTING_NAMES.filter((name) => !env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing production settings: ${missingNames.join(', ')}. See .env.example.`);
  }
  const settings = Object.fromEntries(SETTING_NAMES.map((name) => [name, env[name].trim()]));
  if (!settings.FUNCTIONS_URL.startsWith('https://')) {
    throw new Error(`FUNCTIONS_URL must start with https://, received ${settings.FUNCTIONS_URL}`);
  }
  return settings;
}

module.exports = { readSettings };
