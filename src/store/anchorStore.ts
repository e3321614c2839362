import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { groundTackleSchema } from '../domain/anchor/radius';
import { checkpointSchema } from '../domain/anchor/rule';
import type { TrailPoint } from '../domain/anchor/trail';
import { anchorWatchSchema, DEFAULT_RADIUS_M, radiusSchema, ROLES } from '../domain/anchor/watch';
import type { FeedFix } from '../domain/fix/fix';
import type { Persistence } from './persistence';

const schema = z.object({
  role: z.enum(ROLES),
  /** Null until an anchor point is set. Disarming leaves it there, idle. */
  watch: z.nullable(anchorWatchSchema),
  /** The radius last chosen, which the next anchor starts with. */
  radiusM: radiusSchema,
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

export const createAnchorStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<AnchorState>(() => ({
      role: 'boat',
      watch: null,
      radiusM: DEFAULT_RADIUS_M,
      tackle: null,
      checkpoint: null,
      evaluatedFix: null,
      trail: [],
    })),
    { key: 'anchor', version: 1, schema },
  );
