import { GPX_MIME_TYPE } from '../../domain/gpx/writer';
import { getExportFileName } from '../../domain/track/fileName';
import { hasLine, type Track } from '../../domain/track/track';
import type { TrackDrawing } from '../../domain/track/trackAggregator';
import { t } from '../../i18n';
import { findTrack, TRACKS_RECORD_KEY } from '../../store/tracksStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import type { FileExport } from '../transfer/fileExport';
import { writeGpx } from '../transfer/gpxExport';
import { createDiskFlags } from './diskFlags';
import { createPointsFiles } from './pointsFiles';
import { createRecorder } from './recorder';
import { createShareSheet } from './shareSheet';
import { createShownTrack } from './shownTrack';
import { createTrackFile } from './trackFile';
import { createTrackRepository } from './trackRepository';

const RETRY_INTERVAL_MS = 10_000;

export function createTracks(context: FeatureContext, alarm: AlarmService, fileExport: FileExport) {
  const { adapters, stores, persistence, logger, notify, subscribeToSelector, addCleanup } =
    context;
  const pointsFiles = createPointsFiles(context);
  const shownTrack = createShownTrack(context, pointsFiles);
  const diskFlags = createDiskFlags(context);
  const repository = createTrackRepository(context, pointsFiles);
  const recorder = createRecorder(context, pointsFiles, repository);
  const openShareSheet = createShareSheet(context);

  const getTrack = (id: string) => findTrack(stores.tracks.getState(), id);
  const isIndexSaved = () => !stores.storage.getState().unsavedKeys.includes(TRACKS_RECORD_KEY);

  /** Makes a Stop or a Delete outlast a restart, on a full disk too. */
  async function saveIndex(change: 'stop' | 'delete'): Promise<void> {
    if (!(await persistence.rewriteRecord(TRACKS_RECORD_KEY))) await diskFlags.raiseFlag(change);
  }

  function clearObsoleteFlags(): void {
    if (!stores.tracks.getState().unsaved) void diskFlags.clearFlags('points');
    if (isIndexSaved()) void diskFlags.clearFlags('stop', 'delete');
  }

  function handleUnsavedChange(isUnsaved: boolean): void {
    if (!isUnsaved) return alarm.clearAlert('track-not-saved');
    alarm.raiseAlert({ kind: 'track-not-saved' });
    void diskFlags.raiseFlag('points');
  }

  function stopRecording(): void {
    if (!stores.tracks.getState().recording) return;
    recorder.stopRecording();
    void saveIndex('stop');
  }

  /** Damage that leaves a file's size unchanged shows only when its points are read. */
  function verifyPointCount(id: string, pointCount: number): void {
    if (getTrack(id)?.points !== pointCount) void repository.refreshEntry(id);
  }

  /** A trim that is still being applied must not be missed by an export or a picture. */
  async function getUpdatedTrack(id: string) {
    await repository.waitUntilIdle();
    return getTrack(id);
  }

  return {
    startRecording: recorder.startRecording,
    stopRecording,
    showOnChart: shownTrack.showOnChart,
    hideFromChart: shownTrack.hideFromChart,
    undoStop: recorder.undoStop,
    continueAfterGap: recorder.continueAfterGap,
    trimTrack: repository.trimTrack,
    adoptTracks: repository.adoptTracks,
    discardTracks: repository.discardTracks,
    readEntries: pointsFiles.readEntries,
    cancelExport: fileExport.cancelExport,

    finishBeforeGap(): void {
      if (!stores.tracks.getState().longGap) return;
      recorder.finishBeforeGap();
      void saveIndex('stop');
    },

    renameTrack(id: string, name: string): void {
      const track = getTrack(id);
      if (!track) return;
      repository.putEntries([{ ...track, name }]);
      if (track.state === 'recording') recorder.renameRecording({ ...track, name });
      else void repository.refreshEntry(id);
    },

    async removeTrack(id: string): Promise<void> {
      if (getTrack(id)?.state === 'recording') stopRecording();
      if (stores.tracks.getState().exporting?.id === id) fileExport.cancelExport();
      const fileRemoval = repository.removeTrack(id);
      void saveIndex('delete');
      await Promise.all([
        fileRemoval,
        fileExport.removeFinishedExport(),
        adapters.share
          .removePictures()
          .catch(logger.createErrorHandler('tracks', 'remove pictures')),
      ]);
    },

    /** A track's line and speeds. Rejects if its points cannot be read. */
    async loadDrawing(id: string): Promise<TrackDrawing> {
      const liveDrawing = recorder.getDrawing(id);
      if (liveDrawing) return liveDrawing;
      const file = createTrackFile(pointsFiles, id);
      await file.loadFile((await getUpdatedTrack(id))?.trim);
      const { metadata, getFigures, getDrawing } = file.getAggregator();
      const { points } = getFigures();
      if (points === 0 && getTrack(id)?.points) throw new Error('Points file is missing or empty');
      // After damage, a point from beyond a trimmed end can make up the count.
      if (metadata.hasLostPoints && !getTrack(id)?.hasLostPoints) void repository.refreshEntry(id);
      else verifyPointCount(id, points);
      return getDrawing();
    },

    async exportGpx(id: string): Promise<void> {
      const track = getTrack(id);
      if (!track || !hasLine(track))
        return notify({ text: t('tracks.gpx.tooShort'), tone: 'warning' });
      await fileExport.exportFile({
        id,
        fileName: getExportFileName(track, 'gpx'),
        mimeType: GPX_MIME_TYPE,
        failureText: t('tracks.gpx.failed'),
        async writeContent(output) {
          const updated = (await getUpdatedTrack(id)) ?? track;
          const content = { name: updated.name, time: updated.startedAt, tracks: [updated] };
          verifyPointCount(id, await writeGpx(output, pointsFiles.readEntries, content));
        },
      });
    },

    sharePicture: (track: Track, uri: string) =>
      openShareSheet((share) => share.offerPicture(uri, getExportFileName(track, 'png'))),

    /** Resolves once the files have been read and written as far as the disk allows. */
    async waitUntilIdle(): Promise<void> {
      await repository.waitUntilIdle();
      await pointsFiles.flushWrites();
      await shownTrack.waitUntilLoaded();
    },

    start(): void {
      const loadingFlags = diskFlags.loadFlags();
      recorder.start(
        loadingFlags.then((flags) => ({
          wasStopped: flags.has('stop'),
          hasLostPoints: flags.has('points'),
        })),
      );
      void repository.enqueueTask('unreadable', async () => {
        const flags = await loadingFlags;
        if (flags.has('points')) notify({ text: t('tracks.lostPoints.diskFull'), tone: 'warning' });
        await repository.reconcileIndex(flags.has('delete'));
        // The flags may be cleared only once the index holds what they stood for.
        if (flags.size > 0) await persistence.rewriteRecord(TRACKS_RECORD_KEY);
        subscribeToSelector(stores.storage, isIndexSaved, clearObsoleteFlags);
        subscribeToSelector(stores.tracks, ({ unsaved }) => unsaved, clearObsoleteFlags);
        addCleanup(adapters.clock.every(RETRY_INTERVAL_MS, clearObsoleteFlags));
      });
      shownTrack.start();
      subscribeToSelector(stores.tracks, ({ unsaved }) => unsaved, handleUnsavedChange);
      addCleanup(adapters.clock.every(RETRY_INTERVAL_MS, () => void pointsFiles.flushWrites()));
    },
  };
}
