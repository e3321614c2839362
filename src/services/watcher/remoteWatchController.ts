import { getRecentTrail } from '../../domain/anchor/trail';
import { WATCH_CAUSES } from '../../domain/anchor/watch';
import { listRemoteAlarms } from '../../domain/relay/remoteAlarms';
import {
  convertRemoteDeadlines,
  getLinkLossCause,
  isLinkLost,
  LINK_TIMEOUT_MS,
  MESSAGE_GRACE_MS,
  type RemoteWatchState,
} from '../../domain/relay/remoteWatch';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import { createWatchController } from '../watch/watchController';

/** Connects the watcher's alarm rule to the alarm service and the watcher store. */
export function createRemoteWatchController(context: FeatureContext, alarm: AlarmService) {
  const { clock } = context.adapters;
  const { getState, setState } = context.stores.watcher;
  const getCurrentLinkLossCause = () =>
    getLinkLossCause(getState().isRelayReachable, context.stores.device.getState().connected);

  function updateAlerts(remoteWatch: RemoteWatchState | null): void {
    if (remoteWatch) {
      const alarms = listRemoteAlarms(remoteWatch, getCurrentLinkLossCause(), clock.monoMs());
      for (const remoteAlarm of alarms) alarm.raiseAlert(remoteAlarm);
    }
    for (const cause of WATCH_CAUSES) {
      if (cause !== remoteWatch?.ringing) alarm.clearAlert(`remote-${cause}`);
    }
    if (!remoteWatch?.isLinkAlarmRinging) alarm.clearAlert('link-lost');
  }

  const controller = createWatchController<RemoteWatchState>(context, {
    timeoutMs: LINK_TIMEOUT_MS,
    graceMs: MESSAGE_GRACE_MS,
    convertDeadlines: convertRemoteDeadlines,
    getInputTimeMs: ({ messageAtMs }) => messageAtMs,
    isRinging: (watch) => watch.ringing !== null || watch.isLinkAlarmRinging,
    getSnoozeEndMs: (watch, monoMs) => (isLinkLost(watch, monoMs) ? watch.linkQuietUntilMs : null),
    isSignificantChange: (previous, next) =>
      next.ringing !== previous.ringing ||
      next.isLinkAlarmRinging !== previous.isLinkAlarmRinging ||
      next.boatQuietUntilMs !== previous.boatQuietUntilMs ||
      next.linkQuietUntilMs !== previous.linkQuietUntilMs ||
      next.message.state !== previous.message.state,
    onState(remoteWatch) {
      updateAlerts(remoteWatch);
      if (remoteWatch !== getState().remoteWatch) setState({ remoteWatch });
    },
    onCheckpoint: (checkpoint) =>
      setState({ checkpoint, recentTrail: checkpoint ? getRecentTrail(getState().trail) : [] }),
  });

  return { ...controller, getCurrentLinkLossCause };
}
