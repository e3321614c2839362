import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { isActive, mobEventSchema, type MobEvent } from '../domain/mob';
import type { Persistence } from './persistence';

const schema = z.object({
  /** The points of the latest emergency, oldest first, cancelled ones included. */
  events: z.array(mobEventSchema),
  /** Captured by a further press, and waiting for the user to add or drop it. */
  offered: z.nullable(mobEventSchema),
  followedId: z.nullable(z.string()),
});

interface MobState extends z.infer<typeof schema> {
  /** `refusal` explains that MOB cannot work without location. */
  showing: 'nothing' | 'screen' | 'refusal';
}

export const createMobStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<MobState>(() => ({
      events: [],
      offered: null,
      followedId: null,
      showing: 'nothing',
    })),
    { key: 'mob', version: 1, schema },
  );

/** The point that the arrow leads to: the user's choice, or else the newest. */
export function followedMob({ events, followedId }: MobState): MobEvent | null {
  const active = events.filter(isActive);
  return active.find((event) => event.id === followedId) ?? active.at(-1) ?? null;
}
