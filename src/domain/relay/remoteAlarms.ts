import type { AnchorAlarm } from '../alert';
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
export function getReportedAlarmSubject({ message, isSectorAlarm }: RemoteWatchState) {
  const cause = getBoatAlarmCause(message);
  return cause === 'dragging' && isSectorAlarm ? 'sector' : cause;
}

/** The age of the boat's position in whole seconds. Null while it is current. */
function getPositionAgeS(watch: RemoteWatchState, monoMs: number): number | null {
  const { message, isMessageOutdated } = watch;
  if (hasLiveFix(message) && !isMessageOutdated && !isLate(watch, monoMs)) return null;
  return Math.floor(getMessageAgeMs(watch, monoMs) / 1000 + (message.fixAgeS ?? 0));
}

/** A relay of version 1.0 drops `alarmAgeS` and `sector`, so a boat in its sector appears inside. */
const canBeInUnreportedSector = ({ message, wasSeenOutside }: RemoteWatchState): boolean =>
  message.alarmAgeS === undefined && message.state !== 'armed' && !wasSeenOutside;

/** The alarms that are ringing on the watcher, with what it knows at `monoMs`. */
export function listRemoteAlarms(
  watch: RemoteWatchState,
  linkLossCause: LinkLossCause,
  monoMs: number,
): AnchorAlarm[] {
  const { message, ringing, isLinkAlarmRinging, isSectorAlarm = false } = watch;
  if (!ringing && !isLinkAlarmRinging) return [];
  const positionAgeS = getPositionAgeS(watch, monoMs);
  const facts = { distM: getDistanceFromAnchorM(message), positionAgeS };
  const area = getReportedArea(message);
  const zone = positionAgeS === null && area && message.pos ? getZone(area, message.pos) : null;

  const alarms: AnchorAlarm[] = [];
  if (ringing === 'dragging') {
    alarms.push({
      ...facts,
      kind: 'remote-dragging',
      isSectorAlarm,
      isResolved: zone === 'inside' && !canBeInUnreportedSector(watch),
    });
  }
  if (ringing === 'no-fix') {
    alarms.push({ ...facts, kind: 'remote-no-fix', isResolved: zone !== null });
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
