import type { AnchorAlarm } from '../alert';
import { getAlarmSubject, type WatchCause } from '../anchor/watch';
import { getZone } from '../anchor/zone';
import { getDistanceFromAnchorM, getReportedArea, hasLiveFix } from './message';
import {
  getBoatAlarmCause,
  getMessageAgeMs,
  isLate,
  type LinkLossCause,
  type RemoteWatchState,
} from './remoteWatch';

/** What the boat's last message says that it rings for, or rang for before it was acknowledged. */
export const getReportedAlarmSubject = ({ message, isSectorAlarm }: RemoteWatchState) =>
  getAlarmSubject(getBoatAlarmCause(message), isSectorAlarm);

/** The age of the boat's position in whole seconds. Null while it is current. */
function getPositionAgeS(watch: RemoteWatchState, monoMs: number): number | null {
  const { message, isMessageOutdated } = watch;
  if (hasLiveFix(message) && !isMessageOutdated && !isLate(watch, monoMs)) return null;
  return Math.floor(getMessageAgeMs(watch, monoMs) / 1000 + (message.fixAgeS ?? 0));
}

/** A relay of version 1.0 drops `alarmAgeS` and `sector`, so a boat in its sector appears inside. */
const canBeInUnreportedSector = ({ message, wasSeenOutside }: RemoteWatchState): boolean =>
  message.alarmAgeS === undefined && message.state !== 'armed' && !wasSeenOutside;

function isCauseResolved(watch: RemoteWatchState, cause: WatchCause, monoMs: number): boolean {
  const { pos } = watch.message;
  const area = getReportedArea(watch.message);
  const zone = area && pos && getPositionAgeS(watch, monoMs) === null ? getZone(area, pos) : null;
  return cause === 'no-fix' ? zone !== null : zone === 'inside' && !canBeInUnreportedSector(watch);
}

/** The boat still rings, as it does until somebody aboard acknowledges it, but its cause has gone. */
export function isReportedAlarmResolved(watch: RemoteWatchState, monoMs: number): boolean {
  const cause = getBoatAlarmCause(watch.message);
  return cause !== null && isCauseResolved(watch, cause, monoMs);
}

/** The alarms that are ringing on the watcher, with what it knows at `monoMs`. */
export function listRemoteAlarms(
  watch: RemoteWatchState,
  linkLossCause: LinkLossCause,
  monoMs: number,
): AnchorAlarm[] {
  const { message, ringing, isLinkAlarmRinging, isSectorAlarm = false } = watch;
  if (!ringing && !isLinkAlarmRinging) return [];
  const facts = {
    distM: getDistanceFromAnchorM(message),
    positionAgeS: getPositionAgeS(watch, monoMs),
  };
  const isResolved = ringing !== null && isCauseResolved(watch, ringing, monoMs);

  const alarms: AnchorAlarm[] = [];
  if (ringing === 'dragging') {
    alarms.push({ ...facts, kind: 'remote-dragging', isSectorAlarm, isResolved });
  }
  if (ringing === 'no-fix') {
    alarms.push({ ...facts, kind: 'remote-no-fix', isResolved });
  }
  if (isLinkAlarmRinging) {
    alarms.push({
      ...facts,
      kind: 'link-lost',
      cause: linkLossCause,
      messageAgeS: Math.floor(getMessageAgeMs(watch, monoMs) / 1000),
      isResolved: !isLate(watch, monoMs),
    });
  }
  return alarms;
}
