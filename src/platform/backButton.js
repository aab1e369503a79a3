import { BackHandler } from 'react-native';

export const backButton = {
  /** Runs `handler` in place of Android's Back, until the returned function is called. */
  intercept(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
