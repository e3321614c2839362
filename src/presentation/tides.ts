import type { LengthUnit } from '../domain/settings';
import { MAX_STATION_DISTANCE_M } from '../domain/tides/station';
import type { TideChange } from '../domain/tides/tideChange';
import type { TideDay } from '../domain/tides/tideTable';
import { M_PER_NM } from '../domain/units';
import { t } from '../i18n';
import { formatWeekdayDate } from './dates';
import { formatLength, formatValue, type FormattedValue } from './quantities';
import { formatClockMinutes } from './time';

/** `1.4 m`, or `≈1.4 m` above a derived datum. */
export function formatTideHeight(
  heightM: number,
  unit: LengthUnit,
  isEstimate: boolean,
): FormattedValue {
  const height = formatLength(heightM, unit, 1);
  return isEstimate ? { ...height, digits: `≈${height.digits}`, text: `≈${height.text}` } : height;
}

export const formatMaxStationDistance = (): string =>
  formatValue(MAX_STATION_DISTANCE_M / M_PER_NM, 0, 'nm').text;

/** `UTC`, `UTC−7`, `UTC+5:30` */
export function formatUtcOffset(offsetMin: number): string {
  if (offsetMin === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  return `UTC${offsetMin < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/** Names the time zone of `days`, and the day on which the clocks change, if they do. */
export function formatTimeZoneNote(days: TideDay[]): string {
  const offsetMin = days[0]?.utcOffsetsMin.start ?? 0;
  const zone = formatUtcOffset(offsetMin);
  const changeDay = days.find(({ utcOffsetsMin }) => utcOffsetsMin.end !== offsetMin);
  if (!changeDay) return t('tides.timeZone', { zone });
  return t('tides.timeZoneChange', {
    zone,
    nextZone: formatUtcOffset(changeDay.utcOffsetsMin.end),
    date: formatWeekdayDate(changeDay.startMs),
  });
}

/** `Sunrise 05:48 · Sunset 20:35` */
export function formatSunTimes({ sunriseMs, sunsetMs, nightSpans }: TideDay): string {
  const texts: string[] = [];
  if (sunriseMs !== null) texts.push(t('tides.sunrise', { time: formatClockMinutes(sunriseMs) }));
  if (sunsetMs !== null) texts.push(t('tides.sunset', { time: formatClockMinutes(sunsetMs) }));
  if (texts.length > 0) return texts.join(' · ');
  return t(nightSpans.length > 0 ? 'tides.polarNight' : 'tides.polarDay');
}

/** `tide falls 1.4 m by 03:40` */
export function formatTideChange(change: TideChange, unit: LengthUnit): string {
  if (change.kind === 'negligible') return t('tides.change.negligible');
  if (change.kind === 'noStation') {
    return t('tides.change.noStation', { distance: formatMaxStationDistance() });
  }
  return t(`tides.change.${change.kind}`, {
    height: formatLength(change.changeM, unit, 1).text,
    time: formatClockMinutes(change.timeMs),
  });
}
