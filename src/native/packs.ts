import { isCell, type Cell } from '../domain/chartCache/cells';
import type { StoredPack } from '../domain/chartCache/ledger';
import { PACK_STYLE } from '../domain/chartCache/packStyle';
import type { ClockPort } from '../ports/clock';
import type { LoggerPort } from '../ports/logger';
import type { PacksPort } from '../ports/packs';
import { request } from '../services/http';
import { loadMapbox, type Mapbox } from './mapbox';
import { downloadPack, isWhole, type PackStatus } from './packDownload';

/** Above the highest cache limit: the ledger evicts, while a full quota would only fail downloads. */
const OPEN_QUOTA_BYTES = 20e9;

/**
 * Each download makes a new pack, `<cell>@<time>`, and deletes the cell's older ones once it is whole.
 * Packs share tiles on disk, so nothing is fetched twice. The library's `resume` would lose the sea
 * marks, because Android forgets a pack's tilesets, and its `invalidatePack` has no native side.
 */
export function createNativePacks(
  accessToken: string | null,
  seamarkTileset: string | null,
  clock: ClockPort,
  logger: LoggerPort,
): PacksPort {
  /** The cell of each pack, by name. Listing them anew is slow, and blocks Android's UI thread. */
  let known: Map<string, Cell> | null = null;
  let downloading = false;
  let owesPurge = false;

  async function open() {
    const mapbox = await loadMapbox(accessToken);
    if (!mapbox) throw new Error('There is no Mapbox access token');
    return mapbox;
  }

  async function findPacks({ offlineManager }: Mapbox) {
    const found = (await offlineManager.getPacks()).flatMap((pack) => {
      const [cell] = String(pack.name).split('@');
      return isCell(cell) ? [{ cell, pack }] : [];
    });
    known = new Map(found.map(({ cell, pack }) => [pack.name, cell]));
    return found;
  }

  async function deletePacks(mapbox: Mapbox, doomed: (name: string, cell: Cell) => boolean) {
    if (!known) await findPacks(mapbox);
    for (const [name, cell] of known ?? []) {
      if (!doomed(name, cell)) continue;
      known?.delete(name);
      await mapbox.offlineManager.deletePack(name);
    }
  }

  /** Deleted tiles stay on disk until the store passes its quota, which spares those still in a pack. */
  async function setQuota({ TileStore }: Mapbox, bytes: number) {
    await (await TileStore.shared()).setOption('disk-quota', 'Maps', bytes);
  }

  async function purgeWhenIdle(mapbox: Mapbox) {
    if (downloading || !owesPurge) return;
    owesPurge = false;
    await setQuota(mapbox, 0);
  }

  return {
    // The map itself cannot tell us: its error event never fires on Android, and has no status on iOS.
    async probe(signal) {
      if (!accessToken) return 'missing';
      const answer = await request(
        {
          url: `https://api.mapbox.com/styles/v1/${PACK_STYLE}`,
          // A new address each time, or the phone's HTTP cache would answer for the server.
          params: { access_token: accessToken, at: Date.now() },
          responseType: 'text',
          signal,
        },
        logger.createErrorHandler('chart', 'request style'),
      );
      if (!answer || answer.status >= 500) return 'offline';
      return answer.status === 401 || answer.status === 403 ? 'refused' : 'online';
    },

    async list() {
      const stored = new Map<Cell, StoredPack>();
      for (const { cell, pack } of await findPacks(await open())) {
        if (stored.get(cell)?.complete) continue;
        const status = await pack.status().catch((error): PackStatus => {
          logger.logError('chart', 'read pack status', error);
          return {};
        });
        const sizeBytes = status.completedResourceSize ?? 0;
        stored.set(cell, { cell, sizeBytes, complete: isWhole(status) });
      }
      return [...stored.values()];
    },

    async download(cell, options) {
      const mapbox = await open();
      const name = `${cell}@${Date.now()}`;
      const tilesets = seamarkTileset ? [`mapbox://${seamarkTileset}`] : [];
      downloading = true;
      try {
        await setQuota(mapbox, OPEN_QUOTA_BYTES);
        const downloaded = await downloadPack(
          mapbox,
          { name, cell, tilesets },
          options,
          clock,
          logger,
        ).catch(async (error) => {
          // Deleting a pack also stops its download.
          await mapbox.offlineManager.deletePack(name);
          throw error;
        });
        known?.set(name, cell);
        await deletePacks(mapbox, (other, otherCell) => otherCell === cell && other !== name);
        return downloaded;
      } finally {
        downloading = false;
        await purgeWhenIdle(mapbox);
      }
    },

    async remove(cells) {
      const mapbox = await open();
      await deletePacks(mapbox, (_name, cell) => cells.includes(cell));
      owesPurge = true;
      await purgeWhenIdle(mapbox);
    },

    // The library's `clearAmbientCache` only logs a warning.
    clearAmbient: async () => (await loadMapbox(accessToken))?.clearData(),
  };
}
