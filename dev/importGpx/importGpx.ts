import { formatImportFailure } from '../../src/presentation/importFailure';
import { createHeadlessAdapters } from '../headless';
import { createManualClock } from '../headless/clock';
import { createFakeDevice } from '../headless/fakeDevice';
import { launchApp } from '../headless/launch';

/** Imports `file` into an empty app. Rejects with the app's own message if it is refused. */
export async function importGpx(file: Blob) {
  const fakeDevice = createFakeDevice(createManualClock(Date.now()));
  const adapters = createHeadlessAdapters(fakeDevice);
  const { stores, services, ready } = launchApp(fakeDevice, adapters);
  await ready;

  adapters.documents.sendDocument('import.gpx', file);
  await services.dataImport.waitUntilIdle();
  await services.dataImport.confirmImport();
  const { status } = stores.dataImport.getState();
  if (status?.step === 'failed') throw new Error(formatImportFailure(status.failure));
  if (status?.step !== 'done') throw new Error(`The import ended with step=${status?.step}`);

  const routes = stores.routes.getState().items;
  const { tracks } = stores.tracks.getState();
  const trackDistanceNm = tracks.reduce((sum, { distanceNm }) => sum + distanceNm, 0);
  return {
    figures: {
      waypoints: stores.waypoints.getState().items.length,
      routes: routes.length,
      routePoints: routes.reduce((sum, { points }) => sum + points.length, 0),
      tracks: tracks.length,
      trackPoints: tracks.reduce((sum, { points }) => sum + points, 0),
      trackDistanceNm: Number(trackDistanceNm.toFixed(3)),
    },
    skipped: status.summary.skipped,

    async exportGpx(): Promise<string> {
      await services.dataExport.exportEverything();
      const text = await adapters.files.read(adapters.share.offered.at(-1)?.path ?? '');
      if (text === null) throw new Error(stores.notice.getState().waiting.at(-1)?.text);
      return text;
    },
  };
}
