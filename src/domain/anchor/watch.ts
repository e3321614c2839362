import * as z from 'zod/mini';

import type { LatLon } from '../geodesy';
import type { Range } from '../settings';

export const ROLES = ['boat', 'watcher'] as const;
export const WATCH_STATES = ['idle', 'armed', 'alarm', 'acknowledged'] as const;
export const WATCH_CAUSES = ['dragging', 'no-fix'] as const;

export type Role = (typeof ROLES)[number];
export type WatchState = (typeof WATCH_STATES)[number];
export type WatchCause = (typeof WATCH_CAUSES)[number];

export const RADIUS_RANGE_M: Range = { min: 10, max: 500 };
export const DEFAULT_RADIUS_M = 40;

/** The anchor, and how far from it the boat may lie. */
export interface SwingCircle extends LatLon {
  radiusM: number;
}

const RADIUS_CHECKS = [z.gte(RADIUS_RANGE_M.min), z.lte(RADIUS_RANGE_M.max)];

export const radiusSchema = z.int().check(...RADIUS_CHECKS);
export const exactRadiusSchema = z.number().check(...RADIUS_CHECKS);

export const anchorWatchSchema = z.object({
  id: z.string(),
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  /** Rounded to whole metres. Displays and comparisons use `getExactRadiusM`. */
  radiusM: radiusSchema,
  armedAt: z.nullable(z.iso.datetime()),
  state: z.enum(WATCH_STATES),
  /** Why it rings, or rang before it was acknowledged. */
  cause: z.nullable(z.enum(WATCH_CAUSES)),
  /** The boat's greatest distance from this anchor point since arming, to a whole metre or foot. */
  maxDistM: z.number(),
});

export type AnchorWatch = z.infer<typeof anchorWatchSchema>;

/** What an alarm rang for. The rule and the wire count the keep-out sector as `dragging`. */
export const getAlarmSubject = <Cause extends string | null>(
  cause: Cause,
  isSectorAlarm?: boolean,
) => (cause === 'dragging' && isSectorAlarm ? 'sector' : cause);

/** Armed, ringing or acknowledged. */
export const isWatching = (watch: Pick<AnchorWatch, 'state'> | null): boolean =>
  watch !== null && watch.state !== 'idle';
