import { clear, delMany, entries, keys, set } from 'idb-keyval';

import { isCell } from '../../src/domain/chartCache/cells';
import type { PacksPort } from '../../src/ports/packs';
import { HTTP_TIMEOUT_MS } from '../../src/services/http';
import { refuseIfFull } from '../headless/fakeDevice';
import { reachOf } from '../headless/packs';
import type { Bundle } from '../tiles/protocol';
import type { BrowserFakeDevice } from './browserFakeDevice';
import { askTileServer, GLYPH_PACK, shelfOf } from './packsShelf';

const sizeBytesOf = (bundle: Bundle) => JSON.stringify(bundle).length;

/** Packs from the stand-in tile server, kept in IndexedDB. */
export function createBrowserPacks(fakeDevice: BrowserFakeDevice): PacksPort {
  const shelf = shelfOf(fakeDevice, 'packs');

  async function save(name: string, signal: AbortSignal): Promise<number> {
    const bundle: Bundle = await (await askTileServer(fakeDevice, `packs/${name}`, signal)).json();
    refuseIfFull(fakeDevice);
    await set(name, bundle, shelf);
    return sizeBytesOf(bundle);
  }

  return {
    async probe(signal) {
      if (reachOf(fakeDevice) !== 'online') return reachOf(fakeDevice);
      const patience = AbortSignal.any([signal, AbortSignal.timeout(HTTP_TIMEOUT_MS)]);
      return askTileServer(fakeDevice, 'style', patience).then(
        () => 'online',
        () => 'offline',
      );
    },
    list: async () =>
      (await entries<string, Bundle>(shelf)).flatMap(([cell, bundle]) =>
        isCell(cell) ? [{ cell, sizeBytes: sizeBytesOf(bundle), complete: true }] : [],
      ),
    async download(cell, { signal }) {
      if (!(await keys(shelf)).includes(GLYPH_PACK)) await save(GLYPH_PACK, signal);
      return { sizeBytes: await save(cell, signal), fetched: true };
    },
    remove: (cells) => delMany(cells, shelf),
    clearAmbient: () => clear(shelfOf(fakeDevice, 'ambient')),
  };
}
