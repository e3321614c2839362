import * as z from 'zod/mini';

import { distanceM, type LatLon } from './geodesy';
import type { MobEstimate } from './mobEstimate';

/** A point whose possible error is larger than this is approximate. */
const MAX_EXACT_ERROR_M = 20;

export const mobEventSchema = z.object({
  id: z.string(),
  /** Counts from 1 through one emergency, or through the whole track while one is recorded. */
  number: z.int(),
  /** The time of the press, as the phone's clock showed it. */
  at: z.iso.datetime(),
  /** The press on the phone's clock as that is set now. Count the elapsed time from this. */
  pressWallMs: z.number(),
  /** Null while the point waits for GPS. */
  lat: z.nullable(z.number()),
  lon: z.nullable(z.number()),
  /** How far from the point the boat can have been. Null with no position or no bound on it. */
  errorM: z.nullable(z.number()),
  /** When the nearest fix used was measured, counted from the press: negative before it. */
  fixOffsetMs: z.nullable(z.number()),
  /** The accuracy that the receiver reported for that fix. */
  accM: z.nullable(z.number()),
  /** `errorM` is null or exceeds `MAX_EXACT_ERROR_M`. */
  approximate: z.boolean(),
  state: z.enum(['active', 'cancelled']),
});

export type MobEvent = z.infer<typeof mobEventSchema>;

export const isActive = (event: MobEvent): boolean => event.state === 'active';

export const mobPosition = ({ lat, lon }: MobEvent): LatLon | null =>
  lat === null || lon === null ? null : { lat, lon };

/** A point that has no position yet. */
export const createMobEvent = (id: string, number: number, pressWallMs: number): MobEvent => ({
  id,
  number,
  at: new Date(pressWallMs).toISOString(),
  pressWallMs,
  lat: null,
  lon: null,
  errorM: null,
  fixOffsetMs: null,
  accM: null,
  approximate: true,
  state: 'active',
});

/** Moves `event` to `estimate`. An exact point stays unless `estimate` is disputed or outside its error. */
export function applyEstimate(event: MobEvent, estimate: MobEstimate): MobEvent {
  const exactPosition = event.approximate || estimate.isDisputed ? null : mobPosition(event);
  if (exactPosition && distanceM(exactPosition, estimate) <= (event.errorM ?? 0)) return event;
  const { lat, lon, errorM, source } = estimate;
  return {
    ...event,
    lat,
    lon,
    errorM: errorM === Infinity ? null : Math.ceil(errorM),
    fixOffsetMs: Math.round(source.offsetMs),
    accM: source.accM,
    approximate: errorM > MAX_EXACT_ERROR_M,
  };
}
