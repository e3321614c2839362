import type { AnchorAlarm } from '../../domain/alert';
import { extendTrail } from '../../domain/anchor/trail';
import { isCoarseFix } from '../../domain/fix/fix';
import { parseCode } from '../../domain/relay/pairCode';
import {
  acknowledgeBoatAlarm,
  acknowledgeLinkAlarm,
  applyDelayedReport,
  applyLinkLossCause,
  applyRemoteTick,
  applyReport,
  applyRestart,
  createRemoteWatch,
  snoozeLinkAlarm,
} from '../../domain/relay/remoteWatch';
import type { BoatReport } from '../../domain/relay/wire';
import { t } from '../../i18n';
import type { RelayFailure } from '../../ports/relay';
import type { WatcherState } from '../../store/watcherStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import { createArmReminder } from '../watch/armReminder';
import { createPoller } from './poller';
import { createRemoteWatchController } from './remoteWatchController';

const ENDED_NOTIFICATION_ID = 'watch-ended';

/** The second phone, which rings for a boat's alarm and when the boat's messages stop. */
export function createWatcher(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, logger, ticker, backgroundTasks, addCleanup } = context;
  const { clock, notifications, relay } = adapters;
  const { getState, setState } = stores.watcher;
  const controller = createRemoteWatchController(context, alarm);
  const reminder = createArmReminder(context, alarm, 'watcher', stores.watcher);
  const getMessage = () => getState().remoteWatch?.message;
  const updateReminder = () => reminder.updateReminder(getMessage()?.state === 'idle');
  let pollIfDue: (() => void) | null = null;

  function addTrailPoint({ pos, ageS, fixAgeS = 0 }: BoatReport): void {
    if (!pos || isCoarseFix(pos)) return;
    const wallMs = clock.nowMs() - (ageS + fixAgeS) * 1000;
    setState({ trail: extendTrail(getState().trail, { ...pos, wallMs }) });
  }

  function setRelayReachable(isRelayReachable: boolean): void {
    if (isRelayReachable !== getState().isRelayReachable) setState({ isRelayReachable });
  }

  function handleReport(report: BoatReport): void {
    const previousMessage = getMessage();
    controller.applyTransition((watch, monoMs) => applyReport(watch, report, monoMs));
    if (getMessage() === previousMessage) return;
    addTrailPoint(report);
    // Disarming ends the pairing, so a boat that returns to idle has lost its watch.
    if (report.state === 'idle' && previousMessage?.state !== 'idle') reminder.soundReminder();
    updateReminder();
  }

  function handleDelayedReport(report: BoatReport): void {
    controller.applyTransition((watch) => applyDelayedReport(watch, report));
  }

  function handleAcknowledge(kind: AnchorAlarm['kind']): void {
    controller.applyTransition(kind === 'link-lost' ? acknowledgeLinkAlarm : acknowledgeBoatAlarm);
  }

  function handleTick(): void {
    const cause = controller.getCurrentLinkLossCause();
    controller.applyTransition((watch, monoMs) =>
      applyRemoteTick(applyLinkLossCause(watch, cause, monoMs), monoMs),
    );
    updateReminder();
    pollIfDue?.();
  }

  function stopWatching(): void {
    controller.endWatch();
    setState({ link: null, trail: [] });
  }

  function handleEnded(): void {
    setState({ endedAt: new Date(clock.nowMs()).toISOString() });
    stopWatching();
    const title = t('pairing.ended.title');
    context.notify({ text: title });
    notifications
      .show({ id: ENDED_NOTIFICATION_ID, kind: 'news', title, body: t('pairing.ended.body') })
      .catch(logger.createErrorHandler('alarm', 'show watch-ended notification'));
  }

  function handleLinkChange(link: WatcherState['link']): void {
    backgroundTasks.setActive('watcher', link !== null);
    pollIfDue =
      link &&
      createPoller(context, link, {
        onReport: handleReport,
        onDelayedReport: handleDelayedReport,
        onEnded: handleEnded,
        onReachability: setRelayReachable,
      });
    handleTick();
  }

  function dismissEnded(): void {
    setState({ endedAt: null });
    context.withdrawNotice(t('pairing.ended.title'));
    notifications
      .cancel(ENDED_NOTIFICATION_ID)
      .catch(logger.createErrorHandler('alarm', 'cancel watch-ended notification'));
  }

  return {
    /** Starts watching the boat with this typed or scanned code. Resolves to the failure, or null. */
    async startWatching(codeText: string): Promise<RelayFailure | null> {
      const code = parseCode(codeText);
      if (!code) return 'unknown-code';
      const response = await relay.read(code);
      if (!response.ok) return response.failure;
      const isStillWatcher = stores.anchor.getState().role === 'watcher';
      if (context.isStopped() || getState().link || !isStillWatcher) return null;
      setRelayReachable(true);
      controller.beginWatch(createRemoteWatch(response.value, clock.monoMs()));
      addTrailPoint(response.value);
      setState({ link: { code, watchToken: response.value.watchToken } });
      dismissEnded();
      return null;
    },

    /** Affects this phone only: the boat's own watch continues. */
    stopWatching,
    dismissEnded,

    /** Silences "Link lost" for 15 minutes. It does nothing unless this phone is offline. */
    snoozeWhileOffline(): void {
      if (controller.getCurrentLinkLossCause() !== 'offline') return;
      logger.logEvent('alarm', 'alarm snoozed', { kind: 'link-lost' });
      controller.applyTransition(snoozeLinkAlarm);
    },

    start(): void {
      const { link, checkpoint, recentTrail } = getState();
      setState({ trail: recentTrail });
      if (link && checkpoint) controller.resumeWatch(checkpoint, applyRestart);
      addCleanup(ticker.onTick(handleTick));
      addCleanup(alarm.onAcknowledge(handleAcknowledge));
      context.subscribeToSelector(stores.watcher, (watcher) => watcher.link, handleLinkChange);
    },
  };
}
