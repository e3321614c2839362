import * as z from 'zod/mini';

import { RADIUS_RANGE_M, WATCH_CAUSES, WATCH_STATES } from '../anchor/watch';

/** The boat sends this often, and the relay holds a watcher's request this long. */
export const RELAY_PERIOD_MS = 10_000;

/** How soon either phone tries again when an alarm may depend on it. */
export const RELAY_RETRY_MS = 3000;

const createRangeSchema = (min: number, max: number) => z.number().check(z.gte(min), z.lte(max));
const nonNegativeSchema = z.number().check(z.gte(0));
const seqSchema = z.int().check(z.gte(0));
const positionFields = { lat: createRangeSchema(-90, 90), lon: createRangeSchema(-180, 180) };

/** The latest alarm, with the `seq` of the first message that reported it. It outlasts its acknowledgement. */
export const lastAlarmSchema = z.object({ seq: seqSchema, cause: z.enum(WATCH_CAUSES) });

export const boatMessageSchema = z.object({
  /** The boat, not the anchor. */
  pos: z.nullable(z.object({ ...positionFields, accM: z.nullable(nonNegativeSchema) })),
  /** In metres. */
  radius: createRangeSchema(RADIUS_RANGE_M.min, RADIUS_RANGE_M.max),
  state: z.enum(WATCH_STATES),
  /** By the boat's clock, which may be wrong: it tells messages apart and never gives their age. */
  sentAt: z.union([z.iso.datetime({ offset: true }), nonNegativeSchema]),
  anchor: z.optional(z.object(positionFields)),
  cause: z.optional(z.enum(WATCH_CAUSES)),
  fixAgeS: z.optional(nonNegativeSchema),
  batteryPct: z.optional(createRangeSchema(0, 100)),
  charging: z.optional(z.boolean()),
  seq: z.optional(seqSchema),
  lastAlarm: z.optional(lastAlarmSchema),
  /** The keep-out sector: bearings from the anchor in degrees true, clockwise from `fromDeg`. */
  sector: z.optional(
    z.object({ fromDeg: createRangeSchema(0, 360), toDeg: createRangeSchema(0, 360) }),
  ),
  /** The boat is in `sector`. `cause` stays `dragging`, because version 1.0 rejects any new value. */
  inSector: z.optional(z.boolean()),
  /** The greatest distance from the anchor. */
  maxDistM: z.optional(nonNegativeSchema),
  /** Time since the current alarm began, when the message was sent. */
  alarmAgeS: z.optional(nonNegativeSchema),
});

/** The response to `POST /pair`. */
export const pairingCredentialsSchema = z.object({ code: z.string(), secret: z.string() });

/** The response to `PUT /pair/{code}`. */
export const publishResponseSchema = z.object({
  watcherAgeS: z.nullable(nonNegativeSchema),
  seq: z.nullable(seqSchema),
});

/** The response to `GET /pair/{code}`. */
export const boatReportSchema = z.extend(boatMessageSchema, {
  ageS: nonNegativeSchema,
  watchToken: z.string(),
});

export const relayErrorSchema = z.object({
  error: z.enum([
    'bad-request',
    'wrong-secret',
    'unknown-code',
    'code-taken',
    'ended',
    'too-large',
    'too-many-tries',
    'relay-full',
  ]),
  message: z.string(),
});

export type BoatMessage = z.infer<typeof boatMessageSchema>;
export type PairingCredentials = z.infer<typeof pairingCredentialsSchema>;
export type PublishResponse = z.infer<typeof publishResponseSchema>;
export type BoatReport = z.infer<typeof boatReportSchema>;
export type RelayErrorCode = z.infer<typeof relayErrorSchema>['error'];
