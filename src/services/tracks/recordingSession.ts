import { shallow } from 'zustand/vanilla/shallow';

import { getTrustedHeadingDeg } from '../../domain/attitude/headingQuality';
import { STALE_AFTER_MS, type FeedFix } from '../../domain/fix/fix';
import { createTrackFilter, type FilterOptions, type SegmentEnd } from '../../domain/track/filter';
import { createTimeline, MIN_CLOCK_STEP_MS, type TrackFix } from '../../domain/track/timeline';
import { mobMarkSchema } from '../../domain/track/track';
import type { ServiceContext } from '../serviceContext';
import type { TrackFile } from './trackFile';

/**
 * Writes fixes, MOB marks and clock steps to `file` during one run of the app. Until `startWriting`
 * is called, fixes are buffered. `startedAt` is given for a track that is resumed.
 */
export function createRecordingSession(
  context: ServiceContext,
  file: TrackFile,
  startedAt?: string,
) {
  const { stores, elapsedClock } = context;
  const { clock } = context.adapters;
  const startWallMs = clock.nowMs();
  const startElapsedMs = elapsedClock.getElapsedMs();
  const timeline = createTimeline(startElapsedMs);
  const earlierMobIds = stores.mob
    .getState()
    .events.filter(({ at }) => !startedAt || at < startedAt)
    .map(({ id }) => id);
  const bufferedFixes: TrackFix[] = [];
  let filter: ReturnType<typeof createTrackFilter> | null = null;
  let initialClockStepS = 0;

  function getFilterOptions(): FilterOptions {
    const { trackIntervalS, minMoveM } = stores.settings.getState();
    const isMobActive = stores.backgroundTasks.getState().activeTasks.includes('mob');
    return { trackIntervalS, minMoveM, isMobActive };
  }

  function getTrueHeading(fix: FeedFix): number | null {
    const isLate = clock.monoMs() - fix.monoMs > STALE_AFTER_MS;
    return isLate ? null : getTrustedHeadingDeg(stores.attitude.getState());
  }

  function writeFix(fix: TrackFix): boolean {
    if (!filter) bufferedFixes.push(fix);
    const entries = filter?.addFix(fix, getFilterOptions()) ?? [];
    file.appendEntries(entries);
    return entries.length > 0;
  }

  function writeMobMarks(): void {
    if (!filter) return;
    const { waypoints } = file.getAggregator().getFigures();
    for (const event of stores.mob.getState().events) {
      const { data: mob } = mobMarkSchema.safeParse(event);
      const isWritten = waypoints.some((mark) => shallow(mark, mob));
      if (mob && !isWritten && !earlierMobIds.includes(mob.id)) file.appendEntries([{ mob }]);
    }
  }

  /** Returns whether the phone's clock has stepped since the last call. */
  function writeClockStep(): boolean {
    const trackMs = timeline.getTrackMs(elapsedClock.getElapsedMs());
    const clockStepS =
      initialClockStepS + Math.round((clock.nowMs() - startWallMs - trackMs) / 1000);
    const changeS = clockStepS - (file.getAggregator().metadata.clockStepS ?? 0);
    if (!filter || Math.abs(changeS) * 1000 < MIN_CLOCK_STEP_MS) return false;
    file.appendEntries([{ clockStepS }]);
    return true;
  }

  return {
    file,
    writeMobMarks,
    writeClockStep,
    isWriting: () => filter !== null,
    isUnderWay: () => filter?.isUnderWay() ?? false,

    startWriting(resumeFrom: SegmentEnd | null): void {
      filter = createTrackFilter(resumeFrom);
      initialClockStepS = file.getAggregator().metadata.clockStepS ?? 0;
      bufferedFixes.splice(0).forEach(writeFix);
      writeMobMarks();
    },

    /** Returns whether anything was written. */
    addFix(fix: FeedFix): boolean {
      const elapsedMs = fix.monoMs + elapsedClock.getSleptMs();
      // A receiver may first repeat where it last was, hours ago, or a batch that is already logged.
      if (elapsedMs < startElapsedMs - STALE_AFTER_MS) return false;
      const trackMs = timeline.addFix(fix, elapsedMs);
      return writeFix({ ...fix, trackMs, hdgDeg: getTrueHeading(fix) });
    },

    writeEnd(endedAt: string): void {
      writeClockStep();
      file.appendEntries([...(filter?.flushEntries(getFilterOptions()) ?? []), { endedAt }]);
    },
  };
}

export type RecordingSession = ReturnType<typeof createRecordingSession>;
