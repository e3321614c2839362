import { findSupportedLanguage } from '../domain/language';
import { setLanguage } from '../i18n';
import type { ServiceContext } from './serviceContext';

/**
 * Keeps the language at the user's choice, or else at the phone's. Call it once the settings are
 * loaded, and before any service posts a text.
 */
export function followLanguage(context: ServiceContext): void {
  const { adapters, stores, subscribeToSelector, addCleanup } = context;
  let phoneLanguageCodes: string[] = [];

  function applyLanguage(): void {
    setLanguage(stores.settings.getState().language ?? findSupportedLanguage(phoneLanguageCodes));
  }

  addCleanup(
    adapters.locale.watchLanguages((languageCodes) => {
      phoneLanguageCodes = languageCodes;
      applyLanguage();
    }),
  );
  subscribeToSelector(stores.settings, (settings) => settings.language, applyLanguage);
}
