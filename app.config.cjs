const { createAppConfig, createDevelopmentConfig } = require('./config/createAppConfig.cjs');
const { readSettings } = require('./config/readSettings.cjs');

function createProductionConfig(settings) {
  return createAppConfig({
    name: 'Afterword',
    identifier: settings.APP_IDENTIFIER,
    extra: {
      firebaseOptions: {
        apiKey: settings.FIREBASE_API_KEY,
        projectId: settings.FIREBASE_PROJECT_ID,
      },
      functionsUrl: settings.FUNCTIONS_URL,
      googleClientIds: {
        ios: settings.GOOGLE_IOS_CLIENT_ID,
        android: settings.GOOGLE_ANDROID_CLIENT_ID,
      },
      supportEmail: settings.SUPPORT_EMAIL,
    },
  });
}

// Every native build starts here, since autolinking reads this directory's package.json and
// modules/. A development build embeds no JavaScript: it loads the dev entry from `npm run dev`.
const config =
  process.env.APP_VARIANT === 'development'
    ? createDevelopmentConfig()
    : createProductionConfig(readSettings(process.env));

module.exports = {
  ...config,
  extra: { ...config.extra, eas: { projectId: process.env.EAS_PROJECT_ID } },
};
