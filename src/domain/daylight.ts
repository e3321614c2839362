import { getPosition } from 'suncalc';

import type { LatLon } from './geodesy';

const NAUTICAL_DUSK_DEG = -12;

/** Twilight lasts from sunset until the horizon is lost, when eyes have adapted to the dark. */
export function daylightAt({ lat, lon }: LatLon, timeMs: number): 'sun' | 'twilight' | 'dark' {
  const { altitude } = getPosition(new Date(timeMs), lat, lon);
  if (altitude >= 0) return 'sun';
  return altitude >= NAUTICAL_DUSK_DEG ? 'twilight' : 'dark';
}
