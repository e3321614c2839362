import { createInstance } from 'i18next';

import type { Language } from '../domain/language';
import { CATALOGUE_LOADERS } from './catalogues';
import { en } from './en';
import { addPluralForms } from './pluralForms';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const NAMESPACE = 'translation';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { [NAMESPACE]: en } },
  initAsync: false,
  // Text goes to native views and notifications, never into markup.
  interpolation: { escapeValue: false },
});

export const getLanguage = () => i18n.language as Language;

/** Takes effect before it returns. The settings service calls it. */
export function setLanguage(language: Language): void {
  if (language === getLanguage()) return;
  if (!i18n.hasResourceBundle(language, NAMESPACE)) {
    const catalogue = addPluralForms(CATALOGUE_LOADERS[language](), language);
    i18n.addResourceBundle(language, NAMESPACE, catalogue);
  }
  void i18n.changeLanguage(language);
}

/** For texts outside React, such as a posted notification. Returns a function that unsubscribes. */
export function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Translates into the current language outside React. Views use `useTranslation`. */
export const { t } = i18n;
