/** Minutes ahead of UTC, in the time zone that `Date` uses. */
export const getUtcOffsetMin = (timeMs: number): number => -new Date(timeMs).getTimezoneOffset();

/** Minutes since midnight, from `6:05:00 PM` or `18:05:00`: a phone's clock setting can override the locale's. */
function parseMinuteOfDay(timeText: string): number | null {
  const [, hours, minutes] = /(\d+):(\d+)/.exec(timeText) ?? [];
  if (hours === undefined) return null;
  const hoursPerCycle = /[AP]M/i.test(timeText) ? 12 : 24;
  const hourOfDay = (Number(hours) % hoursPerCycle) + (/PM/i.test(timeText) ? 12 : 0);
  return hourOfDay * 60 + Number(minutes);
}

/**
 * Whether `Date` uses another time zone than the phone. Hermes caches the zone until a date outside
 * its cache is converted or the app restarts, but `Intl` asks the system each time.
 */
export function isTimeZoneOutdated(timeMs: number): boolean {
  const date = new Date(timeMs);
  /* eslint-disable no-restricted-syntax -- These texts are compared, never shown. */
  const systemMinuteOfDay = parseMinuteOfDay(date.toLocaleTimeString('en-US'));
  const systemWeekday = date.toLocaleDateString('en-US', { weekday: 'short' });
  /* eslint-enable no-restricted-syntax */
  if (systemMinuteOfDay === null) return false;
  // Across the date line, the time of day can be the same.
  const isSameDay = systemWeekday.includes(date.toDateString().slice(0, 3));
  return !isSameDay || systemMinuteOfDay !== date.getHours() * 60 + date.getMinutes();
}
