import { GOOD_ACCURACY_M, UNDER_WAY_KN } from '../../domain/fix/fix';
import { distanceM } from '../../domain/geodesy';
import type { SegmentEnd } from '../../domain/track/filter';
import { isBeforeLongGap } from '../../domain/track/gaps';
import { createOutlinePath } from '../../domain/track/outline';
import {
  encodeEntries,
  FILE_VERSION,
  getPointsFilePath,
  type Entry,
} from '../../domain/track/pointsFile';
import {
  isSameTrim,
  NO_TRIM,
  type Track,
  type TrackMobMark,
  type TrackTrim,
} from '../../domain/track/track';
import { createTrackAggregator } from '../../domain/track/trackAggregator';
import { t } from '../../i18n';
import type { PointsFiles } from './pointsFiles';

type TrackHeader = Pick<Track, 'name' | 'startedAt'>;

/** A name such as "Morning sail", by local time. */
export function getDefaultName(startedAt: string): string {
  const hour = new Date(startedAt).getHours();
  const time =
    hour < 4 || hour >= 22 ? 'night' : hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening';
  return t(`tracks.defaultName.${time}`);
}

/** One track's points file together with its aggregator. Only one per track may write at a time. */
export function createTrackFile(
  pointsFiles: Pick<PointsFiles, 'appendText' | 'readEntries'>,
  id: string,
  initialTrim?: TrackTrim,
) {
  const path = getPointsFilePath(id);
  let aggregator = createTrackAggregator(initialTrim);
  let sizeBytes = 0;
  let isTorn = false;

  function appendEntries(entries: Entry[]): void {
    if (entries.length === 0) return;
    const needsVersion = isTorn || (sizeBytes > 0 && aggregator.metadata.version !== FILE_VERSION);
    const allEntries = needsVersion ? [{ version: FILE_VERSION }, ...entries] : entries;
    const text = (isTorn ? '\n' : '') + encodeEntries(allEntries);
    pointsFiles.appendText(path, sizeBytes, text);
    sizeBytes += text.length;
    isTorn = false;
    aggregator.addEntries(allEntries);
  }

  async function readFile(trim?: TrackTrim): Promise<void> {
    aggregator = createTrackAggregator(trim);
    ({ sizeBytes, isTorn } = await pointsFiles.readEntries(path, aggregator.addEntries));
  }

  /** The time of the last kept point, or of the end of a stop there that no trim has cut off. */
  function getLastSeenAt(): string | undefined {
    const heldAt = aggregator.getTrim().toIndex === null ? aggregator.metadata.held?.t : undefined;
    return aggregator.getFinishingGap()?.lastSeenAt ?? heldAt ?? aggregator.getEndPoints().last?.t;
  }

  /** The duration by the receiver's times, from the first kept point to `getLastSeenAt`. */
  function getReceiverDurationS(pointsDurationS: number | null): number | null {
    const lastAt = aggregator.getEndPoints().last?.t;
    if (pointsDurationS === null || !lastAt) return pointsDurationS;
    const stopMs = Date.parse(getLastSeenAt() ?? lastAt) - Date.parse(lastAt);
    return pointsDurationS + Math.max(0, stopMs) / 1000;
  }

  function isMarkKept({ at }: TrackMobMark): boolean {
    const { fromIndex, toIndex } = aggregator.getTrim();
    const { first, last } = aggregator.getEndPoints();
    const finishingGap = aggregator.getFinishingGap();
    if (fromIndex > 0 && at < (first?.t ?? at)) return false;
    if (finishingGap) return isBeforeLongGap(at, finishingGap.lastSeenAt);
    return toIndex === null || at <= (last?.t ?? at);
  }

  function getIndexEntry(): Track {
    const { metadata } = aggregator;
    const { name = '', clockStepS, hasLostPoints, importKey } = metadata;
    const figures = aggregator.getFigures();
    const trim = aggregator.getTrim();
    const isTrimmed = !isSameTrim(trim, NO_TRIM);
    // A whole track runs from Start to Stop by the phone's clock, and a part by the receiver's times.
    const isPart = isTrimmed || aggregator.getFinishingGap() !== null;
    const part = isPart
      ? { startedAt: aggregator.getEndPoints().first?.t, endedAt: getLastSeenAt() }
      : null;
    const startedAt = part?.startedAt ?? metadata.startedAt ?? '';
    const endedAt = metadata.endedAt ? (part?.endedAt ?? metadata.endedAt) : null;

    const clockS =
      (Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / 1000 - (clockStepS ?? 0);
    // The points' own times stand in if the phone's clock was set back while the app was closed.
    const isClockUsable = !isPart && figures.durationS !== null && clockS >= figures.movingS;
    return {
      id,
      name,
      startedAt,
      endedAt,
      state: endedAt ? 'done' : 'recording',
      ...figures,
      durationS: isClockUsable ? clockS : getReceiverDurationS(figures.durationS),
      waypoints: isPart ? figures.waypoints.filter(isMarkKept) : figures.waypoints,
      outline: endedAt ? createOutlinePath(aggregator.getLine()) : '',
      pointsFile: path,
      sizeBytes,
      trim: isTrimmed ? trim : undefined,
      clockStepS,
      hasLostPoints,
      importKey,
    };
  }

  return {
    getAggregator: () => aggregator,
    appendEntries,
    /** The header must be written first. */
    getIndexEntry,

    /** Applies `trim` whatever the file holds. Append it, or the file will disagree. */
    readFile,

    /** The file's own trim applies. Passing it as `expectedTrim` saves a second pass. */
    async loadFile(expectedTrim?: TrackTrim): Promise<void> {
      await readFile(expectedTrim);
      const { trim } = aggregator.metadata;
      if (!isSameTrim(trim, aggregator.getTrim())) await readFile(trim);
    },

    /** Writes the header if the file lacks one, and otherwise any new name. */
    writeHeader({ name, startedAt }: TrackHeader): void {
      const { metadata } = aggregator;
      if (!metadata.startedAt) appendEntries([{ version: FILE_VERSION, startedAt, name }]);
      else if (metadata.name !== name) appendEntries([{ name }]);
    },

    /** Ends the segment that a kill interrupted, at the held position if the boat had drifted. */
    closeSegment(): SegmentEnd | null {
      const { held } = aggregator.metadata;
      const { last } = aggregator.getEndPoints();
      if (!last) return null;
      const hasDrifted = held !== undefined && distanceM(last, held) > GOOD_ACCURACY_M;
      if (hasDrifted) appendEntries([held]);
      const lastSeen = held ?? last;
      const isUnderWay = (lastSeen.sogKn ?? 0) >= UNDER_WAY_KN;
      return { lastPoint: hasDrifted ? held : last, lastSeen, isUnderWay };
    },
  };
}

export type TrackFile = ReturnType<typeof createTrackFile>;
