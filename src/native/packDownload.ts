import type { Bounds } from '../domain/chart/bounds';
import { BANDS, getCellBand, getCellBounds, type Cell } from '../domain/chartCache/cells';
import { PACK_STYLE } from '../domain/chartCache/packStyle';
import type { ClockPort } from '../ports/clock';
import type { Dispose } from '../ports/dispose';
import type { LoggerPort } from '../ports/logger';
import { PackLimitError, type DownloadOptions, type DownloadResult } from '../ports/packs';
import type { Mapbox } from './mapbox';

/** Events are dropped until `createPack` resolves, and none comes if the tiles were there already. */
const POLL_PERIOD_MS = 2000;

/** What both platforms really send. The library's own type promises tile counts, which never come. */
export interface PackStatus {
  state?: string | number;
  requiredResourceCount?: number;
  completedResourceCount?: number;
  completedResourceSize?: number;
  loadedResourceCount?: number;
}

type Pack = Awaited<ReturnType<Mapbox['offlineManager']['getPacks']>>[number];

/** The status's own `state` is no guide: it reads "complete" while 0 of 0 resources are in. */
export const isPackComplete = ({ requiredResourceCount = 0, completedResourceCount }: PackStatus) =>
  requiredResourceCount > 0 && completedResourceCount === requiredResourceCount;

/**
 * Neither platform forwards the SDK's error type, only its message. For the tile pack limit, that
 * says that the count would be "beyond the maximum allowed 750 tiles".
 */
const createDownloadError = (message: string): Error =>
  message.includes('maximum allowed') ? new PackLimitError(message) : new Error(message);

/** North-east, then south-west; a little inside, since a shared edge would bring the neighbours. */
function getInsetCorners({ west, south, east, north }: Bounds): [number[], number[]] {
  const [lon, lat] = [(east - west) / 1000, (north - south) / 1000];
  return [
    [east - lon, north - lat],
    [west + lon, south + lat],
  ];
}

/** Creates a pack and waits until it is complete, which `createPack` itself does not. */
export async function downloadPack(
  { offlineManager }: Mapbox,
  { name, cell, tilesets }: { name: string; cell: Cell; tilesets: string[] },
  { signal, onProgress }: DownloadOptions,
  clock: ClockPort,
  logger: LoggerPort,
): Promise<DownloadResult> {
  const { minZoom, maxZoom } = BANDS[getCellBand(cell)];
  const styleURL = `mapbox://styles/${PACK_STYLE}`;
  const bounds = getInsetCorners(getCellBounds(cell));
  let pack: Pack | undefined;
  let isFinished = false;
  let stopPolling: Dispose = () => {};
  let sizeBytes = 0;
  let fetched = false;

  async function readStatus(): Promise<PackStatus> {
    pack ??= await offlineManager.getPack(name);
    return (await pack?.status()) ?? {};
  }

  try {
    return await new Promise((resolve, reject) => {
      function handleStatus(status: PackStatus): void {
        fetched ||= Boolean(status.loadedResourceCount);
        const { completedResourceSize = 0 } = status;
        if (completedResourceSize > sizeBytes) onProgress(completedResourceSize);
        sizeBytes = Math.max(sizeBytes, completedResourceSize);
        if (isPackComplete(status)) resolve({ sizeBytes, fetched });
      }
      function handleProgress(createdPack: Pack, status: PackStatus): void {
        pack = createdPack;
        handleStatus(status);
        // The library removes both listeners after any "complete" event, even Android's for 0 of 0.
        if (status.state === 'complete' && !isPackComplete(status))
          queueMicrotask(resubscribeToPack);
      }
      function handleError(_pack: Pack, { message }: { message: string }): void {
        reject(createDownloadError(message));
      }
      function resubscribeToPack(): void {
        if (!isFinished) offlineManager.subscribe(name, handleProgress, handleError).catch(reject);
      }
      // A pack cannot be deleted before it has been created, so an abort waits for that.
      function rejectOnAbort(): void {
        if (signal.aborted) reject(new Error(`The download of pack ${name} was aborted`));
        else signal.addEventListener('abort', rejectOnAbort);
      }

      stopPolling = clock.every(POLL_PERIOD_MS, () => {
        readStatus().then(handleStatus, logger.createErrorHandler('chart', 'poll pack status'));
      });
      offlineManager
        .createPack(
          // iOS crashes unless it is given both zooms.
          { name, styleURL, tilesets, bounds, minZoom, maxZoom },
          handleProgress,
          handleError,
        )
        .then(rejectOnAbort, reject);
    });
  } finally {
    isFinished = true;
    stopPolling();
    offlineManager.unsubscribe(name);
  }
}
