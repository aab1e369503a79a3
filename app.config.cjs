const { createAppConfig } = require('./config/createAppConfig.cjs');
const { readSettings } = require('./config/readSettings.cjs');

const settings = readSettings(process.env);

module.exports = createAppConfig({
  name: 'Afterword',
  identifier: settings.APP_IDENTIFIER,
  extra: {
    firebaseOptions: { apiKey: settings.FIREBASE_API_KEY, projectId: settings.FIREBASE_PROJECT_ID },
    functionsUrl: settings.FUNCTIONS_URL,
    googleClientIds: {
      ios: settings.GOOGLE_IOS_CLIENT_ID,
      android: settings.GOOGLE_ANDROID_CLIENT_ID,
    },
    supportEmail: settings.SUPPORT_EMAIL,
  },
});
