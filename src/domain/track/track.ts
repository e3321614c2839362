import * as z from 'zod/mini';

import { wrap180 } from '../angles';
import type { Fix } from '../fix/fix';
import type { LatLon } from '../geodesy';

export const TRACKS_FOLDER = 'tracks';

export interface TrackPoint extends LatLon {
  /** The receiver's time, as ISO 8601 in UTC. */
  t: string;
  sogKn: number | null;
  /** Course and heading are degrees true. */
  cogDeg: number | null;
  hdgDeg: number | null;
  accM: number | null;
}

/** A MOB point that was marked while the track was recorded. */
export const waypointSchema = z.object({
  id: z.string(),
  number: z.int(),
  at: z.iso.datetime(),
  lat: z.number(),
  lon: z.number(),
  approximate: z.boolean(),
});

export type Waypoint = z.infer<typeof waypointSchema>;

/** A track's entry in the index: all that a list needs, and all rebuilt from its points file. */
export const trackSchema = z.object({
  id: z.string(),
  name: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.nullable(z.iso.datetime()),
  state: z.enum(['recording', 'done']),
  distanceNm: z.number(),
  durationS: z.number(),
  movingS: z.number(),
  maxSogKn: z.number(),
  points: z.number(),
  segments: z.number(),
  waypoints: z.array(waypointSchema),
  /** An SVG path in a square of 100. */
  outline: z.string(),
  pointsFile: z.string(),
  /** How long the points file was when these figures were right. */
  sizeBytes: z.number(),
});

export type Track = z.infer<typeof trackSchema>;

/** Fewer than two points make no line: there is nothing to export or to draw. */
export const hasLine = ({ points }: Pick<Track, 'points'>): boolean => points >= 2;

/** Adding zero turns -0, which JSON cannot hold, into 0. */
const rounded = (value: number, steps: number) => Math.round(value * steps) / steps + 0;

/** To about a centimetre, with 180° east written as 180° west. */
export const roundPosition = ({ lat, lon }: LatLon): LatLon => ({
  lat: rounded(lat, 1e7),
  lon: wrap180(rounded(lon, 1e7)),
});

/** Rounded once, here, so that totals kept while recording equal those read from the file. */
export const toTrackPoint = (fix: Fix, hdgDeg: number | null): TrackPoint => ({
  t: new Date(fix.timeMs).toISOString(),
  ...roundPosition(fix),
  sogKn: fix.sogKn && rounded(fix.sogKn, 100),
  cogDeg: fix.cogDeg && rounded(fix.cogDeg, 1) % 360,
  hdgDeg: hdgDeg && rounded(hdgDeg, 1) % 360,
  accM: fix.accM && rounded(fix.accM, 10),
});
