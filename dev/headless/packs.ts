import type { Cell } from '../../src/domain/chartCache/cells';
import type { StoredPack } from '../../src/domain/chartCache/ledger';
import type { ChartReach, PacksPort } from '../../src/ports/packs';
import { HTTP_TIMEOUT_MS } from '../../src/services/http';
import { refuseIfFull, type FakeDevice } from './fakeDevice';

export function reachOf({ conditions }: FakeDevice): ChartReach {
  const { chartToken, connected } = conditions.getState();
  if (chartToken === 'missing') return 'missing';
  if (!connected) return 'offline';
  return chartToken === 'refused' ? 'refused' : 'online';
}

/** Packs that hold no tiles, only a size. Each comes in two halves, by the fake device's clock. */
export function createMemoryPacks(fakeDevice: FakeDevice) {
  const stored = new Map<Cell, StoredPack>();
  /** How the server behaves, and each download that it has been asked for. */
  const server = { packBytes: 1_000_000, packMs: 1000, hangs: false, downloads: [] as Cell[] };

  const answer = (delayMs: number, signal: AbortSignal) =>
    new Promise<ChartReach>((resolve) => {
      const reply = () => server.hangs || resolve(reachOf(fakeDevice));
      signal.addEventListener('abort', () => resolve('offline'));
      if (signal.aborted) resolve('offline');
      else if (delayMs > 0) fakeDevice.clock.after(delayMs, reply);
      else reply();
    });

  const port: PacksPort = {
    probe: (signal) =>
      new Promise((resolve) => {
        const cancel = fakeDevice.clock.after(HTTP_TIMEOUT_MS, () => resolve('offline'));
        void answer(0, signal).then(resolve).then(cancel);
      }),
    list: async () => [...stored.values()],
    async download(cell, { signal, onProgress }) {
      server.downloads.push(cell);
      const halves = [0.5, 1].map((part) => [part, answer(part * server.packMs, signal)] as const);
      for (const [part, reach] of halves) {
        if ((await reach) !== 'online') throw new Error(`${cell} is out of reach`);
        refuseIfFull(fakeDevice);
        if (part === 1 || !stored.get(cell)?.complete)
          stored.set(cell, { cell, sizeBytes: part * server.packBytes, complete: part === 1 });
        onProgress();
      }
      return { sizeBytes: server.packBytes, fetched: true };
    },
    remove: async (cells) => cells.forEach((cell) => stored.delete(cell)),
    async clearAmbient() {},
  };
  return { ...port, stored, server };
}
