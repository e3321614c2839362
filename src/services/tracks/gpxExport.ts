import { fileNameOf } from '../../domain/track/fileName';
import { createGpxWriter, GPX_MIME_TYPE } from '../../domain/track/gpx';
import type { Track, Waypoint } from '../../domain/track/track';
import { t } from '../../i18n';
import type { ServiceContext } from '../serviceContext';
import type { PointsFiles } from './pointsFiles';
import type { ShareSheet } from './shareSheet';

const FOLDER = 'exports';

const describe = ({ number, approximate }: Waypoint) => ({
  // The screen's label has a no-break space, which a chart plotter may not display.
  name: t('mob.point', { number }).replaceAll('\u00A0', ' '),
  description: t(approximate ? 'tracks.gpx.approximateMob' : 'mob.title'),
});

export function createGpxExport(
  { adapters, stores, logger, notify }: ServiceContext,
  pointsFiles: PointsFiles,
  offer: ShareSheet,
) {
  const { files } = adapters;
  const { getState, setState } = stores.tracks;
  let busy = false;

  /** The receiving app may still be reading when the sheet closes, so a file goes only at the next. */
  async function clearFolder(): Promise<void> {
    for (const { name } of await files.list(FOLDER)) await files.remove(`${FOLDER}/${name}`);
  }

  async function write(track: Track, path: string): Promise<void> {
    const gpx = createGpxWriter(track, { creator: t('common.appName'), describe });
    await clearFolder();
    await files.append(path, gpx.head());
    await pointsFiles.read(track.pointsFile, (entries, readBytes) => {
      if (!getState().exporting) throw new Error('The export was cancelled');
      setState({ exporting: { id: track.id, share: Math.min(1, readBytes / track.sizeBytes) } });
      return files.append(path, gpx.body(entries));
    });
    await files.append(path, gpx.foot());
  }

  return {
    /** Writes the file, then opens the share sheet with it. */
    async run(track: Track): Promise<void> {
      if (busy) return;
      const path = `${FOLDER}/${fileNameOf(track, 'gpx')}`;
      busy = true;
      setState({ exporting: { id: track.id, share: 0 } });
      try {
        await write(track, path);
        if (getState().exporting) offer((share) => share.offerFile(path, GPX_MIME_TYPE));
      } catch (error) {
        logger.logError('tracks', 'export GPX', error);
        if (getState().exporting) notify({ text: t('tracks.gpx.failed'), tone: 'warning' });
        // Half a file must not keep the space that a recording needs.
        await clearFolder().catch(logger.createErrorHandler('tracks', 'remove partial export'));
      }
      busy = false;
      setState({ exporting: null });
    },

    cancel: () => setState({ exporting: null }),
  };
}
