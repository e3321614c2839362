import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { bearingSchema } from '../domain/bearing';
import type { Sight } from '../domain/bearingSight';
import type { Persistence } from './persistence';

const schema = z.object({
  /** Newest first. */
  taken: z.array(bearingSchema),
});

const version1Schema = z.object({ taken: z.array(z.omit(bearingSchema, { isDisturbed: true })) });

/** Version 1 did not record interference. */
const migrateVersion1 = (data: unknown) => ({
  taken: version1Schema.parse(data).taken.map((bearing) => ({ ...bearing, isDisturbed: false })),
});

interface BearingsState extends z.infer<typeof schema> {
  /** What "Take bearing" would save now; null unless the user is aiming and a compass answers. */
  sight: Sight | null;
}

export const createBearingsStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<BearingsState>(() => ({ taken: [], sight: null })),
    { key: 'bearings', version: 2, schema, migrations: { 1: migrateVersion1 } },
  );
