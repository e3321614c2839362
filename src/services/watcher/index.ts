import { batteryWorry } from '../../domain/anchor/battery';
import { resumeDeadline, storeDeadline } from '../../domain/anchor/deadline';
import { extendTrail } from '../../domain/anchor/trail';
import { GOOD_ACCURACY_M } from '../../domain/fix/fix';
import {
  beginLookout,
  lookoutAfterAcknowledge,
  lookoutAfterReport,
  lookoutAfterTick,
  withDeadlines,
  type Lookout,
} from '../../domain/relay/lookout';
import { batteryOf, distanceFromAnchorM } from '../../domain/relay/message';
import { parseCode } from '../../domain/relay/pairCode';
import type { BoatMessage, BoatReport } from '../../domain/relay/wire';
import { t } from '../../i18n';
import type { RelayFailure } from '../../ports/relay';
import type { WatcherState } from '../../store/watcherStore';
import type { Alarm } from '../alarm';
import type { Core } from '../core';
import { createArmReminder } from '../pairing/armReminder';
import { createPoller } from './poller';
import { keepScreenOnIfNeeded } from './screenOn';

const ENDED_NOTIFICATION_ID = 'watch-ended';
/** While no message comes, this is how soon stored deadlines follow a change of the phone's clock. */
const CHECKPOINT_EVERY_MS = 15_000;

/** The second phone, which rings for a boat's alarm and for its silence. */
export function createWatcher(core: Core, alarm: Alarm) {
  const { adapters, stores, ticker, duties, follow, notify, onStop, isStopped } = core;
  const { clock, notifications, relay } = adapters;
  const { getState, setState } = stores.watcher;
  const reminder = createArmReminder(core, alarm, 'watcher', stores.watcher);
  let pollIfDue: (() => void) | null = null;
  let storedAtWallMs = -Infinity;

  function takeNote(message: BoatMessage, before: BoatMessage | undefined): void {
    const battery = batteryOf(message);
    if (battery && batteryWorry(battery) > batteryWorry(before ? batteryOf(before) : null)) {
      const title = t('pairing.boatBattery.title', { pct: battery.pct });
      alarm.warn({ id: 'boat-battery', title, body: t('pairing.boatBattery.body') });
    }
    // Disarming ends the pairing, so a boat that falls back to idle has lost its watch.
    if (message.state === 'idle' && before && before.state !== 'idle') reminder.remind();
    if (message.pos && (message.pos.accM ?? 0) <= GOOD_ACCURACY_M) {
      setState({
        trail: extendTrail(getState().trail, { ...message.pos, monoMs: clock.monoMs() }),
      });
    }
  }

  /** Keeps the alarm, the store and its record in step with the rule. The noise comes first. */
  function keep(lookout: Lookout): void {
    const { ringing: cause, message } = lookout;
    const before = getState().lookout;
    if (!cause) alarm.clear('watcher');
    else
      alarm.raise('watcher', {
        cause,
        distM: distanceFromAnchorM(message),
        radiusM: message.radius,
      });

    if (lookout === before && Math.abs(clock.nowMs() - storedAtWallMs) < CHECKPOINT_EVERY_MS)
      return;
    storedAtWallMs = clock.nowMs();
    setState({
      lookout,
      checkpoint: withDeadlines(lookout, (dueMs) => storeDeadline(dueMs, clock)),
    });
    if (message !== before?.message) takeNote(message, before?.message);
  }

  function advance(step: (lookout: Lookout, monoMs: number) => Lookout): void {
    const { lookout } = getState();
    if (lookout) keep(step(lookout, clock.monoMs()));
  }

  const leave = () => setState({ link: null, lookout: null, checkpoint: null, trail: [] });

  function handleReport(report: BoatReport): void {
    const previousMessage = getState().lookout?.message;
    advance((lookout, monoMs) => lookoutAfterReport(lookout, report, monoMs));
    if (getState().lookout?.message !== previousMessage) alarm.reportInput();
  }

  function onEnded(): void {
    setState({ endedAt: new Date(clock.nowMs()).toISOString() });
    leave();
    const title = t('pairing.ended.title');
    notify({ text: title });
    notifications
      .show({ id: ENDED_NOTIFICATION_ID, kind: 'news', title, body: t('pairing.ended.body') })
      .catch(console.error);
  }

  function onLink(link: WatcherState['link']): void {
    if (!link) alarm.clear('watcher');
    alarm.setOnWatch('watcher', link !== null);
    duties.set('watcher', link !== null);
    pollIfDue = link && createPoller(core, link, { onReport: handleReport, onEnded });
    tend();
  }

  function tend(): void {
    advance(lookoutAfterTick);
    reminder.tend(getState().lookout?.message.state === 'idle');
    pollIfDue?.();
  }

  function dismissEnded(): void {
    setState({ endedAt: null });
    notifications.cancel(ENDED_NOTIFICATION_ID).catch(console.error);
  }

  return {
    /** Starts watching the boat with this typed or scanned code. Resolves to what went wrong, or null. */
    async join(text: string): Promise<RelayFailure | null> {
      const code = parseCode(text);
      if (!code) return 'unknown-code';
      const answer = await relay.read(code);
      if (!answer.ok) return answer.failure;
      if (isStopped() || getState().link || stores.anchor.getState().role !== 'watcher')
        return null;
      keep(beginLookout(answer.value, clock.monoMs()));
      setState({ link: { code, watchToken: answer.value.watchToken } });
      dismissEnded();
      return null;
    },

    /** Stops watching on this phone. The boat's own watch carries on. */
    leave,
    dismissEnded,

    start(): void {
      const { link, checkpoint } = getState();
      if (link && checkpoint) {
        keep(
          withDeadlines(checkpoint, (dueMs, lengthMs) => resumeDeadline(dueMs, lengthMs, clock)),
        );
      }
      onStop(ticker.onTick(tend));
      onStop(alarm.onAcknowledge('watcher', () => advance(lookoutAfterAcknowledge)));
      follow(stores.watcher, (watcher) => watcher.link, onLink);
      keepScreenOnIfNeeded(core, alarm);
    },
  };
}
