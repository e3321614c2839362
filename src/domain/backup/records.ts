import * as z from 'zod/mini';

import { bearingSchema } from '../bearing';
import type { LatLon } from '../geodesy';
import { routeSchema } from '../navigation/route';
import { waypointSchema } from '../navigation/waypoint';
import { settingsSchema } from '../settings';
import { trimSchema } from '../track/track';

export const BACKUP_FORMAT = 'lubberline-backup';

/** Raise it, and migrate older records in the reader, whenever a record's schema changes. */
export const BACKUP_VERSION = 1;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
  createdAt: z.iso.datetime(),
});

const isOnEarth = ({ lat, lon }: LatLon) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** It becomes a file name. */
const fileIdSchema = z.string().check(z.regex(/^[\w-]{1,80}$/));

/** A backup from before a setting existed lacks it. The dimmer suits only the light at the time. */
const backupSettingsSchema = z.partial(z.omit(settingsSchema, { brightness: true }));

export const backupRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('settings'), settings: backupSettingsSchema }),
  z.object({ type: z.literal('waypoint'), waypoint: waypointSchema.check(z.refine(isOnEarth)) }),
  z.object({
    type: z.literal('route'),
    route: routeSchema.check(z.refine(({ points }) => points.every(isOnEarth))),
  }),
  z.object({ type: z.literal('bearing'), bearing: bearingSchema }),
  /** The `entries` records that follow hold the lines of its points file. */
  z.object({
    type: z.literal('track'),
    id: fileIdSchema,
    pointCount: z.int(),
    trim: z.optional(trimSchema),
  }),
  z.object({ type: z.literal('entries'), entries: z.custom<unknown[]>(Array.isArray) }),
  /** `text` is its whole file. */
  z.object({ type: z.literal('anchorage'), text: z.string() }),
  z.object({ type: z.literal('end') }),
]);

export type BackupRecord = z.infer<typeof backupRecordSchema>;
