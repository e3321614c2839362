import * as z from 'zod/mini';

import { getAccuracyM } from '../fix/fix';
import type { Velocity } from '../fix/velocity';
import { bearingDeg, distanceM } from '../geodesy';
import { speedKn } from '../units';

export const trailPointSchema = z.object({ lat: z.number(), lon: z.number(), wallMs: z.number() });

export type TrailPoint = z.infer<typeof trailPointSchema>;

const MIN_STEP_MS = 5000;
const MIN_STEP_M = 2;
const MAX_AGE_MS = 12 * 3_600_000;
const MAX_POINT_COUNT = 1000;
const FULL_DETAIL_AGE_MS = 15 * 60_000;
/** At `MIN_STEP_MS`, these cover the two minutes by which the history's file can lag. */
const RECENT_POINT_COUNT = 25;
const MAX_DRIFT_WINDOW_MS = 5 * 60_000;
const MIN_DRIFT_M = 6;
/** A watcher gets a position every 10 s. */
const MAX_REPORT_DELAY_MS = 15_000;

const getMinute = (point?: TrailPoint) => point && Math.floor(point.wallMs / 60_000);

/** Keeps one point a minute in all but the newest part, so that the whole night still shows. */
const downsampleTrail = (trail: TrailPoint[], nowMs: number) =>
  trail.filter(
    (point, index) =>
      nowMs - point.wallMs < FULL_DETAIL_AGE_MS || getMinute(point) !== getMinute(trail[index - 1]),
  );

/** The swing trail, oldest first. It is the same array if the boat has hardly moved. */
export function extendTrail(trail: TrailPoint[], { lat, lon, wallMs }: TrailPoint): TrailPoint[] {
  const point = { lat, lon, wallMs };
  // The difference is negative after the clock is set back.
  const getAgeMs = (past: TrailPoint) => Math.abs(wallMs - past.wallMs);
  const last = trail.at(-1);
  if (last && (getAgeMs(last) < MIN_STEP_MS || distanceM(last, point) < MIN_STEP_M)) return trail;
  const kept = trail.filter((past) => getAgeMs(past) <= MAX_AGE_MS);
  return [...(kept.length < MAX_POINT_COUNT ? kept : downsampleTrail(kept, wallMs)), point];
}

/** Puts the `storedPoints` that are older than `trail` in front of it. */
export function prependToTrail(trail: TrailPoint[], storedPoints: TrailPoint[], nowMs: number) {
  const endMs = trail[0]?.wallMs ?? Infinity;
  const older = storedPoints.filter(({ wallMs }) => wallMs < endMs && nowMs - wallMs <= MAX_AGE_MS);
  return [...downsampleTrail(older, nowMs), ...trail];
}

/** The end of `trail`, which is stored with the watch's checkpoint. */
export const getRecentTrail = (trail: TrailPoint[]) => trail.slice(-RECENT_POINT_COUNT);

/** The part of `trail` between two ages, with the point before it so that the parts join up. */
export function sliceTrail(trail: TrailPoint[], nowMs: number, minAgeMs: number, maxAgeMs: number) {
  const isInRange = (point?: TrailPoint) =>
    point !== undefined && nowMs - point.wallMs >= minAgeMs && nowMs - point.wallMs < maxAgeMs;
  return trail.filter((point, index) => isInRange(point) || isInRange(trail[index + 1]));
}

/**
 * The velocity over the shortest end of `trail` that is longer than the GPS error `accM`. Null if
 * the boat has not moved that far in five minutes, or has stopped.
 */
export function getDrift(trail: TrailPoint[], accM: number | null, nowMs: number): Velocity | null {
  const newest = trail.at(-1);
  if (!newest) return null;
  const minDistM = Math.max(MIN_DRIFT_M, 2 * getAccuracyM({ accM }));
  const origin = trail.findLast(
    (point) => point.wallMs < newest.wallMs && distanceM(point, newest) >= minDistM,
  );
  if (!origin || nowMs - origin.wallMs > MAX_DRIFT_WINDOW_MS) return null;
  const durationMs = newest.wallMs - origin.wallMs;
  // At this velocity the trail would have another point by now.
  if (nowMs - newest.wallMs > Math.max(durationMs, MAX_REPORT_DELAY_MS)) return null;
  return {
    sogKn: speedKn(distanceM(origin, newest), durationMs),
    cogDeg: bearingDeg(origin, newest),
  };
}
