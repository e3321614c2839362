import type { Language } from '../domain/language';

interface Section {
  [key: string]: string | Section;
}

/**
 * Copies `section` with the forms that follow from `_one` and `_other`, so that plurals are the same
 * with and without `Intl.PluralRules`. Hermes lacks it, and i18next then knows only zero, one and
 * other. French counts zero as singular, and `_many` is CLDR's form for exact millions.
 */
export function addPluralForms(section: Section, language: Language): Section {
  const result: Section = {};
  for (const [key, value] of Object.entries(section)) {
    result[key] = typeof value === 'string' ? value : addPluralForms(value, language);
    if (key.endsWith('_other')) result[key.replace(/other$/, 'many')] ??= value;
    if (key.endsWith('_one') && language === 'fr') result[key.replace(/one$/, 'zero')] ??= value;
  }
  return result;
}
