import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';

import { wrap360 } from '../domain/angles';
import type { SpeedUnit } from '../domain/settings';
import { HOUR_MS } from '../domain/weather/frame';
import { t } from '../i18n';
import type { WeatherLayer } from '../store/weatherStore';
import { formatValue, formatSpeed, type FormattedValue } from './quantities';
import { formatDuration } from './time';

const UNITS = { waves: 'm', temperature: '°C', pressure: 'hPa' };

/** A value of a layer, which is in knots, metres, °C or hPa. */
export const formatWeather = (
  layer: WeatherLayer,
  value: number | null | undefined,
  speedUnit: SpeedUnit,
  decimals: number,
): FormattedValue =>
  layer === 'wind'
    ? formatSpeed(value, speedUnit, decimals)
    : formatValue(value, decimals, UNITS[layer]);

/** With a decimal only where it has one: `1012`, `1012.5`. */
export const formatWeatherLevel = (
  layer: WeatherLayer,
  value: number,
  speedUnit: SpeedUnit,
): FormattedValue =>
  formatWeather(layer, value, speedUnit, Math.round(value * 10) % 10 === 0 ? 0 : 1);

/** Below Beaufort force 1 the wind has no direction to speak of. */
export const CALM_KN = 0.5;

/** `Wind from WSW`, by true north as in any forecast. */
export function formatWind(windKn: number, fromTrueDeg: number): string {
  if (windKn < CALM_KN) return t('weather.point.calm');
  const points = t('weather.compassPoints').split(' ');
  const point =
    points[Math.round((wrap360(fromTrueDeg) / 360) * points.length) % points.length] ?? '';
  return t('weather.point.windFrom', { point });
}

/** Whole hours, since a forecast's minutes do not matter: `5 h`, then `2 d 4 h`. */
export function formatForecastAge(ageMs: number): string {
  const count = Math.max(0, Math.round(ageMs / HOUR_MS));
  return count < 48 ? t('weather.hours', { count }) : formatDuration(ageMs / 1000);
}

/** The local days between two times, each with the share of the whole that it takes. */
export function daysBetween(start: number, end: number): { name: string; share: number }[] {
  const days = eachDayOfInterval({ start, end });
  return days.map((day, i) => ({
    name: format(day, 'EEE'),
    share: ((days[i + 1]?.getTime() ?? end) - Math.max(start, day.getTime())) / (end - start || 1),
  }));
}
