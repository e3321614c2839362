import { distanceM, type LatLon } from '../geodesy';

export interface TrailPoint extends LatLon {
  monoMs: number;
}

const LEAST_STEP_MS = 5000;
const LEAST_STEP_M = 2;
const KEPT_FOR_MS = 12 * 3_600_000;
const MOST_POINTS = 1000;
const DETAILED_FOR_MS = 15 * 60_000;

const minuteOf = (point?: TrailPoint) => point && Math.floor(point.monoMs / 60_000);

/** Leaves one point a minute in all but the newest part, so that the whole night still shows. */
const thin = (trail: TrailPoint[], monoMs: number) =>
  trail.filter(
    (past, i) =>
      monoMs - past.monoMs < DETAILED_FOR_MS || minuteOf(past) !== minuteOf(trail[i - 1]),
  );

/** The swing trail, oldest first. It is the same array if the boat has hardly moved. */
export function extendTrail(trail: TrailPoint[], { lat, lon, monoMs }: TrailPoint): TrailPoint[] {
  const point = { lat, lon, monoMs };
  const last = trail.at(-1);
  if (last && (monoMs - last.monoMs < LEAST_STEP_MS || distanceM(last, point) < LEAST_STEP_M)) {
    return trail;
  }
  const kept = trail.filter((past) => monoMs - past.monoMs <= KEPT_FOR_MS);
  return [...(kept.length < MOST_POINTS ? kept : thin(kept, monoMs)), point];
}

/** The part of a trail between two ages, with the point before it so that the parts join up. */
export function trailBetween(
  trail: TrailPoint[],
  monoMs: number,
  newestMs: number,
  oldestMs: number,
) {
  const within = (point?: TrailPoint) =>
    point !== undefined && monoMs - point.monoMs >= newestMs && monoMs - point.monoMs < oldestMs;
  return trail.filter((point, i) => within(point) || within(trail[i + 1]));
}
