import * as z from 'zod/mini';

import type { DeadlineConverter } from '../anchor/deadline';
import { SNOOZE_MS } from '../anchor/rule';
import { WATCH_CAUSES } from '../anchor/watch';
import { isOutsideCircle } from './message';
import { boatMessageSchema, RELAY_PERIOD_MS, type BoatMessage, type BoatReport } from './wire';

export const LINK_TIMEOUT_MS = 60_000;
export const OFFLINE_SNOOZE_MS = 15 * 60_000;
/** Time allowed for one request that the relay does not hold. */
const REQUEST_GRACE_MS = 5000;
/** Time allowed for the boat's next message to arrive. */
export const MESSAGE_GRACE_MS = RELAY_PERIOD_MS + REQUEST_GRACE_MS;
/** The age at which two consecutive messages have been missed. */
const LATE_MESSAGE_AGE_MS = 25_000;

export const remoteWatchSchema = z.object({
  /** The newest message from the boat. */
  message: boatMessageSchema,
  /** When the relay received `message`. */
  messageAtMs: z.number(),
  /** Deadline for the next new message. */
  linkDueMs: z.number(),
  /** The boat's alarm. It stays until it is acknowledged on this phone, whatever happens aboard. */
  ringing: z.nullable(z.enum(WATCH_CAUSES)),
  /** "Link lost". It stays until it is acknowledged, even if the link is restored. */
  isLinkAlarmRinging: z.boolean(),
  /**
   * Times until which each acknowledged alarm stays silent. No snooze is null and not a past time,
   * which a clock set back would reactivate.
   */
  boatQuietUntilMs: z.nullable(z.number()),
  linkQuietUntilMs: z.nullable(z.number()),
  /** `linkQuietUntilMs` is the long snooze, which holds only while this phone is offline. */
  isOfflineSnooze: z.optional(z.boolean()),
  /** When the boat's latest alarm began. */
  alarmStartedAtMs: z.optional(z.number()),
  /** The boat's latest dragging alarm is for the keep-out sector. */
  isSectorAlarm: z.optional(z.boolean()),
  /** A message has placed the boat outside its circle since its latest alarm began. */
  wasSeenOutside: z.optional(z.boolean()),
  /** The alarm in `ringing` began after `message`, so that position is not current. */
  isMessageOutdated: z.optional(z.boolean()),
});

/** This phone has no internet, it cannot reach the relay, or the boat has stopped sending. */
export type LinkLossCause = 'offline' | 'server' | 'boat';

/** A watcher's view of its boat. Its times are on the monotonic clock. */
export type RemoteWatchState = z.infer<typeof remoteWatchSchema>;

/** Why the boat rings, or rang before it was acknowledged. */
export const getBoatAlarmCause = ({ state, cause }: BoatMessage) =>
  state === 'alarm' || state === 'acknowledged' ? (cause ?? 'dragging') : null;

const isNewerMessage = (message: BoatMessage, previous: BoatMessage) =>
  message.seq === undefined || previous.seq === undefined
    ? message.sentAt !== previous.sentAt
    : message.seq > previous.seq;

/** The cause of an alarm that began between two messages, even if it was acknowledged aboard. */
function getNewAlarmCause(previous: BoatMessage, message: BoatMessage) {
  const { state, lastAlarm } = message;
  if (lastAlarm && lastAlarm.seq > (previous.seq ?? Infinity)) return lastAlarm.cause;
  const cause = getBoatAlarmCause(message);
  const isSameAlarm = previous.state === 'alarm' && getBoatAlarmCause(previous) === cause;
  return state === 'alarm' && !isSameAlarm ? cause : null;
}

/** Null for a boat of version 1.0, which does not send `alarmAgeS`, and while there is no alarm. */
function readAlarmDetails({ alarmAgeS, inSector = false }: BoatMessage, messageAtMs: number) {
  if (alarmAgeS === undefined) return null;
  return { alarmStartedAtMs: messageAtMs - alarmAgeS * 1000, isSectorAlarm: inSector };
}

/** The relay keeps serving a dead boat's last message, so the deadline counts from its `ageS`. */
function readReport({ ageS, watchToken: _token, ...message }: BoatReport, monoMs: number) {
  const messageAtMs = monoMs - ageS * 1000;
  const linkDueMs = messageAtMs + LINK_TIMEOUT_MS;
  return { message, messageAtMs, linkDueMs, ...readAlarmDetails(message, messageAtMs) };
}

/** The system can be wrong about `isConnected`, so a response from the relay overrules it. */
export function getLinkLossCause(isRelayReachable: boolean, isConnected: boolean): LinkLossCause {
  if (isRelayReachable) return 'boat';
  return isConnected ? 'server' : 'offline';
}

export const getMessageAgeMs = ({ messageAtMs }: RemoteWatchState, monoMs: number): number =>
  Math.max(0, monoMs - messageAtMs);

export const isLate = (watch: RemoteWatchState, monoMs: number): boolean =>
  getMessageAgeMs(watch, monoMs) >= LATE_MESSAGE_AGE_MS;

export const isLinkLost = ({ linkDueMs }: RemoteWatchState, monoMs: number): boolean =>
  monoMs >= linkDueMs;

/** Compares the deadlines with `monoMs`. The result does not depend on how often it is called. */
export function applyRemoteTick(watch: RemoteWatchState, monoMs: number): RemoteWatchState {
  const { message, boatQuietUntilMs, linkQuietUntilMs } = watch;
  const isSnoozed = (untilMs: number | null) => untilMs !== null && monoMs < untilMs;
  const isLinkAlarmRinging =
    watch.isLinkAlarmRinging || (isLinkLost(watch, monoMs) && !isSnoozed(linkQuietUntilMs));
  const isBoatAlarmDue = message.state === 'alarm' && !isSnoozed(boatQuietUntilMs);
  const ringing = isBoatAlarmDue ? getBoatAlarmCause(message) : watch.ringing;
  if (ringing === watch.ringing && isLinkAlarmRinging === watch.isLinkAlarmRinging) return watch;
  return { ...watch, ringing, isLinkAlarmRinging };
}

