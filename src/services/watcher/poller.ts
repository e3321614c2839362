import { RELAY_PERIOD_MS, RELAY_RETRY_MS, type BoatReport } from '../../domain/relay/wire';
import type { ReadOptions } from '../../ports/relay';
import type { WatcherState } from '../../store/watcherStore';
import type { Core } from '../core';

/** A held request that the network has lost would take 18 s to time out: too long to be deaf. */
const ASK_AGAIN_AFTER_MS = RELAY_PERIOD_MS + 1500;

interface Listener {
  onReport(report: BoatReport): void;
  onEnded(): void;
}

/**
 * Returns a function to call on every tick. It keeps a request waiting at the relay for as long as
 * this link is the store's. Every failure but the end of the watch is just silence.
 */
export function createPoller(
  { adapters: { clock, relay }, stores, isStopped }: Core,
  link: NonNullable<WatcherState['link']>,
  { onReport, onEnded }: Listener,
): () => void {
  /** Of the message that the relay has, which after its restart may be older than the newest. */
  let after: ReadOptions['after'];
  let dueMs = -Infinity;
  let requests = 0;

  async function poll(): Promise<void> {
    const request = (requests += 1);
    const asked = { after, atMs: clock.monoMs() };
    dueMs = asked.atMs + ASK_AGAIN_AFTER_MS;
    const answer = await relay.read(link.code, { after, watchToken: link.watchToken });
    if (isStopped() || stores.watcher.getState().link !== link) return;
    if (!answer.ok && answer.failure === 'ended') return onEnded();

    if (request === requests) {
      if (answer.ok) after = answer.value.sentAt;
      // Only news earns an immediate request, so a relay that cannot hold one is not hammered.
      dueMs = after === asked.after ? asked.atMs + RELAY_RETRY_MS : -Infinity;
    }
    if (answer.ok) onReport(answer.value);
    pollIfDue();
  }

  function pollIfDue(): void {
    if (clock.monoMs() >= dueMs) poll().catch(console.error);
  }

  return pollIfDue;
}
