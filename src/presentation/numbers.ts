import type { Language } from '../domain/language';
import { getLanguage } from '../i18n';

const SEPARATORS: Record<Language, { decimal: string; thousands: string }> = {
  en: { decimal: '.', thousands: ',' },
  de: { decimal: ',', thousands: '.' },
  fr: { decimal: ',', thousands: '\u00A0' },
  es: { decimal: ',', thousands: '.' },
  it: { decimal: ',', thousands: '.' },
};

/** Parsing the result of `toFixed` also turns "-0.0" into a zero that prints without a sign. */
const roundToDecimals = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** With exactly `decimals` digits after the language's decimal separator: `7.50`. */
export const formatNumber = (value: number, decimals: number, language = getLanguage()): string =>
  roundToDecimals(value, decimals).toFixed(decimals).replace('.', SEPARATORS[language].decimal);

/** Without trailing zeros, as a user would type it: `7.5`, `1200`. */
export const formatShortNumber = (value: number, maxDecimals = 3): string =>
  String(roundToDecimals(value, maxDecimals)).replace('.', SEPARATORS[getLanguage()].decimal);

/** A whole number with thousands separators: `12,500`. */
export const formatCount = (count: number): string =>
  formatNumber(count, 0).replace(/\B(?=(\d{3})+$)/g, SEPARATORS[getLanguage()].thousands);