export const createRemoteWatch = (report: BoatReport, monoMs: number): RemoteWatchState =>
  applyRemoteTick(
    {
      ...readReport(report, monoMs),
      wasSeenOutside: isOutsideCircle(report),
      ringing: null,
      isLinkAlarmRinging: false,
      boatQuietUntilMs: null,
      linkQuietUntilMs: null,
    },
    monoMs,
  );

/** A message that is not new can only end a grace period, by proving that the boat is silent. */
function applyRepeatedReport(
  watch: RemoteWatchState,
  report: BoatReport,
  monoMs: number,
): RemoteWatchState {
  const isInGracePeriod = watch.linkDueMs > watch.messageAtMs + LINK_TIMEOUT_MS;
  if (!isInGracePeriod || report.sentAt !== watch.message.sentAt) return watch;
  const linkDueMs = Math.min(watch.linkDueMs, readReport(report, monoMs).linkDueMs);
  return applyRemoteTick({ ...watch, linkDueMs }, monoMs);
}

export function applyReport(
  watch: RemoteWatchState,
  report: BoatReport,
  monoMs: number,
): RemoteWatchState {
  if (!isNewerMessage(report, watch.message)) return applyRepeatedReport(watch, report, monoMs);

  const next = { ...watch, ...readReport(report, monoMs), isMessageOutdated: false };
  if (!isLinkLost(next, monoMs)) next.linkQuietUntilMs = null;
  const cause = getNewAlarmCause(watch.message, report);
  if (cause) {
    next.ringing = cause;
    next.boatQuietUntilMs = null;
    next.wasSeenOutside = false;
  }
  next.wasSeenOutside ||= isOutsideCircle(report);
  return applyRemoteTick(next, monoMs);
}

/** A report of unknown age can ring for the boat's alarm, but says nothing about the link. */
export function applyDelayedReport(watch: RemoteWatchState, report: BoatReport): RemoteWatchState {
  const cause = isNewerMessage(report, watch.message) && getNewAlarmCause(watch.message, report);
  if (!cause) return watch;
  const alarmDetails = { isSectorAlarm: report.inSector, alarmStartedAtMs: undefined };
  return { ...watch, ...alarmDetails, ringing: cause, isMessageOutdated: true };
}

/** Gives a restarted watcher time to ask the relay before it rings "Link lost". */
export const applyRestart = (watch: RemoteWatchState, monoMs: number): RemoteWatchState => ({
  ...watch,
  linkDueMs: Math.max(watch.linkDueMs, monoMs + REQUEST_GRACE_MS),
});

export const acknowledgeBoatAlarm = (
  watch: RemoteWatchState,
  monoMs: number,
): RemoteWatchState => ({
  ...watch,
  ringing: null,
  boatQuietUntilMs: monoMs + SNOOZE_MS,
});

export const acknowledgeLinkAlarm = (
  watch: RemoteWatchState,
  monoMs: number,
): RemoteWatchState => ({
  ...watch,
  isLinkAlarmRinging: false,
  isOfflineSnooze: false,
  // If the link is already restored, its next loss is a new alarm and must not be delayed.
  linkQuietUntilMs: getMessageAgeMs(watch, monoMs) >= LINK_TIMEOUT_MS ? monoMs + SNOOZE_MS : null,
});

/** Silences "Link lost" for `OFFLINE_SNOOZE_MS`. It does not silence the boat's alarm. */
export const snoozeLinkAlarm = (watch: RemoteWatchState, monoMs: number): RemoteWatchState => ({
  ...watch,
  isLinkAlarmRinging: false,
  isOfflineSnooze: true,
  linkQuietUntilMs: monoMs + OFFLINE_SNOOZE_MS,
});

/** Shortens the long snooze once this phone is online, and ends it if the boat proves silent. */
export function applyLinkLossCause(
  watch: RemoteWatchState,
  cause: LinkLossCause,
  monoMs: number,
): RemoteWatchState {
  if (!watch.isOfflineSnooze || watch.linkQuietUntilMs === null || cause === 'offline')
    return watch;
  const linkQuietUntilMs = cause === 'boat' ? monoMs : monoMs + SNOOZE_MS;
  return linkQuietUntilMs < watch.linkQuietUntilMs ? { ...watch, linkQuietUntilMs } : watch;
}

export function convertRemoteDeadlines(
  watch: RemoteWatchState,
  convert: DeadlineConverter,
): RemoteWatchState {
  const { alarmStartedAtMs, isOfflineSnooze } = watch;
  const convertSnooze = (untilMs: number | null, durationMs: number) =>
    untilMs === null ? null : convert(untilMs, durationMs);
  return {
    ...watch,
    alarmStartedAtMs: alarmStartedAtMs === undefined ? undefined : convert(alarmStartedAtMs, 0),
    messageAtMs: convert(watch.messageAtMs, 0),
    linkDueMs: convert(watch.linkDueMs, LINK_TIMEOUT_MS),
    boatQuietUntilMs: convertSnooze(watch.boatQuietUntilMs, SNOOZE_MS),
    linkQuietUntilMs: convertSnooze(
      watch.linkQuietUntilMs,
      isOfflineSnooze ? OFFLINE_SNOOZE_MS : SNOOZE_MS,
    ),
  };
}
