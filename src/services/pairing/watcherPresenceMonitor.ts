import { getRemainingAfterSleepMs } from '../../domain/anchor/deadline';
import type { PublishResponse } from '../../domain/relay/wire';
import type { RelayFailure, RelayResponse } from '../../ports/relay';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

/** Three of a watcher's polls. */
const MAX_LISTENING_AGE_S = 30;
/** Long enough for both phones to reconnect to a restarted relay. */
const WATCHER_TIMEOUT_MS = 120_000;
/** Time allowed for news of the watcher after deep sleep or a clock change. */
const WATCHER_GRACE_MS = 60_000;

const INVALID_CODE_FAILURES: RelayFailure[] = ['wrong-secret', 'code-taken', 'ended'];

/** Tracks whether a watcher is polling, since one with a flat battery cannot report it. */
export function createWatcherPresenceMonitor(
  { adapters: { clock }, stores, elapsedClock }: FeatureContext,
  alarm: AlarmService,
) {
  const { getState, setState } = stores.pairing;
  /** Deadline for the watcher's next poll, on the monotonic clock. Null until one has joined. */
  let watcherDueMs: number | null = null;
  const takeUnaccountedSleepMs = elapsedClock.createSleepCounter();

  function applySleep(): void {
    const sleptMs = takeUnaccountedSleepMs();
    if (watcherDueMs === null || sleptMs === 0) return;
    const monoMs = clock.monoMs();
    watcherDueMs =
      monoMs + getRemainingAfterSleepMs(watcherDueMs - monoMs, sleptMs, WATCHER_GRACE_MS);
  }

  function updateWarning(): void {
    applySleep();
    if (getState().lastRemoteSeen) watcherDueMs ??= clock.monoMs() + WATCHER_TIMEOUT_MS;
    else watcherDueMs = null;
    if (watcherDueMs !== null && clock.monoMs() >= watcherDueMs) {
      alarm.raiseAlert({ kind: 'watcher-gone' });
    } else {
      alarm.clearAlert('watcher-gone');
    }
  }

  return {
    updateWarning,

    handleResponse(response: RelayResponse<PublishResponse>): void {
      if (!response.ok) {
        const isCodeInvalid = INVALID_CODE_FAILURES.includes(response.failure);
        return setState({ status: isCodeInvalid ? 'refused' : 'unreachable' });
      }
      const { watcherAgeS } = response.value;
      if (watcherAgeS === null) {
        return setState({ status: getState().lastRemoteSeen ? 'silent' : 'waiting' });
      }
      const isListening = watcherAgeS <= MAX_LISTENING_AGE_S;
      const lastRemoteSeen = new Date(clock.nowMs() - watcherAgeS * 1000).toISOString();
      setState({ status: isListening ? 'listening' : 'silent', lastRemoteSeen });
      applySleep();
      if (isListening) watcherDueMs = clock.monoMs() - watcherAgeS * 1000 + WATCHER_TIMEOUT_MS;
      updateWarning();
    },
  };
}
