import type { Bounds } from '../domain/chart/bounds';
import { BANDS, bandOf, boundsOfCell, type Cell } from '../domain/chartCache/cells';
import { PACK_STYLE } from '../domain/chartCache/packStyle';
import type { ClockPort } from '../ports/clock';
import type { Dispose } from '../ports/dispose';
import type { LoggerPort } from '../ports/logger';
import type { Downloaded, DownloadOptions } from '../ports/packs';
import type { Mapbox } from './mapbox';

/** Events are dropped until `createPack` resolves, and none comes if the tiles were there already. */
const POLL_EVERY_MS = 2000;

/** What both platforms really send. The library's own type promises tile counts, which never come. */
export interface PackStatus {
  requiredResourceCount?: number;
  completedResourceCount?: number;
  completedResourceSize?: number;
  loadedResourceCount?: number;
}

/** The status's own `state` is no guide: it reads "complete" while 0 of 0 resources are in. */
export const isWhole = ({ requiredResourceCount = 0, completedResourceCount }: PackStatus) =>
  requiredResourceCount > 0 && completedResourceCount === requiredResourceCount;

/** North-east, then south-west; a little inside, since a shared edge would bring the neighbours. */
function insetCorners({ west, south, east, north }: Bounds): [number[], number[]] {
  const [lon, lat] = [(east - west) / 1000, (north - south) / 1000];
  return [
    [east - lon, north - lat],
    [west + lon, south + lat],
  ];
}

/** Creates a pack and waits until it is whole, which `createPack` itself does not. */
export async function downloadPack(
  { offlineManager }: Mapbox,
  { name, cell, tilesets }: { name: string; cell: Cell; tilesets: string[] },
  { signal, onProgress }: DownloadOptions,
  clock: ClockPort,
  logger: LoggerPort,
): Promise<Downloaded> {
  const { minZoom, maxZoom } = BANDS[bandOf(cell)];
  const styleURL = `mapbox://styles/${PACK_STYLE}`;
  const bounds = insetCorners(boundsOfCell(cell));
  let pack: Awaited<ReturnType<typeof offlineManager.getPack>>;
  let stopPolling: Dispose = () => {};
  let sizeBytes = 0;
  let fetched = false;

  async function readStatus(): Promise<PackStatus> {
    pack ??= await offlineManager.getPack(name);
    return (await pack?.status()) ?? {};
  }

  try {
    return await new Promise((resolve, reject) => {
      function hear(status: PackStatus): void {
        fetched ||= Boolean(status.loadedResourceCount);
        const { completedResourceSize = 0 } = status;
        if (completedResourceSize > sizeBytes) onProgress();
        sizeBytes = Math.max(sizeBytes, completedResourceSize);
        if (isWhole(status)) resolve({ sizeBytes, fetched });
      }
      // A pack cannot be deleted before it has been created, so an abort waits for that.
      function heedAbort(): void {
        if (signal.aborted) reject(new Error(`${name} was cancelled`));
        else signal.addEventListener('abort', heedAbort);
      }

      stopPolling = clock.every(POLL_EVERY_MS, () => {
        readStatus().then(hear, logger.createErrorHandler('chart', 'poll pack status'));
      });
      offlineManager
        .createPack(
          // iOS crashes unless it is given both zooms.
          { name, styleURL, tilesets, bounds, minZoom, maxZoom },
          (created, status) => {
            pack = created;
            hear(status);
          },
          (_pack, { message }) => reject(new Error(message)),
        )
        .then(heedAbort, reject);
    });
  } finally {
    stopPolling();
    offlineManager.unsubscribe(name);
  }
}
