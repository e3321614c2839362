import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { FeedFix } from '../domain/fix/fix';
import type { Persistence } from './persistence';

const schema = z.object({
  /** The last position of any quality, saved once a minute. */
  lastKnown: z.nullable(z.object({ lat: z.number(), lon: z.number(), wallMs: z.number() })),
  /** Likewise the last good fix, from which a MOB press can reckon straight after a restart. */
  lastGoodFix: z.nullable(
    z.object({
      lat: z.number(),
      lon: z.number(),
      wallMs: z.number(),
      accM: z.nullable(z.number()),
      sogKn: z.nullable(z.number()),
      cogDeg: z.nullable(z.number()),
      reportedSogKn: z.nullable(z.number()),
    }),
  ),
});

export interface PositionState extends z.infer<typeof schema> {
  /** The newest fix to show. Its `quality` says how far it can be trusted. */
  fix: FeedFix | null;
  /** When `fix` was measured, on the phone's wall clock, which also runs during deep sleep. */
  fixWallMs: number | null;
  /** That fix is at most 5 s old. */
  live: boolean;
}

export const createPositionStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<PositionState>(() => ({
      fix: null,
      fixWallMs: null,
      live: false,
      lastKnown: null,
      lastGoodFix: null,
    })),
    { key: 'position', version: 1, schema },
  );
