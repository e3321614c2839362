import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { isCoarseFix } from '../domain/fix/fix';
import { isActive, mobEventSchema, type MobEvent } from '../domain/mob';
import { getReachM, observationSchema, type Observation } from '../domain/mobObservation';
import type { Persistence } from './persistence';

const schema = z.object({
  /** The points of the latest emergency, oldest first, cancelled ones included. */
  events: z.array(mobEventSchema),
  /** Captured by a further press, and waiting for the user to add or drop it. */
  offered: z.nullable(mobEventSchema),
  followedId: z.nullable(z.string()),
  /** By event id: the fixes around each press whose point later fixes may still correct. */
  observationsById: z.record(z.string(), z.array(observationSchema)),
});

type MobRecord = z.infer<typeof schema>;

interface MobState extends MobRecord {
  /** `refusal` explains that MOB cannot work without location, and holds the press until it can. */
  showing: 'nothing' | 'screen' | 'refusal';
}

const eventSchemaV1 = z.omit(mobEventSchema, { pressWallMs: true, errorM: true });
const schemaV1 = z.object({
  events: z.array(eventSchemaV1),
  offered: z.nullable(eventSchemaV1),
  followedId: z.nullable(z.string()),
});

/** In version 1, a point was a single fix. */
function migrateFromV1(data: unknown): MobRecord {
  const { events, offered, followedId } = schemaV1.parse(data);
  const observationsById: MobRecord['observationsById'] = {};

  function migrateEvent(event: z.infer<typeof eventSchemaV1>): MobEvent {
    const { lat, lon, accM, fixOffsetMs: offsetMs } = event;
    const quality = isCoarseFix(event) ? 'coarse' : 'good';
    const observation: Observation | null =
      lat === null || lon === null || offsetMs === null
        ? null
        : { offsetMs, lat, lon, accM, quality, sogKn: null, cogDeg: null, reportedSogKn: null };
    if (event.approximate) observationsById[event.id] = observation ? [observation] : [];
    const errorM = observation && Math.ceil(getReachM(observation));
    return { ...event, pressWallMs: Date.parse(event.at), errorM };
  }

  return {
    events: events.map(migrateEvent),
    offered: offered && migrateEvent(offered),
    followedId,
    observationsById,
  };
}

/** A fix that changes no point is not worth a write. */
const canDeferWrite = (saved: MobRecord, current: MobRecord) =>
  saved.events === current.events &&
  saved.offered === current.offered &&
  saved.followedId === current.followedId;

export const createMobStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<MobState>(() => ({
      events: [],
      offered: null,
      followedId: null,
      observationsById: {},
      showing: 'nothing',
    })),
    { key: 'mob', version: 2, schema, migrations: { 1: migrateFromV1 }, canDeferWrite },
  );

/** The point that the arrow leads to: the user's choice, or else the newest. */
export function followedMob({ events, followedId }: MobState): MobEvent | null {
  const active = events.filter(isActive);
  return active.find((event) => event.id === followedId) ?? active.at(-1) ?? null;
}

export const hasActiveMob = ({ events }: MobState): boolean => events.some(isActive);
