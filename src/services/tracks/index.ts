import type { TrackDrawing } from '../../domain/track/digest';
import { fileNameOf } from '../../domain/track/fileName';
import { hasLine, type Track } from '../../domain/track/track';
import { t } from '../../i18n';
import { findTrack } from '../../store/tracksStore';
import type { FeatureContext } from '../featureContext';
import { createGpxExport } from './gpxExport';
import { createLogbook } from './logbook';
import { createPointsFiles } from './pointsFiles';
import { createRecorder } from './recorder';
import { createShareSheet } from './shareSheet';
import { createShelf } from './shelf';

const RETRY_EVERY_MS = 10_000;

export function createTracks(context: FeatureContext) {
  const { adapters, stores, notify, addCleanup } = context;
  const files = createPointsFiles(context);
  const shelf = createShelf(context, files);
  const recorder = createRecorder(context, files, shelf);
  const offer = createShareSheet(context);
  const gpx = createGpxExport(context, files, offer);

  const find = (id: string) => findTrack(stores.tracks.getState(), id);

  return {
    startRecording: recorder.begin,
    stopRecording: recorder.end,

    rename(id: string, name: string): void {
      const track = find(id);
      if (!track) return;
      shelf.put({ ...track, name });
      if (track.state === 'recording') recorder.rename({ ...track, name });
      else void shelf.noteName(id);
    },

    remove(id: string): Promise<void> {
      if (find(id)?.state === 'recording') recorder.end();
      if (stores.tracks.getState().exporting?.id === id) gpx.cancel();
      return shelf.remove(id);
    },

    /** A track's line and speeds. Rejects if its points cannot be read. */
    async draw(id: string): Promise<TrackDrawing> {
      const live = recorder.draw(id);
      if (live) return live;
      const book = createLogbook(files, id);
      await book.load();
      const drawing = book.digest.drawing();
      if (!drawing.first && find(id)?.points) throw new Error(`Track ${id} has lost its file`);
      return drawing;
    },

    async exportGpx(id: string): Promise<void> {
      const track = find(id);
      if (track && hasLine(track)) await gpx.run(track);
      else notify({ text: t('tracks.gpx.tooShort'), tone: 'warning' });
    },

    cancelExport: gpx.cancel,

    sharePicture: (track: Track, uri: string) =>
      offer((share) => share.offerPicture(uri, fileNameOf(track, 'png'))),

    /** Resolves once the files have been read and written as far as the disk allows. */
    async settled(): Promise<void> {
      await shelf.settled();
      await files.flush();
    },

    start(): void {
      recorder.start();
      void shelf.takeStock();
      addCleanup(adapters.clock.every(RETRY_EVERY_MS, () => void files.flush()));
    },
  };
}
