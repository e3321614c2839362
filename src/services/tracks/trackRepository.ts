import { getPointsFilePath, parseTrackId } from '../../domain/track/pointsFile';
import {
  getMinFilePointCount,
  TRACKS_DIRECTORY,
  type Track,
  type TrackTrim,
} from '../../domain/track/track';
import { t } from '../../i18n';
import { TRACKS_RECORD_KEY } from '../../store/tracksStore';
import { createSerialQueue } from '../serialQueue';
import type { ServiceContext } from '../serviceContext';
import type { PointsFiles } from './pointsFiles';
import { createTrackFile, getDefaultName, type TrackFile } from './trackFile';

const getSortKey = ({ state, startedAt }: Track) =>
  state === 'recording' ? Number.MAX_SAFE_INTEGER : Date.parse(startedAt);

/** The index of tracks, kept in step with the points files, which are the source of truth. */
export function createTrackRepository(context: ServiceContext, pointsFiles: PointsFiles) {
  const { adapters, stores, logger, notify, isStopped } = context;
  const { getState, setState } = stores.tracks;
  const deletedIds = new Set<string>();
  const taskQueue = createSerialQueue();

  const findEntry = (id: string) => getState().tracks.find((track) => track.id === id);

  function reportError(errorCode: 'unreadable' | 'notDeleted', error: unknown): void {
    logger.logError('tracks', errorCode === 'unreadable' ? 'read track' : 'delete track', error);
    notify({ text: t(`tracks.errors.${errorCode}`), tone: 'warning' });
  }

  /** Every task that opens a track file for writing runs here, so that no two write to one file. */
  const enqueueTask = (errorCode: 'unreadable' | 'notDeleted', task: () => Promise<void>) =>
    taskQueue.add(async () => {
      if (!isStopped()) await task().catch((error: unknown) => reportError(errorCode, error));
    });

  /** Adds or replaces `entries` in one write of the index. */
  function putEntries(entries: Track[]): void {
    const validEntries = entries.filter(({ id }) => !deletedIds.has(id));
    if (validEntries.length === 0) return;
    const ids = new Set(validEntries.map(({ id }) => id));
    const tracks = [...validEntries, ...getState().tracks.filter(({ id }) => !ids.has(id))];
    const damaged = validEntries.find(
      (entry) => entry.hasLostPoints && !findEntry(entry.id)?.hasLostPoints,
    );
    setState({ tracks: tracks.sort((a, b) => getSortKey(b) - getSortKey(a)) });
    if (damaged)
      notify({ text: t('tracks.lostPoints.notice', { name: damaged.name }), tone: 'warning' });
  }

  /** Reads a track that is not being recorded. */
  async function rebuildEntry(id: string): Promise<Track[]> {
    const file = createTrackFile(pointsFiles, id);
    await file.loadFile(findEntry(id)?.trim);
    return completeFile(id, file);
  }

  /** Appends what a loaded `file` lacks. Returns its entry, or none if it is empty or deleted. */
  function completeFile(id: string, file: TrackFile): Track[] {
    const { metadata, getEndPoints, getFilePointCount } = file.getAggregator();
    const { first } = getEndPoints();
    const listed = findEntry(id);
    const startedAt = listed?.startedAt ?? metadata.startedAt ?? first?.t;
    if (!startedAt || deletedIds.has(id)) return [];

    file.writeHeader({
      startedAt,
      name: listed?.name ?? metadata.name ?? getDefaultName(startedAt),
    });
    if (!metadata.endedAt) {
      const lastSeenAt = file.closeSegment()?.lastSeen.t;
      file.appendEntries([{ endedAt: listed?.endedAt ?? lastSeenAt ?? startedAt }]);
    }
    const hasShrunk = listed && getFilePointCount() < getMinFilePointCount(listed);
    if ((hasShrunk || listed?.hasLostPoints) && !metadata.hasLostPoints) {
      file.appendEntries([{ hasLostPoints: true }]);
    }
    return [file.getIndexEntry()];
  }

  /** While files are read, the user may rename a listed track or undo its Stop. */
  function putRebuiltEntries(entries: Track[]): void {
    const finished = entries.filter(({ id }) => id !== getState().recording?.id);
    putEntries(finished.map((entry) => ({ ...entry, name: (findEntry(entry.id) ?? entry).name })));
  }

  return {
    findEntry,
    putEntries,
    enqueueTask,
    waitUntilIdle: () => taskQueue.onIdle(),

    /**
     * Rebuilds the entry of each file that is unlisted or has another size, so an index in good order
     * costs no reads. With `dropsMissing`, entries without a file are removed. Run it in a task.
     */
    async reconcileIndex(dropsMissing: boolean): Promise<void> {
      const listedById = new Map(getState().tracks.map((track) => [track.id, track]));
      const missingIds = new Set(listedById.keys());
      const entries: Track[] = [];
      for (const { name, sizeBytes } of await adapters.files.list(TRACKS_DIRECTORY)) {
        const id = parseTrackId(name);
        if (!id) continue;
        missingIds.delete(id);
        if (id === getState().recording?.id || listedById.get(id)?.sizeBytes === sizeBytes)
          continue;
        try {
          entries.push(...(await rebuildEntry(id)));
        } catch (error) {
          reportError('unreadable', error);
        }
        if (isStopped()) return;
      }
      if (dropsMissing) {
        const isDeleted = ({ id, state }: Track) => state === 'done' && missingIds.has(id);
        setState(({ tracks }) => ({ tracks: tracks.filter((track) => !isDeleted(track)) }));
      }
      putRebuiltEntries(entries);
    },

    /** Recomputes a finished track's entry, and copies its listed name into its file. */
    refreshEntry: (id: string) =>
      enqueueTask('unreadable', async () => {
        if (findEntry(id)?.state === 'done') putRebuiltEntries(await rebuildEntry(id));
      }),

    trimTrack: (id: string, trim: TrackTrim) =>
      enqueueTask('unreadable', async () => {
        const file = createTrackFile(pointsFiles, id);
        await file.readFile(trim);
        if (findEntry(id)?.state !== 'done') return;
        file.appendEntries([{ trim }]);
        putRebuiltEntries(completeFile(id, file));
      }),

    /** Moves the finished points files of `entries` into place and lists them. Rejects on a failure. */
    adoptTracks: (entries: Track[], getSourcePath: (id: string) => string) =>
      taskQueue.add(async () => {
        if (entries.length === 0) return;
        for (const { id, pointsFile } of entries) {
          await adapters.files.move(getSourcePath(id), pointsFile);
          deletedIds.delete(id);
        }
        putEntries(entries);
        if (!(await context.persistence.rewriteRecord(TRACKS_RECORD_KEY))) {
          throw new Error(`Write failed for key=${TRACKS_RECORD_KEY}`);
        }
      }),

    /** Undoes `adoptTracks`, however far it got. Rejects on a failure. */
    discardTracks: (ids: string[]) =>
      taskQueue.add(async () => {
        const idSet = new Set(ids);
        const tracks = getState().tracks.filter(({ id }) => !idSet.has(id));
        if (tracks.length < getState().tracks.length) setState({ tracks });
        for (const id of ids) await pointsFiles.removeFile(getPointsFilePath(id));
      }),

    removeTrack(id: string): Promise<void> {
      deletedIds.add(id);
      setState(({ tracks }) => ({ tracks: tracks.filter((track) => track.id !== id) }));
      return enqueueTask('notDeleted', () => pointsFiles.removeFile(getPointsFilePath(id)));
    },
  };
}

export type TrackRepository = ReturnType<typeof createTrackRepository>;
