import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text goes to native views and notifications, never into markup.
  interpolation: { escapeValue: false },
});

/** Looks up the app's words, for screens and services alike. */
export const { t } = i18n;
