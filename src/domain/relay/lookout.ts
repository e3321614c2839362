import * as z from 'zod/mini';

import { RING_AGAIN_AFTER_MS } from '../anchor/rule';
import { WATCH_CAUSES } from '../anchor/watch';
import { boatMessageSchema, type BoatMessage, type BoatReport } from './wire';

const LINK_LOST_AFTER_MS = 60_000;
/** Two messages in a row have failed to come. */
const LATE_AFTER_MS = 25_000;

export const lookoutSchema = z.object({
  /** The newest that has come from the boat. */
  message: boatMessageSchema,
  /** Deadline for the next new message. */
  linkDueMs: z.number(),
  /** Stays until it is acknowledged on this phone, whatever happens aboard. */
  ringing: z.nullable(z.enum([...WATCH_CAUSES, 'link-lost'])),
  /**
   * Deadlines of the quiet that an acknowledgement buys, for the boat's alarm and for the link.
   * No quiet is null and not a time past, which a clock put back would bring to life.
   */
  boatQuietUntilMs: z.nullable(z.number()),
  linkQuietUntilMs: z.nullable(z.number()),
});

/** All that a watcher knows of its boat. Its deadlines are on the monotonic clock. */
export type Lookout = z.infer<typeof lookoutSchema>;

/** Why the boat rings, or rang before it was acknowledged. */
export const causeOf = ({ state, cause }: BoatMessage) =>
  state === 'alarm' || state === 'acknowledged' ? (cause ?? 'dragging') : null;

const isNewer = (message: BoatMessage, than: BoatMessage) =>
  message.seq === undefined || than.seq === undefined
    ? message.sentAt !== than.sentAt
    : message.seq > than.seq;

/** An alarm that began between two messages, even if it has already been acknowledged aboard. */
function alarmSince(before: BoatMessage, message: BoatMessage) {
  const { state, lastAlarm } = message;
  if (lastAlarm && lastAlarm.seq > (before.seq ?? Infinity)) return lastAlarm.cause;
  const goesOn = before.state === 'alarm' && causeOf(before) === causeOf(message);
  return state === 'alarm' && !goesOn ? causeOf(message) : null;
}

/** The relay keeps answering for a dead boat, so what counts is the message's age by its clock. */
const heard = ({ ageS, watchToken: _token, ...message }: BoatReport, monoMs: number) => ({
  message,
  linkDueMs: monoMs - ageS * 1000 + LINK_LOST_AFTER_MS,
});

/** How long ago the boat sent its newest message. */
export const silenceMs = ({ linkDueMs }: Lookout, monoMs: number): number =>
  Math.max(0, monoMs - linkDueMs + LINK_LOST_AFTER_MS);

export const isLate = (lookout: Lookout, monoMs: number): boolean =>
  silenceMs(lookout, monoMs) >= LATE_AFTER_MS;

export const isLinkLost = ({ linkDueMs }: Lookout, monoMs: number): boolean => monoMs >= linkDueMs;

/** Compares the deadlines with the clock. Calling it more often, or less, changes nothing else. */
export function lookoutAfterTick(lookout: Lookout, monoMs: number): Lookout {
  const { message, boatQuietUntilMs, linkQuietUntilMs } = lookout;
  const isQuiet = (untilMs: number | null) => untilMs !== null && monoMs < untilMs;
  let { ringing } = lookout;
  if (isLinkLost(lookout, monoMs) && !isQuiet(linkQuietUntilMs)) ringing = 'link-lost';
  else if (message.state === 'alarm' && !isQuiet(boatQuietUntilMs)) ringing = causeOf(message);
  return ringing === lookout.ringing ? lookout : { ...lookout, ringing };
}

export const beginLookout = (report: BoatReport, monoMs: number): Lookout =>
  lookoutAfterTick(
    { ...heard(report, monoMs), ringing: null, boatQuietUntilMs: null, linkQuietUntilMs: null },
    monoMs,
  );

export function lookoutAfterReport(lookout: Lookout, report: BoatReport, monoMs: number): Lookout {
  const before = lookout.message;
  if (!isNewer(report, before)) return lookout;

  const next = { ...lookout, ...heard(report, monoMs) };
  if (!isLinkLost(next, monoMs)) next.linkQuietUntilMs = null;
  const cause = alarmSince(before, report);
  if (cause) {
    next.ringing = cause;
    next.boatQuietUntilMs = null;
  }
  return lookoutAfterTick(next, monoMs);
}

/** Silences the cause that is ringing. Another that holds takes its place at once. */
export function lookoutAfterAcknowledge(lookout: Lookout, monoMs: number): Lookout {
  if (!lookout.ringing) return lookout;
  const next: Lookout = { ...lookout, ringing: null };
  const quietUntilMs = monoMs + RING_AGAIN_AFTER_MS;
  if (lookout.ringing !== 'link-lost') next.boatQuietUntilMs = quietUntilMs;
  // If the link is already restored, its next loss is a new alarm and must not be delayed.
  else if (isLinkLost(lookout, monoMs)) next.linkQuietUntilMs = quietUntilMs;
  return lookoutAfterTick(next, monoMs);
}

/** The same lookout with its deadlines on another clock, to store or resume it. */
export function withDeadlines(
  lookout: Lookout,
  convert: (dueMs: number, lengthMs: number) => number,
): Lookout {
  const quiet = (untilMs: number | null) =>
    untilMs === null ? null : convert(untilMs, RING_AGAIN_AFTER_MS);
  return {
    ...lookout,
    linkDueMs: convert(lookout.linkDueMs, LINK_LOST_AFTER_MS),
    boatQuietUntilMs: quiet(lookout.boatQuietUntilMs),
    linkQuietUntilMs: quiet(lookout.linkQuietUntilMs),
  };
}
