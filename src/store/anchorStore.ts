import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { savedPositionSchema, type BoatPosition } from '../domain/anchor/boatPosition';
import { groundTackleSchema } from '../domain/anchor/radius';
import { checkpointSchema } from '../domain/anchor/rule';
import { sectorSchema } from '../domain/anchor/sector';
import { trailPointSchema, type TrailPoint } from '../domain/anchor/trail';
import {
  anchorWatchSchema,
  DEFAULT_RADIUS_M,
  exactRadiusSchema,
  getAlarmSubject,
  radiusSchema,
  ROLES,
} from '../domain/anchor/watch';
import type { Persistence } from './persistence';

const schema = z.object({
  role: z.enum(ROLES),
  /** Null until an anchor point is set. Disarming leaves it there, idle. */
  watch: z.nullable(anchorWatchSchema),
  /** The radius last chosen, which the next anchor starts with. */
  radiusM: radiusSchema,
  /** `radiusM` before it was rounded to whole metres. Read it through `getExactRadiusM`. */
  unroundedRadiusM: z.nullable(exactRadiusSchema),
  /** What the last suggested radius was worked out from. */
  tackle: z.nullable(groundTackleSchema),
  /** Where the rule had got to at most 15 s ago, with its deadlines in wall time. */
  checkpoint: z.nullable(checkpointSchema),
  /** `boatPosition` and the end of `trail` at the last checkpoint. */
  savedPosition: z.nullable(savedPositionSchema),
  recentTrail: z.array(trailPointSchema),
  sector: z.nullable(sectorSchema),
  /** The anchor was dropped on a coarse or wild fix, and the user has not checked it since. */
  isAnchorUncertain: z.boolean(),
  /** When this watch's latest alarm began, in wall time. Ringing again after a snooze keeps it. */
  alarmStartedAtMs: z.nullable(z.number()),
  /** The latest dragging alarm is for the keep-out sector. */
  isSectorAlarm: z.boolean(),
});

interface AnchorState extends z.infer<typeof schema> {
  /** The newest good fix, usable coarse fix, or fix that raised an alarm. */
  boatPosition: BoatPosition | null;
  trail: TrailPoint[];
}

/** The radius to display, send and raise the alarm at. One chosen in feet is not whole metres. */
export function getExactRadiusM({ watch, radiusM, unroundedRadiusM }: AnchorState): number {
  const roundedM = watch?.radiusM ?? radiusM;
  const isCurrent = unroundedRadiusM !== null && Math.round(unroundedRadiusM) === roundedM;
  return isCurrent ? unroundedRadiusM : roundedM;
}

/** Null until an anchor point is set. It is a new object each time, so views use `useSwingArea`. */
export function getSwingArea(anchor: AnchorState) {
  const { watch, sector } = anchor;
  return watch && { lat: watch.lat, lon: watch.lon, radiusM: getExactRadiusM(anchor), sector };
}

/** Changes with the watch's state and cause, and when a sector alarm becomes a dragging alarm. */
export const getWatchStateKey = ({ watch, checkpoint }: AnchorState): string | null =>
  watch && `${watch.state} ${watch.cause} ${checkpoint?.circleRun !== undefined}`;

/** What the boat rings for, or rang for before it was acknowledged. */
export const getBoatAlarmSubject = ({ watch, isSectorAlarm }: AnchorState) =>
  getAlarmSubject(watch?.cause ?? null, isSectorAlarm);

/** The anchor is down, but the watch is not armed. */
export const isAnchorIdle = ({ role, watch }: AnchorState): boolean =>
  role === 'boat' && watch?.state === 'idle';

/** The fields that belong to one anchor, as they are while there is none. */
export const NO_ANCHOR = {
  watch: null,
  sector: null,
  boatPosition: null,
  savedPosition: null,
  trail: [],
  recentTrail: [],
} satisfies Partial<AnchorState>;

export const createAnchorStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<AnchorState>(() => ({
      role: 'boat',
      ...NO_ANCHOR,
      radiusM: DEFAULT_RADIUS_M,
      unroundedRadiusM: null,
      tackle: null,
      checkpoint: null,
      isAnchorUncertain: false,
      alarmStartedAtMs: null,
      isSectorAlarm: false,
    })),
    { key: 'anchor', version: 1, schema },
  );
