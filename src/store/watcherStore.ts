import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { trailPointSchema, type TrailPoint } from '../domain/anchor/trail';
import {
  LINK_TIMEOUT_MS,
  remoteWatchSchema,
  type RemoteWatchState,
} from '../domain/relay/remoteWatch';
import type { Persistence } from './persistence';

const schema = z.object({
  /** Null unless this phone is watching a boat. */
  link: z.nullable(z.object({ code: z.string(), watchToken: z.string() })),
  /** `remoteWatch` with its times in wall time. Only a restart reads it. */
  checkpoint: z.nullable(remoteWatchSchema),
  /** The end of `trail` at the last checkpoint. */
  recentTrail: z.array(trailPointSchema),
  /** When to warn that the boat is still not armed, in wall time. */
  remindAtMs: z.nullable(z.number()),
  /** When the boat ended the last watch, until the user dismisses that message. */
  endedAt: z.nullable(z.iso.datetime()),
});

const version1Schema = z.looseObject({
  checkpoint: z.nullable(z.looseObject({ linkDueMs: z.number(), ringing: z.nullable(z.string()) })),
});

/** Version 1 held either the boat's alarm or "link-lost" in `ringing`, and had no `messageAtMs`. */
function migrateFromVersion1(data: unknown): unknown {
  const record = version1Schema.parse(data);
  if (!record.checkpoint) return record;
  const { linkDueMs, ringing } = record.checkpoint;
  const isLinkAlarmRinging = ringing === 'link-lost';
  return {
    ...record,
    checkpoint: {
      ...record.checkpoint,
      messageAtMs: linkDueMs - LINK_TIMEOUT_MS,
      ringing: isLinkAlarmRinging ? null : ringing,
      isLinkAlarmRinging,
    },
  };
}

export interface WatcherState extends z.infer<typeof schema> {
  remoteWatch: RemoteWatchState | null;
  trail: TrailPoint[];
  /** The relay responded to the latest request. */
  isRelayReachable: boolean;
  /** Without location this phone would stop polling with its screen off. */
  needsScreenOn: boolean;
}

export const createWatcherStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<WatcherState>(() => ({
      link: null,
      checkpoint: null,
      recentTrail: [],
      remindAtMs: null,
      endedAt: null,
      remoteWatch: null,
      trail: [],
      isRelayReachable: false,
      needsScreenOn: false,
    })),
    { key: 'watcher', version: 2, schema, migrations: { 1: migrateFromVersion1 } },
  );
