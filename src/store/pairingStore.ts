import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { lastAlarmSchema, pairingCredentialsSchema } from '../domain/relay/wire';
import type { Persistence } from './persistence';

const schema = z.object({
  /** Set, with its secret, only once the relay has taken a first message. */
  pairCode: z.nullable(z.string()),
  secret: z.nullable(z.string()),
  /** Of the last message sent. */
  seq: z.int(),
  lastAlarm: z.nullable(lastAlarmSchema),
  /** When a watcher last read. */
  lastRemoteSeen: z.nullable(z.iso.datetime()),
  /** When to say that the watch is still not armed, in wall time. */
  remindAtMs: z.nullable(z.number()),
  /** Ended pairings that the relay is still being told of: until this wall time, once it has heard. */
  ending: z.array(
    z.extend(pairingCredentialsSchema, {
      untilMs: z.nullable(z.number()),
      /** Nobody waits for this DELETE, so it raises no warning and does not keep the app running. */
      isOptional: z.optional(z.boolean()),
    }),
  ),
});

/** `silent` is a watcher that has stopped reading; `refused` is a code that the relay rejects. */
type PairingStatus = 'waiting' | 'listening' | 'silent' | 'unreachable' | 'refused';

type PairingRecord = z.infer<typeof schema>;

interface PairingState extends PairingRecord {
  status: PairingStatus;
}

export const isPaired = ({ pairCode }: PairingState): boolean => pairCode !== null;

export const hasWatcherJoined = ({ lastRemoteSeen }: PairingState): boolean =>
  lastRemoteSeen !== null;

/** How far `seq` may run ahead of its stored value. */
export const MAX_UNSAVED_SEQ_COUNT = 50;
const MAX_UNSAVED_LAST_SEEN_MS = 10 * 60_000;

/** `seq` and `lastRemoteSeen` change with every message, and storing each would wear the flash. */
function canDeferWrite(saved: PairingRecord, current: PairingRecord): boolean {
  const { seq, lastRemoteSeen } = saved;
  const parseTimeMs = (time: string | null) => (time === null ? 0 : Date.parse(time));
  const lastSeenChangeMs = Math.abs(
    parseTimeMs(current.lastRemoteSeen) - parseTimeMs(lastRemoteSeen),
  );
  return (
    shallow(saved, { ...current, seq, lastRemoteSeen }) &&
    current.seq - seq < MAX_UNSAVED_SEQ_COUNT &&
    lastSeenChangeMs < MAX_UNSAVED_LAST_SEEN_MS
  );
}

export const createPairingStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<PairingState>(() => ({
      pairCode: null,
      secret: null,
      seq: 0,
      lastAlarm: null,
      lastRemoteSeen: null,
      remindAtMs: null,
      ending: [],
      status: 'waiting',
    })),
    { key: 'pairing', version: 1, schema, canDeferWrite },
  );
