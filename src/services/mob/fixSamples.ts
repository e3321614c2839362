import type { FeedFix } from '../../domain/fix/fix';
import { getReachM, MIN_TRUSTED_RUN_MS, type Observation } from '../../domain/mobObservation';
import type { PositionState } from '../../store/positionStore';
import type { Instant, Timeline } from './timeline';

/** Good fixes over this time on each side of a press are enough to recognise a jump. */
const SAMPLE_SPAN_MS = 2 * MIN_TRUSTED_RUN_MS;
/** `SAMPLE_SPAN_MS` at one fix a second. */
const MIN_GOOD_HISTORY_LENGTH = SAMPLE_SPAN_MS / 1000;

/** A fix on the timeline, which becomes an observation relative to a press. */
export interface FixSample {
  measurement: Omit<Observation, 'offsetMs'>;
  instant: Instant;
  /** The receiver's timestamp and the monotonic time of arrival. Absent for a stored fix. */
  delivery?: { timeMs: number; monoMs: number };
}

export function createSample(fix: FeedFix, now: Instant): FixSample {
  const { lat, lon, accM, sogKn, cogDeg, reportedSogKn, quality } = fix;
  return {
    measurement: { lat, lon, accM, sogKn, cogDeg, reportedSogKn, quality },
    instant: { ...now, monoMs: fix.monoMs },
    delivery: { timeMs: fix.timeMs, monoMs: now.monoMs },
  };
}

/** What an earlier run of the app knew of the boat's position. */
export function restoreHistory(position: PositionState, nowMs: number, timeline: Timeline) {
  const { lastGoodFix, lastKnown } = position;
  const samples: FixSample[] = [];
  // A time in the future means that the clock was set back, so the age of that fix is unknown.
  if (lastGoodFix && lastGoodFix.wallMs <= nowMs) {
    const { wallMs, ...measurement } = lastGoodFix;
    const instant = timeline.createInstant(nowMs - wallMs);
    samples.push({ measurement: { ...measurement, quality: 'good' }, instant });
    if (wallMs === lastKnown?.wallMs) return samples;
  }
  if (lastKnown) {
    const { lat, lon, wallMs } = lastKnown;
    const unknownFields = { accM: null, sogKn: null, cogDeg: null, reportedSogKn: null };
    const instant = timeline.createInstant(Math.abs(nowMs - wallMs));
    samples.push({ measurement: { lat, lon, ...unknownFields, quality: 'unconfirmed' }, instant });
  }
  return samples;
}

export const restoreSamples = (observations: Observation[], press: Instant): FixSample[] =>
  observations.map(({ offsetMs, ...measurement }) => ({
    measurement,
    instant: { ...press, monoMs: press.monoMs + offsetMs },
  }));

/**
 * The feed dates the first fixes after a gap by the phone's clock, which makes them too old if that
 * clock is fast. This dates them again from `fix`, a later good one.
 */
export function redateSamples(samples: FixSample[], fix: FeedFix): FixSample[] {
  return samples.map((sample) => {
    const { measurement, instant, delivery } = sample;
    if (!delivery || measurement.quality === 'coarse') return sample;
    const monoMs = Math.min(delivery.monoMs, fix.monoMs - (fix.timeMs - delivery.timeMs));
    return monoMs > instant.monoMs ? { ...sample, instant: { ...instant, monoMs } } : sample;
  });
}

/**
 * Adds `sample`, and drops those of its quality that are over `SAMPLE_SPAN_MS` older. The good
 * samples from before a gap stay until `MIN_GOOD_HISTORY_LENGTH` newer samples follow them.
 */
export function extendHistory(history: FixSample[], sample: FixSample, timeline: Timeline) {
  const { quality } = sample.measurement;
  const firstRetainedIndex =
    quality === 'good' ? history.length - MIN_GOOD_HISTORY_LENGTH : Infinity;
  const isRetained = ({ measurement, instant }: FixSample, index: number) =>
    index >= firstRetainedIndex ||
    measurement.quality !== quality ||
    timeline.getIntervalMs(instant, sample.instant) <= SAMPLE_SPAN_MS;
  return [...history.filter(isRetained), sample];
}

/** A good fix always is. Another must bound the position better than all others of its quality. */
export const isInformative = (candidate: Observation, observations: Observation[]): boolean =>
  candidate.quality === 'good' ||
  observations.every(
    (other) => other.quality !== candidate.quality || getReachM(candidate) < getReachM(other),
  );

/** Whether no further fix can change the point. */
export function isSettled(observations: Observation[]): boolean {
  const offsetsMs = observations.flatMap(({ quality, offsetMs }) =>
    quality === 'good' && offsetMs > 0 ? offsetMs : [],
  );
  return Math.max(...offsetsMs) - Math.min(...offsetsMs) >= SAMPLE_SPAN_MS;
}
