import type { LatLon } from '../domain/geodesy';
import type { Language } from '../domain/language';
import { getLanguage } from '../i18n';
import { formatNumber } from './numbers';
import { UNKNOWN, type OptionalNumber } from './quantities';

const STEPS_PER_DEG = 60_000;

/**
 * Charts print these letters in every language. A translated O would mean east in German, and west
 * in French, Spanish and Italian.
 */
const AXES = {
  latitude: { degreeDigits: 2, positive: 'N', negative: 'S' },
  longitude: { degreeDigits: 3, positive: 'E', negative: 'W' },
} as const;

/** Rounds once, to a thousandth of a minute, so that minutes never read 60. */
function formatCoordinate(deg: OptionalNumber, axis: keyof typeof AXES, language: Language) {
  if (deg == null) return UNKNOWN;
  const { degreeDigits, positive, negative } = AXES[axis];
  const steps = Math.round(Math.abs(deg) * STEPS_PER_DEG);
  const degrees = String(Math.floor(steps / STEPS_PER_DEG)).padStart(degreeDigits, '0');
  const minutes = formatNumber((steps % STEPS_PER_DEG) / 1000, 3, language).padStart(6, '0');
  const hemisphere = deg < 0 && steps > 0 ? negative : positive;
  return `${degrees}° ${minutes}′ ${hemisphere}`;
}

export const formatLatitude = (lat: OptionalNumber, language = getLanguage()): string =>
  formatCoordinate(lat, 'latitude', language);

export const formatLongitude = (lon: OptionalNumber, language = getLanguage()): string =>
  formatCoordinate(lon, 'longitude', language);

export const formatPosition = ({ lat, lon }: LatLon, language = getLanguage()): string =>
  `${formatLatitude(lat, language)}  ${formatLongitude(lon, language)}`;
