import * as z from 'zod/mini';

import { GOOD_ACCURACY_M, STALE_AFTER_MS } from './fix/fix';
import type { LatLon } from './geodesy';

/** About 6 kn. Converts the time between a fix and the press into a position error. */
const NOMINAL_SPEED_MPS = 3;

export const mobEventSchema = z.object({
  id: z.string(),
  /** Counts from 1 within one emergency; the point is called "MOB 1". */
  number: z.int(),
  at: z.iso.datetime(),
  /** Null until the first fix, if the phone had never had one. */
  lat: z.nullable(z.number()),
  lon: z.nullable(z.number()),
  /** When the position was measured, counted from the press: negative before it. */
  fixOffsetMs: z.nullable(z.number()),
  /** The accuracy that the receiver reported for the position. */
  accM: z.nullable(z.number()),
  /** At the press there was no live fix within `GOOD_ACCURACY_M`. */
  approximate: z.boolean(),
  state: z.enum(['active', 'cancelled']),
});

export type MobEvent = z.infer<typeof mobEventSchema>;

/** A position, and when it was measured relative to the press. */
export interface Sighting extends LatLon {
  offsetMs: number;
  accM: number | null;
}

export const isCoarse = (accM: number | null): accM is number =>
  accM !== null && accM > GOOD_ACCURACY_M;

/** Accuracy counts only for a coarse fix, so that accurate fixes are compared by time alone. */
const estimateErrorM = (offsetMs: number, accM: number | null): number =>
  (Math.abs(offsetMs) / 1000) * NOMINAL_SPEED_MPS + (isCoarse(accM) ? accM : 0);

export const isActive = (event: MobEvent): boolean => event.state === 'active';

export const mobPosition = ({ lat, lon }: MobEvent): LatLon | null =>
  lat === null || lon === null ? null : { lat, lon };

export function markMob(
  id: string,
  others: MobEvent[],
  nowMs: number,
  last: Sighting | null,
): MobEvent {
  return {
    id,
    number: Math.max(0, ...others.filter(isActive).map((other) => other.number)) + 1,
    at: new Date(nowMs).toISOString(),
    lat: last?.lat ?? null,
    lon: last?.lon ?? null,
    fixOffsetMs: last?.offsetMs ?? null,
    accM: last?.accM ?? null,
    approximate: !last || Math.abs(last.offsetMs) > STALE_AFTER_MS || isCoarse(last.accM),
    state: 'active',
  };
}

/** An approximate point takes a later fix if that is nearer in time to the press, or less coarse. */
export function refineMob(event: MobEvent, { lat, lon, offsetMs, accM }: Sighting): MobEvent {
  const currentErrorM = estimateErrorM(event.fixOffsetMs ?? Infinity, event.accM);
  return isActive(event) && event.approximate && estimateErrorM(offsetMs, accM) < currentErrorM
    ? { ...event, lat, lon, fixOffsetMs: offsetMs, accM }
    : event;
}
