import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { groundTackleSchema } from '../domain/anchor/radius';
import { checkpointSchema } from '../domain/anchor/rule';
import type { TrailPoint } from '../domain/anchor/trail';
import {
  anchorWatchSchema,
  DEFAULT_RADIUS_M,
  exactRadiusSchema,
  radiusSchema,
  ROLES,
} from '../domain/anchor/watch';
import type { FeedFix } from '../domain/fix/fix';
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
});

interface AnchorState extends z.infer<typeof schema> {
  /** The newest fix that the running watch could evaluate, jumps included. */
  evaluatedFix: FeedFix | null;
  trail: TrailPoint[];
}

/** The radius to display, send and raise the alarm at. One chosen in feet is not whole metres. */
export function getExactRadiusM({ watch, radiusM, unroundedRadiusM }: AnchorState): number {
  const roundedM = watch?.radiusM ?? radiusM;
  const isCurrent = unroundedRadiusM !== null && Math.round(unroundedRadiusM) === roundedM;
  return isCurrent ? unroundedRadiusM : roundedM;
}

export const createAnchorStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<AnchorState>(() => ({
      role: 'boat',
      watch: null,
      radiusM: DEFAULT_RADIUS_M,
      unroundedRadiusM: null,
      tackle: null,
      checkpoint: null,
      evaluatedFix: null,
      trail: [],
    })),
    { key: 'anchor', version: 1, schema },
  );
