import { createInstance } from 'i18next';
import * as en from './en/index.js';

/** Components translate through `useTranslation`. Services call `i18n.t`. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});
