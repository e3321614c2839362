import * as z from 'zod/mini';

import { wrap180 } from '../angles';
import type { Fix } from '../fix/fix';
import type { LatLon } from '../geodesy';

export const TRACKS_DIRECTORY = 'tracks';

/** An imported point may have nothing but its position. */
export interface TrackPoint extends LatLon {
  /** The receiver's time, as ISO 8601 in UTC. */
  t?: string;
  sogKn?: number | null;
  /** Course and heading are degrees true. */
  cogDeg?: number | null;
  hdgDeg?: number | null;
  accM?: number | null;
  /** The time under way since the previous point, measured from every fix between the two. */
  movingS?: number;
  /** The highest speed in that time. */
  maxKn?: number;
}

/** The inclusive range of a file's points that belong to the track. A null `toIndex` is the end. */
export const trimSchema = z.object({ fromIndex: z.int(), toIndex: z.nullable(z.int()) });

export type TrackTrim = z.infer<typeof trimSchema>;

export const NO_TRIM: TrackTrim = { fromIndex: 0, toIndex: null };

export const isSameTrim = (a = NO_TRIM, b = NO_TRIM): boolean =>
  a.fromIndex === b.fromIndex && a.toIndex === b.toIndex;

export const isWithinTrim = (index: number, { fromIndex, toIndex } = NO_TRIM): boolean =>
  index >= fromIndex && index <= (toIndex ?? Infinity);

/** A MOB point that was marked while the track was recorded. */
export const mobMarkSchema = z.object({
  id: z.string(),
  number: z.int(),
  at: z.iso.datetime(),
  lat: z.number(),
  lon: z.number(),
  approximate: z.boolean(),
});

export type TrackMobMark = z.infer<typeof mobMarkSchema>;

/** A track's entry in the index: all that a list needs, and all rebuilt from its points file. */
export const trackSchema = z.object({
  id: z.string(),
  name: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.nullable(z.iso.datetime()),
  state: z.enum(['recording', 'done']),
  distanceNm: z.number(),
  /** Null if the points have no times. `movingS` and `maxSogKn` are then 0, and are not shown. */
  durationS: z.nullable(z.number()),
  movingS: z.number(),
  maxSogKn: z.number(),
  points: z.number(),
  segments: z.number(),
  waypoints: z.array(mobMarkSchema),
  /** An SVG path in a square of 100. */
  outline: z.string(),
  pointsFile: z.string(),
  /** The size of the points file from which this entry was computed. */
  sizeBytes: z.number(),
  /** The trim with which this entry was computed. */
  trim: z.optional(trimSchema),
  /** The sum of the steps of the phone's clock since `startedAt`. */
  clockStepS: z.optional(z.number()),
  hasLostPoints: z.optional(z.boolean()),
  /** Identifies the source of an imported track. */
  importKey: z.optional(z.string()),
});

export type Track = z.infer<typeof trackSchema>;

/** The points that a track's file must hold: its own, and those trimmed from its start. */
export const getMinFilePointCount = ({ points, trim }: Pick<Track, 'points' | 'trim'>): number =>
  (trim?.fromIndex ?? 0) + points;

/** Fewer than two points make no line: there is nothing to export or to draw. */
export const hasLine = ({ points }: Pick<Track, 'points'>): boolean => points >= 2;

export const hasTimes = ({ durationS }: Pick<Track, 'durationS'>): boolean => durationS !== null;

/** The duration so far of a recording, and the stored one of a finished track. */
export function getDurationS(track: Track, nowMs: number): number | null {
  if (track.endedAt) return track.durationS;
  const elapsedS = (nowMs - Date.parse(track.startedAt)) / 1000 - (track.clockStepS ?? 0);
  return Math.max(elapsedS, track.movingS);
}

/** Adding zero turns -0, which JSON cannot hold, into 0. */
export const roundValue = (value: number, stepsPerUnit: number): number =>
  Math.round(value * stepsPerUnit) / stepsPerUnit + 0;

/** To about a centimetre, with 180° east written as 180° west. */
export const roundPosition = ({ lat, lon }: LatLon): LatLon => ({
  lat: roundValue(lat, 1e7),
  lon: wrap180(roundValue(lon, 1e7)),
});

/** Rounded once, here, so that totals kept while recording equal those read from the file. */
export const toTrackPoint = (fix: Fix, hdgDeg: number | null): TrackPoint => ({
  t: new Date(fix.timeMs).toISOString(),
  ...roundPosition(fix),
  sogKn: fix.sogKn && roundValue(fix.sogKn, 100),
  cogDeg: fix.cogDeg && roundValue(fix.cogDeg, 1) % 360,
  hdgDeg: hdgDeg && roundValue(hdgDeg, 1) % 360,
  accM: fix.accM && roundValue(fix.accM, 10),
});
