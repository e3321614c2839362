import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';

import { getLanguage, t, type Language } from '../i18n';

/** Milliseconds since 1970, or an ISO string. */
type Timestamp = number | string;

const DATE_LOCALES: Record<Language, Locale> = { en: enUS };

const formatLocalTime = (time: Timestamp, pattern: string) =>
  format(time, pattern, { locale: DATE_LOCALES[getLanguage()] });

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
