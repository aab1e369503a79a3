const { withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB by default, which a year of transcripts exceeds. */
const DATABASE_SIZE_MB = 1024;
const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });
};
