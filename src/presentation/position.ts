import type { LatLon } from '../domain/geodesy';
import { UNKNOWN } from './quantities';

const STEPS_PER_DEG = 60_000;

/** Rounds once, to a thousandth of a minute, so that minutes never read 60. */
function degreesAndMinutes(
  deg: number | null | undefined,
  width: number,
  [plus, minus]: string,
): string {
  if (deg == null) return UNKNOWN;
  const steps = Math.round(Math.abs(deg) * STEPS_PER_DEG);
  const degrees = String(Math.floor(steps / STEPS_PER_DEG)).padStart(width, '0');
  const minutes = ((steps % STEPS_PER_DEG) / 1000).toFixed(3).padStart(6, '0');
  return `${degrees}° ${minutes}′ ${deg < 0 && steps > 0 ? minus : plus}`;
}

export const formatLatitude = (lat: number | null | undefined) => degreesAndMinutes(lat, 2, 'NS');

export const formatLongitude = (lon: number | null | undefined) => degreesAndMinutes(lon, 3, 'EW');

export const formatPosition = ({ lat, lon }: LatLon) =>
  `${formatLatitude(lat)}  ${formatLongitude(lon)}`;
