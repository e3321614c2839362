import type { Cell } from '../../domain/chartCache/cells';
import type { Dispose } from '../../ports/dispose';
import type { DownloadOptions } from '../../ports/packs';
import type { ServiceContext } from '../serviceContext';

/** Mapbox reports progress by whole tile packs, so a healthy download on a slow link is long silent. */
const STALL_CHECK_MS = 20_000;
const STALL_TIMEOUT_MS = 300_000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 300_000;

interface DownloadHandlers {
  downloadCell(cell: Cell, options: DownloadOptions): Promise<void>;
  /** Resolves to true if it has dealt with the cause of `error`, so that no backoff is needed. */
  recoverFromError(error: unknown): Promise<boolean>;
  /** Called for an error that was not recovered from. `failureCount` counts consecutive ones. */
  onFailure(error: unknown, failureCount: number): void;
  /** Called every `STALL_CHECK_MS` while the active download makes no progress. */
  onStall(): void;
}

interface DownloadJob {
  cell: Cell;
  controller: AbortController;
  isCancelled: boolean;
}

/** Downloads one cell at a time, with exponential backoff. No error from a handler stops it. */
export function createDownloadQueue(
  { adapters: { clock }, logger, isStopped }: ServiceContext,
  handlers: DownloadHandlers,
) {
  let pendingCells: Cell[] = [];
  /** Oldest failure first. They wait behind all other cells, so that one bad cell blocks nothing. */
  const failedCells = new Set<Cell>();
  let failureCount = 0;
  let activeJob: DownloadJob | null = null;
  let cancelBackoff: Dispose | null = null;

  async function downloadWithTimeout({ cell, controller }: DownloadJob): Promise<void> {
    let progressAtMonoMs = clock.monoMs();
    const stopStallChecks = clock.every(STALL_CHECK_MS, () => {
      const stalledMs = clock.monoMs() - progressAtMonoMs;
      if (stalledMs >= STALL_TIMEOUT_MS) controller.abort();
      else if (stalledMs >= STALL_CHECK_MS) handlers.onStall();
    });
    try {
      await handlers.downloadCell(cell, {
        signal: controller.signal,
        onProgress() {
          progressAtMonoMs = clock.monoMs();
        },
      });
    } finally {
      stopStallChecks();
    }
  }

  async function handleError(cell: Cell, error: unknown): Promise<void> {
    const isRecovered = await handlers
      .recoverFromError(error)
      .catch(logger.createErrorHandler('chart', 'recover from download error'));
    if (isRecovered || isStopped()) return;
    failedCells.delete(cell);
    failedCells.add(cell);
    const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
    cancelBackoff = clock.after(backoffMs, endBackoff);
    failureCount += 1;
    handlers.onFailure(error, failureCount);
  }

  async function runJob(job: DownloadJob): Promise<void> {
    try {
      await downloadWithTimeout(job);
      pendingCells = pendingCells.filter((cell) => cell !== job.cell);
      failedCells.delete(job.cell);
      failureCount = 0;
    } catch (error) {
      logger.logError('chart', 'download pack', error);
      if (!job.isCancelled) await handleError(job.cell, error);
    } finally {
      activeJob = null;
      startNextJob();
    }
  }

  function startNextJob(): void {
    if (activeJob || cancelBackoff || isStopped()) return;
    const cell =
      pendingCells.find((pendingCell) => !failedCells.has(pendingCell)) ??
      [...failedCells].find((failedCell) => pendingCells.includes(failedCell));
    if (!cell) return;
    activeJob = { cell, controller: new AbortController(), isCancelled: false };
    runJob(activeJob).catch(logger.createErrorHandler('chart', 'report download failure'));
  }

  /** Replaces the queue with `cells`, and cancels the active download unless it is among them. */
  function setCells(cells: Cell[]): void {
    pendingCells = cells;
    if (activeJob && !cells.includes(activeJob.cell)) {
      activeJob.isCancelled = true;
      activeJob.controller.abort();
    }
    startNextJob();
  }

  function endBackoff(): void {
    cancelBackoff?.();
    cancelBackoff = null;
    startNextJob();
  }

  return {
    setCells,
    endBackoff,
    dispose(): void {
      cancelBackoff?.();
      setCells([]);
    },
  };
}
