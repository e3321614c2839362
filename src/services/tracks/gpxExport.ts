import { getExportFileName } from '../../domain/track/fileName';
import { createGpxWriter, GPX_MIME_TYPE } from '../../domain/track/gpx';
import type { Track, TrackMobMark } from '../../domain/track/track';
import { t } from '../../i18n';
import type { ServiceContext } from '../serviceContext';
import type { PointsFiles } from './pointsFiles';
import type { ShareSheet } from './shareSheet';

const EXPORT_DIRECTORY = 'exports';

const describeMobMark = ({ number, approximate }: TrackMobMark) => ({
  // The screen's label has a no-break space, which a chart plotter may not display.
  name: t('mob.point', { number }).replaceAll('\u00A0', ' '),
  description: t(approximate ? 'tracks.gpx.approximateMob' : 'mob.title'),
});

export function createGpxExport(
  { adapters, stores, logger, notify }: ServiceContext,
  pointsFiles: PointsFiles,
  openShareSheet: ShareSheet,
) {
  const { files } = adapters;
  const { getState, setState } = stores.tracks;
  let isExporting = false;

  /** The receiving app may still be reading when the sheet closes, so a file goes only at the next. */
  async function clearDirectory(): Promise<void> {
    for (const { name } of await files.list(EXPORT_DIRECTORY))
      await files.remove(`${EXPORT_DIRECTORY}/${name}`);
  }

  async function writeGpx(track: Track, path: string): Promise<number> {
    const gpx = createGpxWriter(track, { creator: t('common.appName'), describeMobMark });
    await clearDirectory();
    await files.append(path, gpx.formatHeader());
    await pointsFiles.readEntries(track.pointsFile, (entries, readBytes) => {
      if (!getState().exporting) throw new Error('The export was cancelled');
      setState({ exporting: { id: track.id, progress: Math.min(1, readBytes / track.sizeBytes) } });
      return files.append(path, gpx.formatEntries(entries));
    });
    await files.append(path, gpx.formatFooter());
    return gpx.getPointCount();
  }

  return {
    /** Writes the file, then opens the share sheet with it. Resolves to its point count, or null. */
    async exportTrack(track: Track): Promise<number | null> {
      if (isExporting) return null;
      let pointCount: number | null = null;
      const path = `${EXPORT_DIRECTORY}/${getExportFileName(track, 'gpx')}`;
      isExporting = true;
      setState({ exporting: { id: track.id, progress: 0 } });
      try {
        pointCount = await writeGpx(track, path);
        if (getState().exporting) openShareSheet((share) => share.offerFile(path, GPX_MIME_TYPE));
      } catch (error) {
        logger.logError('tracks', 'export GPX', error);
        if (getState().exporting) notify({ text: t('tracks.gpx.failed'), tone: 'warning' });
        // Half a file must not keep the space that a recording needs.
        await clearDirectory().catch(logger.createErrorHandler('tracks', 'remove partial export'));
      }
      isExporting = false;
      setState({ exporting: null });
      return pointCount;
    },

    /** An export in progress has already removed the previous file. */
    async removeFinishedExport(): Promise<void> {
      if (isExporting) return;
      await clearDirectory().catch(logger.createErrorHandler('tracks', 'remove export'));
    },

    cancelExport: () => setState({ exporting: null }),
  };
}
