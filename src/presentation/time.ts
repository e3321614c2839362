import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { getLanguage, t } from '../i18n';

const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Local time: `18:05:09`. */
export const formatClock = (timeMs: number): string => lightFormat(timeMs, 'HH:mm:ss');

/** Local time: `18:05`. */
export const formatClockMinutes = (timeMs: number): string => lightFormat(timeMs, 'HH:mm');

export const formatUtcClock = (timeMs: number): string =>
  new Date(timeMs).toISOString().slice(11, 19);

/** A running timer: `04:09`, then `1:04:09`. */
export function formatElapsed(elapsedS: number): string {
  const seconds = Math.max(0, Math.floor(elapsedS));
  const hours = Math.floor(seconds / secondsInHour);
  const minutes = Math.floor(seconds / 60) % 60;
  const minutesAndSeconds = `${padToTwoDigits(minutes)}:${padToTwoDigits(seconds % 60)}`;
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}

/** A duration or an age: `45 s`, `12 min`, `3 h 05 min`, `2 d 4 h`. */
export function formatDuration(durationS: number, lng = getLanguage()): string {
  const seconds = Math.max(0, Math.floor(durationS));
  const minutes = Math.floor(seconds / 60) % 60;
  const hours = Math.floor(seconds / secondsInHour) % 24;
  const days = Math.floor(seconds / secondsInDay);
  if (days > 0) return t('formats.duration.daysHours', { days, hours, lng });
  if (hours > 0) {
    return t('formats.duration.hoursMinutes', { hours, minutes: padToTwoDigits(minutes), lng });
  }
  if (minutes > 0) return t('formats.duration.minutes', { minutes, lng });
  return t('formats.duration.seconds', { seconds, lng });
}
