import { pointsFileOf, trackIdOf } from '../../domain/track/pointsFile';
import { TRACKS_FOLDER, type Track } from '../../domain/track/track';
import { t } from '../../i18n';
import { createSerialQueue } from '../serialQueue';
import type { ServiceContext } from '../serviceContext';
import { coverFor, createLogbook } from './logbook';
import type { PointsFiles } from './pointsFiles';

/** The index of tracks, kept in step with the points files, which are the record. */
export function createShelf(
  { adapters, stores, logger, notify, isStopped }: ServiceContext,
  files: PointsFiles,
) {
  const { getState, setState } = stores.tracks;
  const deleted = new Set<string>();
  const taskQueue = createSerialQueue();

  const find = (id: string) => getState().tracks.find((track) => track.id === id);

  /** Work that opens a logbook takes its turn, so that no two write to one file. */
  function inTurn(failure: 'unreadable' | 'notDeleted', task: () => Promise<void>): Promise<void> {
    return taskQueue.add(async () => {
      try {
        if (!isStopped()) await task();
      } catch (error) {
        logger.logError('tracks', failure === 'unreadable' ? 'read track' : 'delete track', error);
        notify({ text: t(`tracks.trouble.${failure}`), tone: 'warning' });
      }
    });
  }

  /** Replaces the entry if it is listed, and otherwise puts it in its place by date. */
  function put(entry: Track): void {
    const tracks = [...getState().tracks];
    const listedAt = tracks.findIndex(({ id }) => id === entry.id);
    const olderAt = tracks.findIndex(
      ({ startedAt }) => entry.state === 'recording' || startedAt <= entry.startedAt,
    );
    if (listedAt >= 0) tracks[listedAt] = entry;
    else tracks.splice(olderAt < 0 ? tracks.length : olderAt, 0, entry);
    setState({ tracks });
  }

  /** Reads a track that is not being recorded, and completes its file where that was cut short. */
  async function mend(id: string): Promise<void> {
    const book = createLogbook(files, id);
    await book.load();
    const { notes } = book.digest;
    const { first, last } = book.digest.drawing();
    const listed = find(id);
    const startedAt = listed?.startedAt ?? notes.startedAt ?? first?.t;
    if (!startedAt || deleted.has(id)) return;
    book.cover({ startedAt, name: listed?.name ?? notes.name ?? coverFor(startedAt).name });
    book.end(listed?.endedAt ?? (notes.held ?? last)?.t ?? startedAt);
    put(book.track());
  }

  const mendInTurn = (id: string) => void inTurn('unreadable', () => mend(id));

  /** Sizes alone tell which files need reading, so an index in good order costs no reads. */
  async function takeStock(): Promise<void> {
    const stored = await adapters.files.list(TRACKS_FOLDER);
    const listed = new Map(getState().tracks.map((track) => [track.id, track]));
    for (const { name, sizeBytes } of stored) {
      const id = trackIdOf(name);
      const track = listed.get(id ?? '');
      if (id && track?.state !== 'recording' && track?.sizeBytes !== sizeBytes) mendInTurn(id);
    }
  }

  return {
    find,
    put,
    inTurn,
    takeStock: () => inTurn('unreadable', takeStock),

    settled: () => taskQueue.onIdle(),

    /** Carries a finished track's new name into its file, where a rebuilt index will look. */
    noteName: mendInTurn,

    remove(id: string): Promise<void> {
      deleted.add(id);
      setState(({ tracks }) => ({ tracks: tracks.filter((track) => track.id !== id) }));
      return inTurn('notDeleted', () => files.remove(pointsFileOf(id)));
    },
  };
}

export type Shelf = ReturnType<typeof createShelf>;
