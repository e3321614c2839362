import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { bearingSchema } from '../domain/bearing';
import type { Sight } from '../domain/bearingSight';
import type { Persistence } from './persistence';

const schema = z.object({
  /** Newest first. */
  taken: z.array(bearingSchema),
});

interface BearingsState extends z.infer<typeof schema> {
  /** What "Take bearing" would save now; null unless the user is aiming and a compass answers. */
  sight: Sight | null;
}

export const createBearingsStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<BearingsState>(() => ({ taken: [], sight: null })),
    { key: 'bearings', version: 1, schema },
  );
