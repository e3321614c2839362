import { GOOD_ACCURACY_M } from '../fix/fix';
import { bearingDeg, distanceM, type LatLon } from '../geodesy';
import { isInSector, MIN_BEARING_DISTANCE_M, type Sector } from './sector';
import type { SwingCircle } from './watch';

/** Where the boat may lie: the circle, less its keep-out sector. */
export interface SwingArea extends SwingCircle {
  sector?: Sector | null;
}

export type Zone = 'inside' | 'outside' | 'sector';

/** A fix within `GOOD_ACCURACY_M` is taken as it stands. */
const getUncertaintyM = (accM: number | null) =>
  accM !== null && accM > GOOD_ACCURACY_M ? accM : 0;

/** Null for a coarse fix whose error reaches both sides of the circle. */
export function getFixSide(distM: number, accM: number | null, radiusM: number) {
  const uncertaintyM = getUncertaintyM(accM);
  if (distM - uncertaintyM > radiusM) return 'outside';
  return distM + uncertaintyM <= radiusM ? 'inside' : null;
}

/** Null for a coarse position whose error reaches both sides of the circle or of a sector's edge. */
export function getZone(area: SwingArea, position: LatLon & { accM: number | null }): Zone | null {
  const { accM } = position;
  const distM = distanceM(area, position);
  const side = getFixSide(distM, accM, area.radiusM);
  const hasBearing = distM > Math.max(MIN_BEARING_DISTANCE_M, accM ?? 0);
  if (side !== 'inside' || !area.sector || !hasBearing) return side;

  const inSector = isInSector(
    area.sector,
    bearingDeg(area, position),
    distM,
    getUncertaintyM(accM),
  );
  if (inSector === null) return null;
  return inSector ? 'sector' : 'inside';
}

/** Whether changing `current` to `next` puts `boat` where the alarm rings, or farther into there. */
export function leavesBoatOutside(current: SwingArea, next: SwingArea, boat: LatLon): boolean {
  const position = { lat: boat.lat, lon: boat.lon, accM: null };
  const nextZone = getZone(next, position);
  if (nextZone === 'inside') return false;
  if (nextZone !== getZone(current, position)) return true;
  const getExcessM = (area: SwingArea) => distanceM(area, boat) - area.radiusM;
  return nextZone === 'outside' && getExcessM(next) > getExcessM(current);
}
