import type { Cell } from '../../src/domain/chartCache/cells';
import type { StoredPack } from '../../src/domain/chartCache/cacheIndex';
import { countTilePacks, MAPBOX_TILE_PACK_LIMIT } from '../../src/domain/chartCache/tilePacks';
import { PackLimitError, type PacksPort, type Reachability } from '../../src/ports/packs';
import { HTTP_TIMEOUT_MS } from '../../src/services/http';
import { throwIfDiskFull, type FakeDevice } from './fakeDevice';

export function getReachability({ conditions }: FakeDevice): Reachability {
  const { chartToken, connected } = conditions.getState();
  if (chartToken === 'missing') return 'missing';
  if (!connected) return 'offline';
  return chartToken === 'refused' ? 'refused' : 'online';
}

/** Packs that hold no tiles, only a size. Each comes in two halves, by the fake device's clock. */
export function createMemoryPacks(fakeDevice: FakeDevice) {
  const stored = new Map<Cell, StoredPack>();
  /** How the server behaves, and each download that it has been asked for. */
  const server = {
    packBytes: 1_000_000,
    packMs: 1000,
    tilePackLimit: MAPBOX_TILE_PACK_LIMIT,
    downloads: [] as Cell[],
  };

  const waitForResponse = (delayMs: number, signal: AbortSignal) =>
    new Promise<Reachability>((resolve) => {
      function sendResponse(): void {
        const { tileFault } = fakeDevice.conditions.getState();
        if (tileFault === 'none') resolve(getReachability(fakeDevice));
        else if (tileFault !== 'hang') resolve('offline');
      }
      signal.addEventListener('abort', () => resolve('offline'));
      if (signal.aborted) resolve('offline');
      else if (delayMs > 0) fakeDevice.clock.after(delayMs, sendResponse);
      else sendResponse();
    });

  const port: PacksPort = {
    hasAccessToken: () => getReachability(fakeDevice) !== 'missing',
    probe: (signal) =>
      new Promise((resolve) => {
        const cancel = fakeDevice.clock.after(HTTP_TIMEOUT_MS, () => resolve('offline'));
        void waitForResponse(0, signal).then(resolve).then(cancel);
      }),
    list: async () => [...stored.values()],
    async download(cell, { signal, onProgress }) {
      server.downloads.push(cell);
      if (countTilePacks(new Set([...stored.keys(), cell])) > server.tilePackLimit)
        throw new PackLimitError(`${cell} exceeds tilePackLimit=${server.tilePackLimit}`);
      const halves = [0.5, 1].map(
        (part) => [part, waitForResponse(part * server.packMs, signal)] as const,
      );
      for (const [part, response] of halves) {
        if ((await response) !== 'online') throw new Error(`${cell} is out of reach`);
        throwIfDiskFull(fakeDevice);
        if (part === 1 || !stored.get(cell)?.complete)
          stored.set(cell, { cell, sizeBytes: part * server.packBytes, complete: part === 1 });
        onProgress(part * server.packBytes);
      }
      return { sizeBytes: server.packBytes, fetched: true };
    },
    remove: async (cells) => cells.forEach((cell) => stored.delete(cell)),
    async clearAmbient() {},
  };
  return { ...port, stored, server };
}
