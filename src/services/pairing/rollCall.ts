import type { Receipt } from '../../domain/relay/wire';
import { t } from '../../i18n';
import type { RelayAnswer, RelayFailure } from '../../ports/relay';
import type { Alarm } from '../alarm';
import type { Core } from '../core';

const NOTIFICATION_ID = 'watcher-gone';
/** Three of a watcher's polls. */
const LISTENING_WITHIN_S = 30;
/** Long enough for both phones to find a restarted relay again. */
const WARN_AFTER_MS = 120_000;

const DISOWNED: RelayFailure[] = ['wrong-secret', 'code-taken', 'ended'];

/** Follows whether a watcher is listening. One whose phone has gone flat cannot say so itself. */
export function createRollCall({ adapters: { clock, notifications }, stores }: Core, alarm: Alarm) {
  const { getState, setState } = stores.pairing;
  /** Infinity once the warning has been given. */
  let warnAtMs: number | null = null;

  function expectWatcherBy(dueMs: number | null): void {
    if (warnAtMs === Infinity) notifications.cancel(NOTIFICATION_ID).catch(console.error);
    warnAtMs = dueMs;
  }

  return {
    note(answer: RelayAnswer<Receipt>): void {
      if (!answer.ok) {
        return setState({ status: DISOWNED.includes(answer.failure) ? 'refused' : 'unreachable' });
      }
      const { watcherAgeS } = answer.value;
      if (watcherAgeS === null) {
        return setState({ status: getState().lastRemoteSeen ? 'silent' : 'waiting' });
      }
      const listening = watcherAgeS <= LISTENING_WITHIN_S;
      const lastRemoteSeen = new Date(clock.nowMs() - watcherAgeS * 1000).toISOString();
      setState({ status: listening ? 'listening' : 'silent', lastRemoteSeen });
      if (listening) expectWatcherBy(clock.monoMs() - watcherAgeS * 1000 + WARN_AFTER_MS);
    },

    /** Call it on every tick. */
    tend(): void {
      if (!getState().lastRemoteSeen) return expectWatcherBy(null);
      warnAtMs ??= clock.monoMs() + WARN_AFTER_MS;
      if (clock.monoMs() < warnAtMs) return;
      warnAtMs = Infinity;
      const title = t('pairing.watcherGone.title');
      alarm.warn({ id: NOTIFICATION_ID, title, body: t('pairing.watcherGone.body') });
    },
  };
}
