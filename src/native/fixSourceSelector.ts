import { isCoarseFix, type Fix } from '../domain/fix/fix';
import type { ClockPort } from '../ports/clock';
import type { LoggerPort } from '../ports/logger';

/** In order of preference: the foreground watch, Android's GPS listener, the background task. */
const FIX_SOURCES = ['watch', 'listener', 'task'] as const;

type FixSource = (typeof FIX_SOURCES)[number];

/** A source that has delivered within this time is running. */
const SOURCE_TIMEOUT_MS = 3000;
/** The same for the fused provider, whose fixes may come in batches of 30 s. */
const FUSED_TIMEOUT_MS = 35_000;
/** Two sources' fixes whose timestamps are this close are the same measurement. */
const DUPLICATE_TOLERANCE_MS = 500;

/**
 * Merges the sources into one stream. They report the same seconds with slightly different
 * timestamps and positions, and the feed would read a late copy as a clock that was set back.
 */
export function createFixSourceSelector(clock: ClockPort, logger: LoggerPort) {
  // These are wall times, because the monotonic clock stops in deep sleep.
  const deliveredAtMs = { watch: -Infinity, listener: -Infinity, task: -Infinity };
  let accurateFusedFixAtMs = -Infinity;
  let lastSelected: { source: FixSource; timeMs: number; wallOffsetMs: number } | null = null;

  const isRecent = (wallMs: number, maxAgeMs: number) =>
    Math.abs(clock.nowMs() - wallMs) <= maxAgeMs;
  const getWallOffsetMs = () => clock.nowMs() - clock.monoMs();

  const isPreferredSourceRunning = (source: FixSource) =>
    FIX_SOURCES.slice(0, FIX_SOURCES.indexOf(source)).some((preferred) =>
      isRecent(deliveredAtMs[preferred], SOURCE_TIMEOUT_MS),
    );

  function dropDuplicates(source: FixSource, fixes: Fix[]): Fix[] {
    if (!lastSelected || lastSelected.source === source) return fixes;
    const setbackMs = Math.max(0, lastSelected.wallOffsetMs - getWallOffsetMs());
    const coveredUntilMs = lastSelected.timeMs - setbackMs;
    return fixes.filter(({ timeMs }) => {
      const leadMs = timeMs - coveredUntilMs;
      // Only the task delivers late. An older fix from another source means that its clock differs.
      return (source === 'task' ? leadMs : Math.abs(leadMs)) > DUPLICATE_TOLERANCE_MS;
    });
  }

  return {
    /** Returns those of `fixes` that the feed should receive. */
    selectFixes(source: FixSource, fixes: Fix[]): Fix[] {
      if (fixes.length === 0) return [];
      const isAccurate = !fixes.every(isCoarseFix);
      if (source !== 'listener' && isAccurate) accurateFusedFixAtMs = clock.nowMs();
      // Below deck, coarse GPS fixes must not displace the fused provider's accurate ones.
      const isFusedBetter = !isAccurate && isRecent(accurateFusedFixAtMs, FUSED_TIMEOUT_MS);
      if (source === 'listener' && isFusedBetter) return [];

      deliveredAtMs[source] = clock.nowMs();
      if (isPreferredSourceRunning(source)) return [];
      const selected = dropDuplicates(source, fixes);
      const newest = selected.at(-1);
      if (!newest) return [];
      if (lastSelected?.source !== source)
        logger.logEvent('position', 'source changed', { source });
      lastSelected = { source, timeMs: newest.timeMs, wallOffsetMs: getWallOffsetMs() };
      return selected;
    },

    /** Lets the next source take over at once. */
    markStopped(source: FixSource): void {
      deliveredAtMs[source] = -Infinity;
    },
  };
}
