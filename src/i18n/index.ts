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

const translate = i18n.t as (key: string, options?: object) => string;
const textByKey = new Map<string, string>();

/** Translates `key`. Texts without options are cached, because every render looks up dozens. */
export const t = ((key: string, options?: object) => {
  if (options) return translate(key, options);
  if (!textByKey.has(key)) textByKey.set(key, translate(key));
  return textByKey.get(key);
}) as typeof i18n.t;
