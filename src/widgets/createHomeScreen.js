import { Platform } from 'react-native';

/**
 * The home-screen widgets. `showWeek(week)` draws all three, and null removes the user's counts.
 * A widget drops the counts by itself at `week.endsAt`.
 *
 * The bundler drops the branch of the other platform, and that platform's library with it.
 */
export function createHomeScreen(adapters) {
  return Platform.OS === 'ios'
    ? require('./ios/createIosHomeScreen.js').createIosHomeScreen(adapters)
    : require('./android/createAndroidHomeScreen.js').createAndroidHomeScreen(adapters);
}
