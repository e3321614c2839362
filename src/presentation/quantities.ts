import { magneticFromTrue, trueFromMagnetic, wrap360, type NorthRef } from '../domain/angles';
import type { LengthUnit, SpeedUnit, TemperatureUnit } from '../domain/settings';
import { convertFromMetres, M_PER_NM, MPS_PER_KN } from '../domain/units';
import { getLanguage, t } from '../i18n';
import { formatNumber } from './numbers';

export const UNKNOWN = '---';

export type OptionalNumber = number | null | undefined;

/** Units that no setting changes. */
export type FixedUnit = 'nm' | 'hPa' | 's' | 'MB' | 'GB' | '%';

type Unit = FixedUnit | LengthUnit | SpeedUnit | TemperatureUnit;

/** `digits` and `unit` are for a card, and `text` is for a sentence. */
export interface FormattedValue {
  digits: string;
  unit: string;
  text: string;
}

export const getUnitSymbol = (unit: Unit, language = getLanguage()): string =>
  t(`formats.unit.${unit}`, { lng: language });

function formatQuantity(
  value: OptionalNumber,
  decimals: number,
  unit: Unit,
  language = getLanguage(),
): FormattedValue {
  const symbol = getUnitSymbol(unit, language);
  if (value == null || !Number.isFinite(value)) {
    return { digits: UNKNOWN, unit: symbol, text: UNKNOWN };
  }
  const digits = formatNumber(value, decimals, language);
  return { digits, unit: symbol, text: `${digits} ${symbol}` };
}

/** Accepts no length, speed or temperature: their formatters require the user's unit. */
export const formatValue = (value: OptionalNumber, decimals: number, unit: FixedUnit) =>
  formatQuantity(value, decimals, unit);

const SPEED_PER_KNOT: Record<SpeedUnit, number> = {
  kn: 1,
  'km/h': M_PER_NM / 1000,
  'm/s': MPS_PER_KN,
};

export const convertSpeed = (speedKn: number, unit: SpeedUnit): number =>
  speedKn * SPEED_PER_KNOT[unit];

export const formatSpeed = (speedKn: OptionalNumber, unit: SpeedUnit, decimals = 1) =>
  formatQuantity(speedKn == null ? null : convertSpeed(speedKn, unit), decimals, unit);

const convertTemperature = (tempC: number, unit: TemperatureUnit) =>
  unit === 'fahrenheit' ? tempC * 1.8 + 32 : tempC;

export const formatTemperature = (tempC: OptionalNumber, unit: TemperatureUnit, decimals = 0) =>
  formatQuantity(tempC == null ? null : convertTemperature(tempC, unit), decimals, unit);

/** A height, depth or radius: always in metres or feet. */
export const formatLength = (
  lengthM: OptionalNumber,
  unit: LengthUnit,
  decimals = 0,
  language = getLanguage(),
) =>
  formatQuantity(
    lengthM == null ? null : convertFromMetres(lengthM, unit),
    decimals,
    unit,
    language,
  );

export const formatMiles = (distanceNm: OptionalNumber, language = getLanguage()) =>
  formatQuantity(distanceNm, (distanceNm ?? 0) < 99.995 ? 2 : 1, 'nm', language);

/** In metres or feet below one nautical mile, then in miles. */
export const formatDistance = (
  distanceM: OptionalNumber,
  unit: LengthUnit,
  language = getLanguage(),
) =>
  distanceM != null && distanceM >= M_PER_NM
    ? formatMiles(distanceM / M_PER_NM, language)
    : formatLength(distanceM, unit, 0, language);

/** From 000 to 359, with the letter of `reference`: `045°M`. */
export function formatDirection(deg: OptionalNumber, reference: NorthRef): FormattedValue {
  const unit = t(`formats.northReference.${reference}`);
  if (deg == null) return { digits: UNKNOWN, unit, text: UNKNOWN };
  const digits = `${String(wrap360(Math.round(deg))).padStart(3, '0')}°`;
  return { digits, unit, text: digits + unit };
}

/** Where a card writes `unit`. A north reference follows the digits, since "(M)" reads as metres. */
export function getUnitPlacement(
  digits: string,
  unit?: string,
): { labelUnit?: string; suffix?: string } {
  if (!unit) return {};
  const northSymbols: string[] = [
    t('formats.northReference.magnetic'),
    t('formats.northReference.true'),
  ];
  if (!northSymbols.includes(unit)) return { labelUnit: unit };
  return digits === UNKNOWN ? {} : { suffix: unit };
}

/** Converts `deg` from `source` to `target`. It stays in `source` if `variationDeg` is unknown. */
export function formatConvertedDirection(
  deg: OptionalNumber,
  source: NorthRef,
  target: NorthRef,
  variationDeg: number | null,
): FormattedValue {
  if (variationDeg === null || source === target) return formatDirection(deg, source);
  const convertDirection = target === 'true' ? trueFromMagnetic : magneticFromTrue;
  return formatDirection(deg == null ? null : convertDirection(deg, variationDeg), target);
}

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

/** The nearest of the 16 points: `WSW`. */
export function formatCompassPoint(deg: number): string {
  const index = Math.round((wrap360(deg) / 360) * COMPASS_POINTS.length);
  return t(`formats.compassPoint.${COMPASS_POINTS[index] ?? 'N'}`);
}

/** `13.0° E`, with E or W in every language, as on a chart's compass rose. */
export function formatVariation(deg: OptionalNumber): string {
  if (deg == null) return UNKNOWN;
  return `${formatNumber(Math.abs(deg), 1)}° ${deg < 0 ? 'W' : 'E'}`;
}

/** Signed whole degrees, positive to starboard, and the side that is down. */
export function formatHeel(deg: OptionalNumber): {
  digits: string;
  side: 'port' | 'starboard' | 'level' | null;
} {
  if (deg == null) return { digits: UNKNOWN, side: null };
  const wholeDeg = Math.round(Math.abs(deg));
  if (wholeDeg === 0) return { digits: '0°', side: 'level' };
  return deg < 0
    ? { digits: `-${wholeDeg}°`, side: 'port' }
    : { digits: `+${wholeDeg}°`, side: 'starboard' };
}
