import { createFingerprint, createRunFinder, type PointRun } from '../../domain/track/fingerprint';
import { isPoint, parseTrackId, type Entry } from '../../domain/track/pointsFile';
import {
  hasTimes,
  TRACKS_DIRECTORY,
  type Track,
  type TrackPoint,
  type TrackTrim,
} from '../../domain/track/track';
import type { FilesPort } from '../../ports/files';
import { createTrackFile } from '../tracks/trackFile';
import type { ImportContext } from './importContext';
import { getStagedPath } from './stagingArea';

export interface StagedTrack {
  track: Track;
  /** All of its points. Null if it has none, or is not to be compared with stored tracks. */
  run: PointRun | null;
  /** Its id in a backup. */
  sourceId?: string;
}

/** Writes a points file into the staging area, and computes its index entry in the same pass. */
export function createStagedTrackWriter(
  { services, staging }: ImportContext,
  id: string,
  trim?: TrackTrim,
) {
  const stagedPath = getStagedPath('track', id);
  const file = createTrackFile(
    {
      readEntries: services.tracks.readEntries,
      appendText: (_path, _startBytes, text) => staging.appendText(stagedPath, text),
    },
    id,
    trim,
  );
  const fingerprint = createFingerprint();
  let firstPoint: TrackPoint | undefined;

  return {
    fingerprint,

    appendEntries(entries: Entry[]): void {
      const points = entries.filter(isPoint);
      firstPoint ??= points[0];
      points.forEach(fingerprint.addPoint);
      file.appendEntries(entries);
    },

    finishTrack(): StagedTrack {
      const track = file.getIndexEntry();
      if (!track.startedAt || !track.endedAt) throw new Error('Track has no startedAt or endedAt');
      const pointCount = fingerprint.getPointCount();
      return {
        track,
        run: firstPoint ? { firstPoint, pointCount, key: fingerprint.getKey() } : null,
      };
    },
  };
}

export type StagedTrackWriter = ReturnType<typeof createStagedTrackWriter>;

/** The ids of all points files. A listed track without one has lost its points. */
export async function listTrackFileIds(files: FilesPort): Promise<Set<string>> {
  const entries = await files.list(TRACKS_DIRECTORY);
  return new Set(entries.flatMap(({ name }) => parseTrackId(name) ?? []));
}

function couldContain(stored: Track, { track, sourceId }: StagedTrack): boolean {
  if (stored.id === sourceId || stored.points === track.points) return true;
  const startsAfter = (a: Track, b: Track) => b.endedAt !== null && a.startedAt > b.endedAt;
  return hasTimes(track) && !startsAfter(track, stored) && !startsAfter(stored, track);
}

/**
 * Leaves out each track that was imported before, or whose points are a run of a stored track's, as
 * in an export of that track. It reads only stored tracks of the same id, length or time.
 */
export async function excludeStoredTracks(
  { adapters, stores, services, logger, throwIfCancelled }: ImportContext,
  stagedTracks: StagedTrack[],
): Promise<Track[]> {
  const fileIds = await listTrackFileIds(adapters.files);
  const storedTracks = stores.tracks.getState().tracks.filter(({ id }) => fileIds.has(id));
  const intactTracks = storedTracks.filter(({ hasLostPoints }) => !hasLostPoints);
  const storedKeys = new Set(intactTracks.flatMap(({ importKey }) => importKey ?? []));
  const isNew = ({ track, run }: StagedTrack) => !storedKeys.has(run?.key ?? track.importKey ?? '');

  for (const stored of stagedTracks.some(isNew) ? storedTracks : []) {
    const candidates = stagedTracks.filter(
      (staged) => couldContain(stored, staged) && isNew(staged),
    );
    const runs = candidates.flatMap(({ run }) => run ?? []);
    if (runs.length === 0) continue;
    const checkPoint = createRunFinder(runs, (key) => storedKeys.add(key));
    await services.tracks
      .readEntries(stored.pointsFile, (entries) => entries.filter(isPoint).forEach(checkPoint))
      .catch(logger.createErrorHandler('tracks', 'compare with stored track'));
    throwIfCancelled();
  }
  return stagedTracks.filter(isNew).map(({ track }) => track);
}
