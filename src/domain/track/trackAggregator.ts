import { createLine, type TrackLine, type TrackProgress } from './line';
import { isPoint, type Entry, type Metadata } from './pointsFile';
import type { SpeedSample } from './speeds';
import { createTotals, type GapSummary } from './totals';
import { isWithinTrim, NO_TRIM, type TrackMobMark, type TrackPoint, type TrackTrim } from './track';
import { createTrimPointSampler } from './trimPoints';

/** What is drawn of a track. Its size does not grow with the number of points. */
export interface TrackDrawing {
  line: TrackLine;
  speeds: SpeedSample[];
  /** Sampled over the time under way, without the stops. */
  movingSpeeds: SpeedSample[];
  gaps: GapSummary;
  trimPoints: TrackProgress[];
  first: TrackPoint | null;
  last: TrackPoint | null;
}

export interface LongGap {
  lastSeenAt: string;
  /** The index of the last point before it. */
  lastIndex: number;
}

const createAccumulators = () => ({
  totals: createTotals(),
  line: createLine(),
  trimPoints: createTrimPointSampler(),
  first: null as TrackPoint | null,
  last: null as TrackPoint | null,
});

/**
 * Folds the lines of a points file into everything that the app shows of a track. Recording and
 * reading both go through here, so they cannot disagree. Points outside `initialTrim` are
 * skipped. Without one, a trim line that hides every point so far takes effect as it is read.
 */
export function createTrackAggregator(initialTrim?: TrackTrim) {
  let trim = initialTrim;
  const metadata: Metadata = {};
  let state = createAccumulators();
  let mobMarks: TrackMobMark[] = [];
  let segmentStart: Metadata | null = null;
  let longGap: LongGap | null = null;
  let finishingGap: LongGap | null = null;
  let lastLongGapAt: string | null = null;
  let nextIndex = 0;
  let followsInvalidLine = false;

  function addPoint(point: TrackPoint): void {
    const index = nextIndex++;
    if (isWithinTrim(index, trim)) {
      const progress = state.totals.addPoint(point, index, segmentStart);
      const gapConnection = segmentStart?.isBridged ? 'bridged' : 'none';
      state.line.addPoint(progress, segmentStart ? gapConnection : 'measured');
      state.trimPoints.addPoint(progress, segmentStart !== null);
      state.first ??= point;
      state.last = point;
    }
    // Since version 2 a line torn by a kill is followed by metadata, so this one was damaged later.
    if (followsInvalidLine && metadata.version !== 1) metadata.hasLostPoints = true;
    metadata.held = undefined;
    segmentStart = null;
  }

  function addMobMark(mark: TrackMobMark): void {
    mobMarks = mobMarks.some(({ id }) => id === mark.id)
      ? mobMarks.map((other) => (other.id === mark.id ? mark : other))
      : [...mobMarks, mark];
  }

  function updateLongGap(longGapAt: string | null): void {
    if (longGapAt === null) longGap = null;
    else if (longGapAt !== lastLongGapAt) {
      longGap ??= { lastSeenAt: longGapAt, lastIndex: nextIndex - 1 };
      lastLongGapAt = longGapAt;
    }
  }

  function addMetadata(entry: Metadata): void {
    followsInvalidLine = entry.isInvalid === true;
    Object.assign(metadata, entry);
    if (entry.segment) segmentStart = entry;
    if (entry.mob) addMobMark(entry.mob);
    if (entry.endedAt !== undefined) finishingGap = entry.longGapAt === null ? longGap : null;
    if (entry.longGapAt !== undefined) updateLongGap(entry.longGapAt);
    if (!trim && entry.trim?.fromIndex === nextIndex) {
      trim = entry.trim;
      state = createAccumulators();
    }
  }

  return {
    addEntries(entries: Entry[]): void {
      for (const entry of entries) {
        if (isPoint(entry)) addPoint(entry);
        else addMetadata(entry);
      }
    },
    /** The newest value of each field. `held` lasts only until a point follows it. */
    metadata: metadata as Readonly<Metadata>,
    /** The trim in effect. If `metadata.trim` differs, the file must be read again with that one. */
    getTrim: () => trim ?? NO_TRIM,
    /** Includes the points that the trim hides. */
    getFilePointCount: () => nextIndex,
    /** The long gap about which the user has not answered yet. */
    getLongGap: () => longGap,
    /** The long gap at which the user finished the track, unless the trim now ends it elsewhere. */
    getFinishingGap: () =>
      finishingGap?.lastIndex === (trim?.toIndex ?? nextIndex - 1) ? finishingGap : null,
    getEndPoints: () => ({ first: state.first, last: state.last }),
    getFigures: () => ({ ...state.totals.getFigures(), waypoints: mobMarks }),
    getLine: () => state.line.getLine(),
    getDrawing: (): TrackDrawing => ({
      line: state.line.getLine(),
      speeds: state.totals.getSpeeds(),
      movingSpeeds: state.totals.getMovingSpeeds(),
      gaps: state.totals.getGaps(),
      trimPoints: state.trimPoints.getPoints(),
      first: state.first,
      last: state.last,
    }),
  };
}
