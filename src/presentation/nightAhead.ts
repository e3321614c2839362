import type { Units } from '../domain/settings';
import type { TideChange } from '../domain/tides/tideChange';
import type { WindSample, WindSummary } from '../domain/weather/nightWind';
import { t } from '../i18n';
import { formatCompassPoint, formatSpeed } from './quantities';
import { formatTideChange } from './tides';
import { formatClockMinutes } from './time';
import { CALM_KN, formatForecastAge } from './weather';

export interface NightWind extends WindSummary {
  /** The age of a forecast that is no longer fresh, otherwise null. */
  staleAgeMs: number | null;
  isCoarse: boolean;
}

function formatWindSample({ windKn, windFromDeg }: WindSample, units: Units, hasUnit: boolean) {
  if (windKn < CALM_KN) return t('weather.night.calm');
  const { text, digits } = formatSpeed(windKn, units.speedUnit, 0);
  return `${formatCompassPoint(windFromDeg)} ${hasUnit ? text : digits}`;
}

function formatNightWind(wind: NightWind, units: Units): string {
  const { current, changes, endsEarlyMs, staleAgeMs, isCoarse } = wind;
  const hasUnitInChanges = changes.some(({ windKn }) => windKn >= CALM_KN);
  const winds = [
    formatWindSample(current, units, !hasUnitInChanges),
    ...changes.map((change) =>
      t('weather.night.change', {
        wind: formatWindSample(change, units, true),
        time: formatClockMinutes(change.timeMs),
      }),
    ),
  ].join(', ');
  const notes = [
    staleAgeMs !== null && t('weather.night.stale', { age: formatForecastAge(staleAgeMs) }),
    isCoarse && t('weather.night.coarse'),
    endsEarlyMs !== null && t('weather.night.endsEarly', { time: formatClockMinutes(endsEarlyMs) }),
  ]
    .filter(Boolean)
    .join(', ');
  return notes
    ? t('weather.night.windWithNotes', { winds, notes })
    : t('weather.night.wind', { winds });
}

/** `Wind W 12, E 22 kn by 02:00 · tide falls 1.4 m by 03:40`, either half, or an empty string. */
export function formatNightAhead(
  wind: NightWind | null,
  tide: TideChange | null,
  units: Units,
  outdatedTimeZone: string | null = null,
): string {
  const text = [
    wind && formatNightWind(wind, units),
    tide && tide.kind !== 'noStation' && formatTideChange(tide, units.lengthUnit),
  ]
    .filter(Boolean)
    .join(' · ');
  const zoneSuffix = text && outdatedTimeZone ? ` (${outdatedTimeZone})` : '';
  return text.charAt(0).toUpperCase() + text.slice(1) + zoneSuffix;
}
