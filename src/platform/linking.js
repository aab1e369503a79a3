import * as Linking from 'expo-linking';

export const linking = {
  /** Rejects when no app on the phone handles `url`, as for `tel:` on a tablet. */
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
