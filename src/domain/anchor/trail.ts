import { distanceM, type LatLon } from '../geodesy';

export interface TrailPoint extends LatLon {
  monoMs: number;
}

const LEAST_STEP_MS = 5000;
const LEAST_STEP_M = 2;
const KEPT_FOR_MS = 12 * 3_600_000;
const MOST_POINTS = 1000;

/** The swing trail, oldest first. It is the same array if the boat has hardly moved. */
export function extendTrail(trail: TrailPoint[], { lat, lon, monoMs }: TrailPoint): TrailPoint[] {
  const point = { lat, lon, monoMs };
  const last = trail.at(-1);
  if (last && (monoMs - last.monoMs < LEAST_STEP_MS || distanceM(last, point) < LEAST_STEP_M)) {
    return trail;
  }
  // A full trail loses detail from its older half, so that it still shows the whole night.
  const thinned = trail.length < MOST_POINTS ? 0 : MOST_POINTS / 2;
  const kept = trail.filter(
    (past, i) => monoMs - past.monoMs <= KEPT_FOR_MS && (i >= thinned || i % 2 === 0),
  );
  return [...kept, point];
}
