const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-widgets always declares Live Activities, which the app does not use.
 * Mods run in reverse order, so list this plugin before that one.
 */
module.exports = function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
};
