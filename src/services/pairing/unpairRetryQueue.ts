import { resumeDeadline, storeDeadline } from '../../domain/anchor/deadline';
import { RELAY_PERIOD_MS, type PairingCredentials } from '../../domain/relay/wire';
import type { FeatureContext } from '../featureContext';

/** A relay that restarts meanwhile needs the DELETE again, or the watcher would ring "Link lost". */
const REPEAT_DURATION_MS = 60_000;
/** Limits how long a boat with no network keeps its GPS running for the DELETE. */
const KEEP_ALIVE_DURATION_MS = 120_000;

/** Sends DELETE for each ended pairing every 10 s, until a minute after the first success. */
export function createUnpairRetryQueue({
  adapters,
  stores,
  elapsedClock,
  isStopped,
}: FeatureContext) {
  const { clock, relay } = adapters;
  const { getState, setState } = stores.pairing;
  /** When to stop repeating, on the monotonic clock. Null until the first success. */
  const deadlines = new Map<PairingCredentials, number | null>();
  let sentAtMs = -Infinity;
  let keepAliveUntilMs = -Infinity;

  const serializeQueue = () =>
    [...deadlines].map(([credentials, dueMs]) => ({
      ...credentials,
      untilMs: dueMs === null ? null : storeDeadline(dueMs, clock),
    }));

  async function sendDelete(credentials: PairingCredentials): Promise<void> {
    const response = await relay.end(credentials);
    const isSettled = response.ok || response.failure === 'wrong-secret';
    if (isStopped() || !isSettled || deadlines.get(credentials) !== null) return;
    deadlines.set(credentials, clock.monoMs() + REPEAT_DURATION_MS);
    setState({ ending: serializeQueue() });
  }

  function enqueueDelete(credentials: PairingCredentials, dueMs: number | null): void {
    deadlines.set(credentials, dueMs);
    sentAtMs = -Infinity;
    keepAliveUntilMs = clock.monoMs() + KEEP_ALIVE_DURATION_MS;
  }

  return {
    /** Moves the current pairing to the queue, in one write. */
    endPairing(): void {
      const { pairCode: code, secret } = getState();
      if (!code || !secret) return;
      enqueueDelete({ code, secret }, null);
      setState({
        ending: serializeQueue(),
        pairCode: null,
        secret: null,
        lastAlarm: null,
        lastRemoteSeen: null,
      });
    },

    needsKeepAlive: (): boolean => deadlines.size > 0 && clock.monoMs() < keepAliveUntilMs,

    handleTick(): void {
      if (elapsedClock.getElapsedMs() - sentAtMs < RELAY_PERIOD_MS) return;
      sentAtMs = elapsedClock.getElapsedMs();
      for (const [credentials, dueMs] of deadlines) {
        void sendDelete(credentials);
        if (dueMs === null || clock.monoMs() < dueMs) continue;
        deadlines.delete(credentials);
        setState({ ending: serializeQueue() });
      }
    },

    restoreQueue(): void {
      for (const { untilMs, ...credentials } of getState().ending) {
        const dueMs = untilMs === null ? null : resumeDeadline(untilMs, REPEAT_DURATION_MS, clock);
        enqueueDelete(credentials, dueMs);
      }
    },
  };
}
