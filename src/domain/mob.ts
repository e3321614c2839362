import * as z from 'zod/mini';

import { STALE_AFTER_MS } from './fix/fix';
import type { LatLon } from './geodesy';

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
  approximate: z.boolean(),
  state: z.enum(['active', 'cancelled']),
});

export type MobEvent = z.infer<typeof mobEventSchema>;

/** A position, and when it was measured relative to the press. */
export interface Sighting extends LatLon {
  offsetMs: number;
}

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
    approximate: !last || Math.abs(last.offsetMs) > STALE_AFTER_MS,
    state: 'active',
  };
}

/** An approximate point takes a later fix if that was measured nearer in time to the press. */
export function refineMob(event: MobEvent, { lat, lon, offsetMs }: Sighting): MobEvent {
  const nearer = Math.abs(offsetMs) < Math.abs(event.fixOffsetMs ?? Infinity);
  return isActive(event) && event.approximate && nearer
    ? { ...event, lat, lon, fixOffsetMs: offsetMs }
    : event;
}
