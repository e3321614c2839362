import { clear, delMany, entries, keys, set } from 'idb-keyval';

import { isCell } from '../../src/domain/chartCache/cells';
import type { PacksPort } from '../../src/ports/packs';
import { HTTP_TIMEOUT_MS } from '../../src/services/http';
import { throwIfDiskFull } from '../headless/fakeDevice';
import { getReachability } from '../headless/packs';
import type { Bundle } from '../tiles/protocol';
import type { BrowserFakeDevice } from './browserFakeDevice';
import { fetchFromTileServer, GLYPH_PACK, getChartDatabase } from './packsStorage';

const PROBE_TILES = ['base/10/150/640.pbf', 'seamarks/10/150/640.pbf'];

const getBundleBytes = (bundle: Bundle) => JSON.stringify(bundle).length;

/** Packs from the stand-in tile server, kept in IndexedDB. */
export function createBrowserPacks(fakeDevice: BrowserFakeDevice): PacksPort {
  const database = getChartDatabase(fakeDevice, 'packs');

  async function saveBundle(name: string, signal: AbortSignal): Promise<number> {
    const bundle: Bundle = await (
      await fetchFromTileServer(fakeDevice, `packs/${name}`, signal)
    ).json();
    throwIfDiskFull(fakeDevice);
    await set(name, bundle, database);
    return getBundleBytes(bundle);
  }

  return {
    hasAccessToken: () => getReachability(fakeDevice) !== 'missing',
    async probe(signal) {
      if (getReachability(fakeDevice) !== 'online') return getReachability(fakeDevice);
      const timeoutSignal = AbortSignal.any([signal, AbortSignal.timeout(HTTP_TIMEOUT_MS)]);
      return Promise.all(
        PROBE_TILES.map((path) => fetchFromTileServer(fakeDevice, path, timeoutSignal)),
      ).then(
        () => 'online',
        () => 'offline',
      );
    },
    list: async () =>
      (await entries<string, Bundle>(database)).flatMap(([cell, bundle]) =>
        isCell(cell) ? [{ cell, sizeBytes: getBundleBytes(bundle), complete: true }] : [],
      ),
    async download(cell, { signal, onProgress }) {
      if (!(await keys(database)).includes(GLYPH_PACK)) await saveBundle(GLYPH_PACK, signal);
      const sizeBytes = await saveBundle(cell, signal);
      onProgress(sizeBytes);
      return { sizeBytes, fetched: true };
    },
    remove: (cells) => delMany(cells, database),
    clearAmbient: () => clear(getChartDatabase(fakeDevice, 'ambient')),
  };
}
