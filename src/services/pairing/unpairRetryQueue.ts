import { resumeDeadline, storeDeadline } from '../../domain/anchor/deadline';
import { RELAY_PERIOD_MS, type PairingCredentials } from '../../domain/relay/wire';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

/** A relay that restarts meanwhile needs the DELETE again, or the watcher would ring "Link lost". */
const REPEAT_DURATION_MS = 60_000;
/** Limits how long a boat with no network keeps its GPS running for the DELETE. */
const KEEP_ALIVE_DURATION_MS = 120_000;

interface PendingDelete {
  credentials: PairingCredentials;
  /** When to stop repeating, on the monotonic clock. Null until the first success. */
  dueMs: number | null;
  isOptional: boolean;
  hasFailed: boolean;
}

/**
 * Sends DELETE for each ended pairing every 10 s, until a minute after the first success. It warns
 * while a watcher has not been told.
 */
export function createUnpairRetryQueue(
  { adapters, stores, elapsedClock, isStopped }: FeatureContext,
  alarm: AlarmService,
) {
  const { clock, relay } = adapters;
  const { getState, setState } = stores.pairing;
  let queue: PendingDelete[] = [];
  let sentAtMs = -Infinity;
  let keepAliveUntilMs = -Infinity;

  const serializeQueue = () =>
    queue.map(({ credentials, dueMs, isOptional }) => ({
      ...credentials,
      untilMs: dueMs === null ? null : storeDeadline(dueMs, clock),
      isOptional,
    }));

  function updateWarning(): void {
    if (
      queue.some(({ dueMs, hasFailed, isOptional }) => dueMs === null && hasFailed && !isOptional)
    ) {
      alarm.raiseAlert({ kind: 'watcher-not-told' });
    } else {
      alarm.clearAlert('watcher-not-told');
    }
  }

  async function sendDelete(pending: PendingDelete): Promise<void> {
    const response = await relay.end(pending.credentials);
    if (isStopped() || pending.dueMs !== null) return;
    if (response.ok || response.failure === 'wrong-secret') {
      pending.dueMs = clock.monoMs() + REPEAT_DURATION_MS;
      setState({ ending: serializeQueue() });
    } else {
      pending.hasFailed = true;
    }
    updateWarning();
  }

  function enqueueDelete(pending: Omit<PendingDelete, 'hasFailed'>): void {
    queue.push({ ...pending, hasFailed: false });
    sentAtMs = -Infinity;
    if (!pending.isOptional) keepAliveUntilMs = clock.monoMs() + KEEP_ALIVE_DURATION_MS;
  }

  return {
    /** Moves the current pairing to the queue, in one write. */
    endPairing({ isOptional }: { isOptional: boolean }): void {
      const { pairCode: code, secret } = getState();
      if (!code || !secret) return;
      enqueueDelete({ credentials: { code, secret }, dueMs: null, isOptional });
      setState({
        ending: serializeQueue(),
        pairCode: null,
        secret: null,
        lastAlarm: null,
        lastRemoteSeen: null,
      });
    },

    /** The DELETE is still repeated. */
    dismissWarning(): void {
      for (const pending of queue) pending.isOptional = true;
      setState({ ending: serializeQueue() });
      updateWarning();
    },

    needsKeepAlive: (): boolean => queue.length > 0 && clock.monoMs() < keepAliveUntilMs,

    handleTick(): void {
      if (elapsedClock.getElapsedMs() - sentAtMs < RELAY_PERIOD_MS) return;
      sentAtMs = elapsedClock.getElapsedMs();
      for (const pending of queue) void sendDelete(pending);
      const remaining = queue.filter(({ dueMs }) => dueMs === null || clock.monoMs() < dueMs);
      if (remaining.length === queue.length) return;
      queue = remaining;
      setState({ ending: serializeQueue() });
    },

    restoreQueue(): void {
      for (const { untilMs, isOptional = false, ...credentials } of getState().ending) {
        const dueMs = untilMs === null ? null : resumeDeadline(untilMs, REPEAT_DURATION_MS, clock);
        enqueueDelete({ credentials, dueMs, isOptional });
      }
    },
  };
}
