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

/** Each is compared with up to 1,000 staged tracks between two yields to the event loop. */
const STORED_TRACKS_PER_TASK = 20;

export interface StagedTrack {
  track: Track;
  /** The start in its file's header and the time of its first point, whatever its trim. */
  startTimes: (string | undefined)[];
  /** All of its points, trimmed ones included. Null if it has none. */
  run: PointRun | null;
  /** The ids of all of its MOB marks, trimmed ones included. */
  markIds: string[];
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
        startTimes: [file.getAggregator().metadata.startedAt, firstPoint?.t],
        run: firstPoint ? { firstPoint, pointCount, key: fingerprint.getKey() } : null,
        markIds: file
          .getAggregator()
          .getFigures()
          .waypoints.map(({ id }) => id),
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

async function listTracksWithFiles({ adapters, stores }: ImportContext): Promise<Track[]> {
  const fileIds = await listTrackFileIds(adapters.files);
  return stores.tracks.getState().tracks.filter(({ id }) => fileIds.has(id));
}

/** Reads the file of `stored`. Returns the keys of the `candidates`' runs in it, and its marks' ids. */
async function searchStoredTrack(
  { services, logger, throwIfCancelled }: ImportContext,
  stored: Track,
  candidates: StagedTrack[],
) {
  const runKeys = new Set<string>();
  const markIds = new Set<string>();
  const runs = candidates.flatMap(({ run }) => run ?? []);
  const checkPoint = createRunFinder(runs, (key) => runKeys.add(key));

  function checkEntry(entry: Entry): void {
    if (isPoint(entry)) checkPoint(entry);
    else if (entry.mob) markIds.add(entry.mob.id);
  }

  if (candidates.length > 0) {
    await services.tracks
      .readEntries(stored.pointsFile, (entries) => entries.forEach(checkEntry))
      .catch(logger.createErrorHandler('tracks', 'compare with stored track'));
    throwIfCancelled();
  }
  return { runKeys, markIds };
}

function couldContain(stored: Track, { track }: StagedTrack): boolean {
  if (stored.points === track.points) return true;
  const startsAfter = (a: Track, b: Track) => b.endedAt !== null && a.startedAt > b.endedAt;
  return hasTimes(track) && !startsAfter(track, stored) && !startsAfter(stored, track);
}

/**
 * Leaves out each track that was imported before, or whose points are a run of a stored track's, as
 * in an export of that track. It reads only stored tracks of the same length or time.
 */
export async function selectNewGpxTracks(
  context: ImportContext,
  stagedTracks: StagedTrack[],
): Promise<Track[]> {
  const storedTracks = await listTracksWithFiles(context);
  const intactTracks = storedTracks.filter(({ hasLostPoints }) => !hasLostPoints);
  const storedKeys = new Set(intactTracks.flatMap(({ importKey }) => importKey ?? []));
  const isNew = ({ run }: StagedTrack) => !run || !storedKeys.has(run.key);

  for (const stored of stagedTracks.some(isNew) ? storedTracks : []) {
    const candidates = stagedTracks.filter(
      (staged) => couldContain(stored, staged) && isNew(staged),
    );
    const { runKeys } = await searchStoredTrack(context, stored, candidates);
    for (const key of runKeys) storedKeys.add(key);
  }
  return stagedTracks.filter(isNew).map(({ track }) => track);
}

/** A restored copy can have another id and trim, and an entry's times omit what its trim hides. */
function couldContainBackupTrack(stored: Track, staged: StagedTrack): boolean {
  // A GPX copy has the same positions but no speeds, so it does not stand for a recording.
  if (stored.importKey && !staged.track.importKey) return false;
  if (stored.trim || !hasTimes(stored)) return true;
  return staged.startTimes.includes(stored.startedAt) || couldContain(stored, staged);
}

/**
 * Leaves out each track whose points and MOB marks are all in one stored file. Only a file's content
 * counts as a match, since the index misses unnoticed damage.
 */
export async function selectNewBackupTracks(
  context: ImportContext,
  stagedTracks: StagedTrack[],
): Promise<Track[]> {
  const newTracks = new Set(stagedTracks);
  for (const [index, stored] of (await listTracksWithFiles(context)).entries()) {
    if (index % STORED_TRACKS_PER_TASK === 0) await context.adapters.clock.yieldToEventLoop();
    const candidates = [...newTracks].filter((staged) => couldContainBackupTrack(stored, staged));
    const found = await searchStoredTrack(context, stored, candidates);
    for (const candidate of candidates) {
      const { run, markIds } = candidate;
      const isMatch = run ? found.runKeys.has(run.key) : markIds.length > 0;
      if (isMatch && markIds.every((id) => found.markIds.has(id))) newTracks.delete(candidate);
    }
  }
  return [...newTracks].map(({ track }) => track);
}
