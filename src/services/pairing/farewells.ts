import { resumeDeadline, storeDeadline } from '../../domain/anchor/deadline';
import { RELAY_PERIOD_MS, type Ticket } from '../../domain/relay/wire';
import type { Core } from '../core';

/** A relay that restarts meanwhile must hear it again, or the watcher would ring "Link lost". */
const REPEAT_FOR_MS = 60_000;
/** A boat that sails off with no network should not keep its GPS running for this. */
const STAY_AWAKE_MS = 120_000;

/** Tells the relay that a pairing has ended: every 10 s, until a minute after it first heard. */
export function createFarewells({ adapters: { clock, relay }, stores, isStopped }: Core) {
  const { getState, setState } = stores.pairing;
  const deadlines = new Map<Ticket, number | null>();
  let sentMs = -Infinity;
  let awakeUntilMs = -Infinity;

  const toStore = () => ({
    ending: [...deadlines].map(([ticket, dueMs]) => ({
      ...ticket,
      untilMs: dueMs === null ? null : storeDeadline(dueMs, clock),
    })),
  });

  async function tell(ticket: Ticket): Promise<void> {
    const answer = await relay.end(ticket);
    const heard = answer.ok || answer.failure === 'wrong-secret';
    if (isStopped() || !heard || deadlines.get(ticket) !== null) return;
    deadlines.set(ticket, clock.monoMs() + REPEAT_FOR_MS);
    setState(toStore());
  }

  function begin(ticket: Ticket, dueMs: number | null): void {
    deadlines.set(ticket, dueMs);
    sentMs = -Infinity;
    awakeUntilMs = clock.monoMs() + STAY_AWAKE_MS;
  }

  return {
    /** Moves the present pairing to the ended ones, in one write. */
    endPairing(): void {
      const { pairCode: code, secret } = getState();
      if (!code || !secret) return;
      begin({ code, secret }, null);
      setState({
        ...toStore(),
        pairCode: null,
        secret: null,
        lastAlarm: null,
        lastRemoteSeen: null,
      });
    },

    needsAppAwake: (): boolean => deadlines.size > 0 && clock.monoMs() < awakeUntilMs,

    /** Call it on every tick. */
    tend(): void {
      const monoMs = clock.monoMs();
      if (monoMs - sentMs < RELAY_PERIOD_MS) return;
      sentMs = monoMs;
      for (const [ticket, dueMs] of deadlines) {
        void tell(ticket);
        if (dueMs === null || monoMs < dueMs) continue;
        deadlines.delete(ticket);
        setState(toStore());
      }
    },

    resume(): void {
      for (const { untilMs, ...ticket } of getState().ending) {
        begin(ticket, untilMs === null ? null : resumeDeadline(untilMs, REPEAT_FOR_MS, clock));
      }
    },
  };
}
