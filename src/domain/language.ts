export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

const isLanguage = (code: string): code is Language => LANGUAGES.some((each) => each === code);

/** The first of `languageCodes` that the app has, or else English. */
export const findSupportedLanguage = (languageCodes: string[]): Language =>
  languageCodes.find(isLanguage) ?? 'en';
