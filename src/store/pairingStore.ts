import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { lastAlarmSchema, ticketSchema } from '../domain/relay/wire';
import type { Records } from './records';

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
  ending: z.array(z.extend(ticketSchema, { untilMs: z.nullable(z.number()) })),
});

/** `silent` is a watcher that has stopped reading; `refused` is a code that the relay disowns. */
type PairingStatus = 'waiting' | 'listening' | 'silent' | 'unreachable' | 'refused';

interface PairingState extends z.infer<typeof schema> {
  status: PairingStatus;
}

export const createPairingStore = (records: Records) =>
  records.keep(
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
    { key: 'pairing', version: 1, schema },
  );
