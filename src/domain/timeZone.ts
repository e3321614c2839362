/** Minutes ahead of UTC, in the time zone that `Date` uses. */
export const getUtcOffsetMin = (timeMs: number): number => -new Date(timeMs).getTimezoneOffset();

/**
 * Whether `Date` uses another time zone than the phone. Hermes caches the zone until the app
 * restarts, since React Native never calls `resetTimezoneCache`, but `Intl` asks the system each time.
 */
export function isTimeZoneOutdated(timeMs: number): boolean {
  const date = new Date(timeMs);
  // eslint-disable-next-line no-restricted-syntax -- This text is compared, never shown.
  const systemTime = date.toLocaleTimeString('en-US');
  const [, hours, minutes] = /(\d+):(\d+)/.exec(systemTime) ?? [];
  if (hours === undefined) return false;
  // The phone's own choice of a 12-hour or 24-hour clock can override the locale's.
  return Number(hours) % 12 !== date.getHours() % 12 || Number(minutes) !== date.getMinutes();
}
