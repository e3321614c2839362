import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { TrailPoint } from '../domain/anchor/trail';
import { lookoutSchema, type Lookout } from '../domain/relay/lookout';
import type { Records } from './records';

const schema = z.object({
  /** Null unless this phone is watching a boat. */
  link: z.nullable(z.object({ code: z.string(), watchToken: z.string() })),
  /** The lookout, with its deadlines in wall time. Only a restart reads it. */
  checkpoint: z.nullable(lookoutSchema),
  /** When to say that the boat is still not armed, in wall time. */
  remindAtMs: z.nullable(z.number()),
  /** When the boat ended the last watch, until the user has taken note. */
  endedAt: z.nullable(z.iso.datetime()),
});

export interface WatcherState extends z.infer<typeof schema> {
  lookout: Lookout | null;
  trail: TrailPoint[];
  /** Without location this phone would stop listening with its screen off. */
  needsScreenOn: boolean;
}

export const createWatcherStore = (records: Records) =>
  records.keep(
    createStore<WatcherState>(() => ({
      link: null,
      checkpoint: null,
      remindAtMs: null,
      endedAt: null,
      lookout: null,
      trail: [],
      needsScreenOn: false,
    })),
    { key: 'watcher', version: 1, schema },
  );
