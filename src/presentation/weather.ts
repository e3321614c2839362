import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import { bearingDeg, distanceM, type LatLon } from '../domain/geodesy';
import type { Units } from '../domain/settings';
import { HOUR_MS, type Conditions } from '../domain/weather/frame';
import { t } from '../i18n';
import type { WeatherLayer } from '../store/weatherStore';
import { formatWeekday } from './dates';
import {
  formatCompassPoint,
  formatDirection,
  formatDistance,
  formatLength,
  formatSpeed,
  formatTemperature,
  formatValue,
  type FormattedValue,
  type OptionalNumber,
} from './quantities';
import { formatDuration } from './time';

/** `value` is in the base unit of `layer`: knots, metres, °C or hPa. */
export function formatWeather(
  layer: WeatherLayer,
  value: OptionalNumber,
  units: Units,
  decimals: number,
): FormattedValue {
  switch (layer) {
    case 'wind':
      return formatSpeed(value, units.speedUnit, decimals);
    case 'waves':
      return formatLength(value, units.lengthUnit, decimals);
    case 'temperature':
      return formatTemperature(value, units.temperatureUnit, decimals);
    case 'pressure':
      return formatValue(value, decimals, 'hPa');
  }
}

/** A legend stop or an isobar. It has a decimal only if `value` has one, and never in feet. */
export function formatWeatherLevel(
  layer: WeatherLayer,
  value: number,
  units: Units,
): FormattedValue {
  const isFeet = layer === 'waves' && units.lengthUnit === 'ft';
  const isWhole = Math.round(value * 10) % 10 === 0;
  return formatWeather(layer, value, units, isFeet || isWhole ? 0 : 1);
}

/** Below Beaufort force 1 the wind has no meaningful direction. */
export const CALM_KN = 0.5;

export const FORECAST_ROWS = ['wind', 'gusts', 'from', 'waves', 'air', 'pressure'] as const;

/** A column of the forecast table. The direction is true, whatever the heading setting. */
export function formatConditions(
  conditions: Conditions | null,
  units: Units,
): Record<(typeof FORECAST_ROWS)[number], FormattedValue> {
  const hasDirection = conditions !== null && conditions.windKn >= CALM_KN;
  return {
    wind: formatWeather('wind', conditions?.windKn, units, 0),
    gusts: formatWeather('wind', conditions?.gustKn, units, 0),
    from: formatDirection(hasDirection ? conditions.windFromDeg : null, 'true'),
    waves: formatWeather('waves', conditions?.waveM, units, 1),
    air: formatWeather('temperature', conditions?.tempC, units, 0),
    pressure: formatWeather('pressure', conditions?.pressureHpa, units, 0),
  };
}

/** Where `to` lies from `from`, such as `12.0 nm` and `NW`. */
export const formatOffset = (from: LatLon, to: LatLon, units: Units) => ({
  distance: formatDistance(distanceM(from, to), units.lengthUnit).text,
  direction: formatCompassPoint(bearingDeg(from, to)),
});

/** Whole hours, since a forecast's minutes do not matter: `5 h`, then `2 d 4 h`. */
export function formatForecastAge(ageMs: number): string {
  const hours = Math.max(0, Math.round(ageMs / HOUR_MS));
  return hours < 48 ? t('formats.duration.hours', { hours }) : formatDuration(ageMs / 1000);
}

/** The local days from `startMs` to `endMs`, each with the fraction of that interval it covers. */
export function splitIntoDays(
  startMs: number,
  endMs: number,
): { name: string; fraction: number }[] {
  const midnightsMs = eachDayOfInterval({ start: startMs, end: endMs }).map(Number);
  return midnightsMs.map((midnightMs, index) => {
    const coveredMs = (midnightsMs[index + 1] ?? endMs) - Math.max(startMs, midnightMs);
    return { name: formatWeekday(midnightMs), fraction: coveredMs / (endMs - startMs || 1) };
  });
}
