import { GPX_MIME_TYPE } from '../../domain/gpx/writer';
import type { Route } from '../../domain/navigation/route';
import { getExportFileName } from '../../domain/track/fileName';
import { t } from '../../i18n';
import { listCurrentTracks } from '../../store/tracksStore';
import type { ServiceContext } from '../serviceContext';
import { waitUntilDataLoaded, type DataServices } from './dataServices';
import type { FileExport } from './fileExport';
import { writeGpx, type GpxContent } from './gpxExport';

/** Exports waypoints, routes, everything as GPX, or a backup. */
export function createDataExport(
  context: ServiceContext,
  services: DataServices,
  fileExport: FileExport,
) {
  const { stores, adapters } = context;
  const getIsoTime = () => new Date(adapters.clock.nowMs()).toISOString();
  const getWaypoints = () => stores.waypoints.getState().items;
  const getRoutes = () => stores.routes.getState().items;

  /** `title` names the file, in the user's language. The content is not translated. */
  function exportGpx(title: string, getContent: () => Omit<GpxContent, 'time'>) {
    const time = getIsoTime();
    return fileExport.exportFile({
      id: 'gpx',
      fileName: getExportFileName({ name: title, startedAt: time }, 'gpx'),
      mimeType: GPX_MIME_TYPE,
      failureText: t('transfer.export.failed'),
      async writeContent(output) {
        await waitUntilDataLoaded(services);
        await writeGpx(output, services.tracks.readEntries, { time, ...getContent() });
      },
    });
  }

  return {
    exportWaypoints: () =>
      exportGpx(t('waypoints.title'), () => ({ name: 'Waypoints', waypoints: getWaypoints() })),
    exportRoutes: () =>
      exportGpx(t('routes.title'), () => ({ name: 'Routes', routes: getRoutes() })),
    exportRoute: (route: Route) =>
      exportGpx(route.name, () => ({ name: route.name, routes: [route] })),

    exportEverything: () =>
      exportGpx(t('common.appName'), () => ({
        name: t('common.appName'),
        waypoints: getWaypoints(),
        routes: getRoutes(),
        tracks: listCurrentTracks(stores.tracks.getState()).filter(({ points }) => points > 0),
      })),

    exportBackup: () =>
      fileExport.exportFile({
        id: 'backup',
        fileName: getExportFileName(
          { name: t('transfer.backup.fileName'), startedAt: getIsoTime() },
          'lubberline',
        ),
        mimeType: 'application/octet-stream',
        failureText: t('transfer.backup.failed'),
        async writeContent(output) {
          const { writeBackup } = await import('./backupExport');
          await waitUntilDataLoaded(services);
          await writeBackup(output, context, services);
        },
      }),

    cancelExport: fileExport.cancelExport,
  };
}
