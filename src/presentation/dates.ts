import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';

import type { Language } from '../domain/language';
import { getLanguage, t } from '../i18n';

/** Milliseconds since 1970, or an ISO string. */
type Timestamp = number | string;

/** Functions, so that Metro's inline requires evaluate a locale only when it is used. */
const LOCALE_LOADERS: Record<Language, () => Locale> = {
  en: () => enUS,
  de: () => de,
  fr: () => fr,
  es: () => es,
  it: () => it,
};

const formatLocalTime = (time: Timestamp, pattern: string) =>
  format(time, pattern, { locale: LOCALE_LOADERS[getLanguage()]() });

/** `Sat 20 Jun 2026` */
export const formatDate = (time: Timestamp) => formatLocalTime(time, t('formats.date.date'));

/** `Sat 20 Jun` */
export const formatWeekdayDate = (time: Timestamp) =>
  formatLocalTime(time, t('formats.date.weekdayDate'));

/** `20 Jun` */
export const formatDayMonth = (time: Timestamp) =>
  formatLocalTime(time, t('formats.date.dayMonth'));

/** `June` */
export const formatMonth = (time: Timestamp) => formatLocalTime(time, t('formats.date.month'));

/** `20 Jun 2026, 18:05` */
export const formatDateTime = (time: Timestamp) =>
  formatLocalTime(time, t('formats.date.dateTime'));

/** `Sat 18:05` */
export const formatDayTime = (time: Timestamp) => formatLocalTime(time, t('formats.date.dayTime'));

/** `Sat` */
export const formatWeekday = (time: Timestamp) => formatLocalTime(time, t('formats.date.weekday'));
