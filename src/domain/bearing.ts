import * as z from 'zod/mini';

import { NORTH_REFS } from './settings';

/** Keeps the stored list well under the 2 MB that Android can read back as one value. */
export const MAX_BEARINGS = 2000;

/** The mark or waypoint of which a bearing was taken. */
const objectSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** The bearing in degrees true, by the variation that applied when it was taken. */
  trueDeg: z.number(),
});

export const bearingSchema = z.object({
  id: z.string(),
  takenAt: z.iso.datetime(),
  bearingDeg: z.number(),
  reference: z.enum(NORTH_REFS),
  /** Null if there was no good fix: plotted from a wrong position, the line would mislead. */
  lat: z.nullable(z.number()),
  lon: z.nullable(z.number()),
  label: z.nullable(z.string()),
  /** Taken under magnetic interference. */
  isDisturbed: z.boolean(),
  object: z.optional(objectSchema),
});

export type Bearing = z.infer<typeof bearingSchema>;

export type LinkedBearing = Required<Bearing>;

export type BearingTarget = Omit<LinkedBearing['object'], 'trueDeg'>;

export const isLinkedBearing = (bearing: Bearing): bearing is LinkedBearing =>
  bearing.object !== undefined;
