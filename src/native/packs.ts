import { isCell, type Cell } from '../domain/chartCache/cells';
import type { StoredPack } from '../domain/chartCache/cacheIndex';
import { BASE_TILESETS } from '../domain/chartCache/packStyle';
import type { ClockPort } from '../ports/clock';
import type { LoggerPort } from '../ports/logger';
import type { PacksPort } from '../ports/packs';
import { request } from '../services/http';
import { loadMapbox, type Mapbox } from './mapbox';
import { downloadPack, isPackComplete, type PackStatus } from './packDownload';

/** Above the highest cache limit: the app evicts, while a full quota would only fail downloads. */
const OPEN_QUOTA_BYTES = 20e9;

/** Open water in the South Pacific: a tiny tile that says nothing about the boat's position. */
const PROBE_TILE = '10/150/640';

/**
 * Each download makes a new pack, `<cell>@<time>`, and deletes the cell's older ones once it is complete.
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
  let cellsByPackName: Map<string, Cell> | null = null;
  let isDownloading = false;
  let needsPurge = false;

  async function requireMapbox() {
    const mapbox = await loadMapbox(accessToken);
    if (!mapbox) throw new Error('There is no Mapbox access token');
    return mapbox;
  }

  async function findPacks({ offlineManager }: Mapbox) {
    const found = (await offlineManager.getPacks()).flatMap((pack) => {
      const [cell] = String(pack.name).split('@');
      return isCell(cell) ? [{ cell, pack }] : [];
    });
    cellsByPackName = new Map(found.map(({ cell, pack }) => [pack.name, cell]));
    return found;
  }

  async function deletePacks(mapbox: Mapbox, shouldDelete: (name: string, cell: Cell) => boolean) {
    if (!cellsByPackName) await findPacks(mapbox);
    for (const [name, cell] of cellsByPackName ?? []) {
      if (!shouldDelete(name, cell)) continue;
      cellsByPackName?.delete(name);
      await mapbox.offlineManager.deletePack(name);
    }
  }

  /** Deleted tiles stay on disk until the store passes its quota, which spares those still in a pack. */
  async function setQuota({ TileStore }: Mapbox, bytes: number) {
    await (await TileStore.shared()).setOption('disk-quota', 'Maps', bytes);
  }

  async function purgeWhenIdle(mapbox: Mapbox) {
    if (isDownloading || !needsPurge) return;
    needsPurge = false;
    await setQuota(mapbox, 0);
  }

  return {
    hasAccessToken: () => Boolean(accessToken),

    // The map itself cannot tell us: its error event never fires on Android, and has no status on iOS.
    async probe(signal) {
      if (!accessToken) return 'missing';
      const tilesetIds = [BASE_TILESETS[0].id, seamarkTileset].filter(Boolean).join(',');
      const response = await request(
        {
          url: `https://api.mapbox.com/v4/${tilesetIds}/${PROBE_TILE}.mvt`,
          // A new address each time, or the phone's HTTP cache would answer for the server.
          params: { access_token: accessToken, at: Date.now() },
          responseType: 'arraybuffer',
          signal,
        },
        logger.createErrorHandler('chart', 'request probe tile'),
      );
      if (!response || response.status === 429 || response.status >= 500) return 'offline';
      return response.status === 401 || response.status === 403 ? 'refused' : 'online';
    },

    async list() {
      const stored = new Map<Cell, StoredPack>();
      for (const { cell, pack } of await findPacks(await requireMapbox())) {
        if (stored.get(cell)?.complete) continue;
        const status = await pack.status().catch((error): PackStatus => {
          logger.logError('chart', 'read pack status', error);
          return {};
        });
        const sizeBytes = status.completedResourceSize ?? 0;
        stored.set(cell, { cell, sizeBytes, complete: isPackComplete(status) });
      }
      return [...stored.values()];
    },

    async download(cell, options) {
      const mapbox = await requireMapbox();
      const name = `${cell}@${Date.now()}`;
      const tilesets = seamarkTileset ? [`mapbox://${seamarkTileset}`] : [];
      isDownloading = true;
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
        cellsByPackName?.set(name, cell);
        await deletePacks(mapbox, (other, otherCell) => otherCell === cell && other !== name);
        return downloaded;
      } finally {
        isDownloading = false;
        await purgeWhenIdle(mapbox);
      }
    },

    async remove(cells) {
      const mapbox = await requireMapbox();
      await deletePacks(mapbox, (_name, cell) => cells.includes(cell));
      needsPurge = true;
      await purgeWhenIdle(mapbox);
    },

    // The library's `clearAmbientCache` only logs a warning.
    clearAmbient: async () => (await loadMapbox(accessToken))?.clearData(),
  };
}
