import { RELAY_PERIOD_MS, RELAY_RETRY_MS, type BoatReport } from '../../domain/relay/wire';
import type { ReadOptions } from '../../ports/relay';
import type { WatcherState } from '../../store/watcherStore';
import type { FeatureContext } from '../featureContext';

/** A held request that the network has lost would take 18 s to time out, so it is replaced sooner. */
const HELD_REQUEST_TIMEOUT_MS = RELAY_PERIOD_MS + 1500;
/** On a slow link, the response to one request can arrive after the next has been sent. */
const MAX_UNANSWERED_REQUESTS = 2;

interface PollListener {
  onReport(report: BoatReport): void;
  /** For a response that waited through deep sleep, and so understates `ageS`. */
  onDelayedReport(report: BoatReport): void;
  onEnded(): void;
  /** Called before the other listeners, and also when requests get no response. */
  onReachability(isRelayReachable: boolean): void;
}

/**
 * Returns a function to call on every tick. It keeps a request pending at the relay while `link` is
 * the store's current link. Any failure other than `ended` counts as no message.
 */
export function createPoller(
  { adapters: { clock, relay }, stores, elapsedClock, logger, isStopped }: FeatureContext,
  link: NonNullable<WatcherState['link']>,
  { onReport, onDelayedReport, onEnded, onReachability }: PollListener,
): () => void {
  /** `sentAt` of the relay's message, which after a relay restart may be older than the newest. */
  let after: ReadOptions['after'];
  let dueMs = -Infinity;
  let requestCount = 0;
  let requestsSinceResponse = 0;
  let sleptMsAtLastRequest = elapsedClock.getSleptMs();

  async function pollRelay(): Promise<void> {
    requestCount += 1;
    const request = {
      number: requestCount,
      after,
      sentAtMs: clock.monoMs(),
      sleptMs: elapsedClock.getSleptMs(),
    };
    sleptMsAtLastRequest = request.sleptMs;
    dueMs = request.sentAtMs + HELD_REQUEST_TIMEOUT_MS;
    requestsSinceResponse += 1;
    const response = await relay.read(link.code, { after, watchToken: link.watchToken });
    if (isStopped() || stores.watcher.getState().link !== link) return;
    if (!response.ok && response.failure === 'ended') return onEnded();

    if (elapsedClock.getSleptMs() > request.sleptMs) {
      if (response.ok) onDelayedReport(response.value);
      return pollIfDue();
    }

    // A restarted relay does not know the code until the boat sends again.
    const isRelayReachable = response.ok || response.failure === 'unknown-code';
    if (isRelayReachable) requestsSinceResponse = 0;
    if (isRelayReachable || request.number === requestCount) onReachability(isRelayReachable);

    if (request.number === requestCount) {
      if (response.ok) after = response.value.sentAt;
      // Only a new message is followed at once, in case the relay does not hold requests.
      dueMs = after === request.after ? request.sentAtMs + RELAY_RETRY_MS : -Infinity;
    }
    if (response.ok) onReport(response.value);
    pollIfDue();
  }

  function pollIfDue(): void {
    const hasSlept = elapsedClock.getSleptMs() > sleptMsAtLastRequest;
    // The app may be awake only briefly, so the relay must not hold this request.
    if (hasSlept) after = undefined;
    const isDue = clock.monoMs() >= dueMs;
    if (isDue && requestsSinceResponse >= MAX_UNANSWERED_REQUESTS) onReachability(false);
    if (hasSlept || isDue) {
      pollRelay().catch(logger.createErrorHandler('relay', 'poll relay'));
    }
  }

  return pollIfDue;
}
