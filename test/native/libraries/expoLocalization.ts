export const localeSettings = { languageTags: ['en-US'] };

export const getLocales = () =>
  localeSettings.languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.split('-')[0],
  }));
