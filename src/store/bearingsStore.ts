import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { bearingSchema, type BearingTarget } from '../domain/bearing';
import type { BearingPlot } from '../domain/bearingPlot';
import type { Sight } from '../domain/bearingSight';
import type { Persistence } from './persistence';

const schema = z.object({
  /** Newest first. */
  taken: z.array(bearingSchema),
  /** The bearings whose position lines are on the chart, newest first. */
  plottedIds: z.array(z.string()),
});

const version1Schema = z.object({ taken: z.array(z.omit(bearingSchema, { isDisturbed: true })) });

/** Version 1 did not record interference. */
const migrateVersion1 = (data: unknown) => ({
  taken: version1Schema.parse(data).taken.map((bearing) => ({ ...bearing, isDisturbed: false })),
});

interface BearingsState extends z.infer<typeof schema> {
  /** What "Take bearing" would save now; null unless the user is aiming and a compass answers. */
  sight: Sight | null;
  /** The object to which the next bearing will be linked. */
  target: BearingTarget | null;
  /** Computed from `plottedIds`. */
  plot: BearingPlot | null;
}

export const createBearingsStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<BearingsState>(() => ({
      taken: [],
      plottedIds: [],
      sight: null,
      target: null,
      plot: null,
    })),
    // Version 3 adds a bearing's optional `object`.
    { key: 'bearings', version: 3, schema, migrations: { 1: migrateVersion1, 2: (data) => data } },
  );
