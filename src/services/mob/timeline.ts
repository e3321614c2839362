import type { FeedFix } from '../../domain/fix/fix';
import type { ServiceContext } from '../serviceContext';

/** The receiver's clock and the monotonic clock agree if they differ by less than this. */
const CLOCK_TOLERANCE_MS = 1000;

/** A moment on the monotonic clock, with `elapsedClock.getSleptMs()` as it was then. */
export interface Instant {
  monoMs: number;
  sleptMs: number;
}

/**
 * Measures intervals across deep sleep and clock changes. `elapsedClock` counts a clock that is set
 * forward as sleep; the timeline takes that back once the receiver's timestamps disprove it.
 */
export function createTimeline({ adapters: { clock }, elapsedClock }: ServiceContext) {
  /** The ranges of `sleptMs` that were clock changes. */
  const clockChanges: { fromMs: number; toMs: number }[] = [];
  let lastReading: { lagMs: number; sleptMs: number } | null = null;
  let readingBeforeSleep: { lagMs: number; sleptMs: number } | null = null;

  function getElapsedMs({ monoMs, sleptMs }: Instant): number {
    if (clockChanges.length === 0) return monoMs + sleptMs;
    const changedMs = clockChanges.reduce(
      (sumMs, { fromMs, toMs }) => sumMs + Math.max(0, Math.min(sleptMs, toMs) - fromMs),
      0,
    );
    return monoMs + sleptMs - changedMs;
  }

  return {
    /** The moment `ageMs` ago. */
    createInstant: (ageMs = 0): Instant => ({
      monoMs: clock.monoMs() - ageMs,
      sleptMs: elapsedClock.getSleptMs(),
    }),

    getIntervalMs: (from: Instant, to: Instant): number => getElapsedMs(to) - getElapsedMs(from),

    /** Call with each good fix. */
    detectClockChange(fix: FeedFix): void {
      const reading = { lagMs: fix.monoMs - fix.timeMs, sleptMs: elapsedClock.getSleptMs() };
      if (lastReading?.sleptMs !== reading.sleptMs) readingBeforeSleep = lastReading;
      lastReading = reading;
      if (!readingBeforeSleep) return;
      if (Math.abs(reading.lagMs - readingBeforeSleep.lagMs) < CLOCK_TOLERANCE_MS) {
        clockChanges.push({ fromMs: readingBeforeSleep.sleptMs, toMs: reading.sleptMs });
        readingBeforeSleep = null;
      }
    },
  };
}

export type Timeline = ReturnType<typeof createTimeline>;
