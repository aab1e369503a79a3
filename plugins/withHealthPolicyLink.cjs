const { withMainActivity } = require('expo/config-plugins');

const CLASS_ANCHOR = /class MainActivity[^{]*\{\n/;
const CREATE_ANCHOR = /override fun onCreate\([^{]*\{\n/;

/** Health Connect sends the first action up to Android 13, and the second from Android 14. */
const REDIRECT_KOTLIN = `  private fun redirectHealthPolicyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("afterword://legal/privacy")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthPolicyIntent(intent)
    super.onNewIntent(intent)
  }

`;

function redirectIntents(config) {
  const { contents } = config.modResults;
  if (contents.includes(REDIRECT_KOTLIN)) return config;
  if (!CREATE_ANCHOR.test(contents) || contents.includes('fun onNewIntent')) {
    throw new Error('MainActivity.kt must override onCreate and must not override onNewIntent');
  }
  config.modResults.contents = contents
    .replace(CLASS_ANCHOR, (match) => match + REDIRECT_KOTLIN)
    .replace(CREATE_ANCHOR, (match) => `${match}    redirectHealthPolicyIntent(intent)\n`);
  return config;
}

/**
 * Google Play requires that the privacy link of Health Connect's prompt shows the privacy policy.
 * Its intent has no URL, so without this plugin it would open Home.
 */
module.exports = function withHealthPolicyLink(config) {
  return withMainActivity(config, redirectIntents);
};
