import { Appearance } from 'react-native';

export const colorScheme = {
  /** Applies `system`, `light` or `dark` to what the phone draws: keyboard, pickers and menus. */
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
