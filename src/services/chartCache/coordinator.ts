import {
  BYTES_PER_MB,
  cacheIndexSchema,
  listSavedCells,
  markViewed,
  reconcileIndex,
  type CacheIndex,
  type Packs,
} from '../../domain/chartCache/cacheIndex';
import { listViewCells, type Cell, type ViewedArea } from '../../domain/chartCache/cells';
import { evictCells, MAX_PENDING_CELLS } from '../../domain/chartCache/eviction';
import { addMobileData, isDailyLimitReached } from '../../domain/chartCache/mobileData';
import { listPendingDownloads } from '../../domain/chartCache/pendingDownloads';
import {
  getPinnedBytes,
  getRequiredCells,
  isPinComplete,
  listRequestedCells,
} from '../../domain/chartCache/pins';
import { countTilePacks, TILE_PACK_BUDGET } from '../../domain/chartCache/tilePacks';
import { t } from '../../i18n';
import { PackLimitError, type DownloadOptions, type DownloadResult } from '../../ports/packs';
import type { ServiceContext } from '../serviceContext';
import { createDownloadQueue } from './downloadQueue';
import { createPackRepository } from './packRepository';
import { createReachabilityMonitor } from './reachabilityMonitor';

const FAILURES_BEFORE_WARNING = 3;
/** Room for three cells of any band. */
const TILE_PACKS_FREED_AT_LIMIT = 12;
const MAX_PROBE_AGE_MS = { savedView: 120_000, unsavedView: 10_000 };

/** The only writer of the chart cache store. After each change it gives the download queue its cells. */
export function createCacheCoordinator(context: ServiceContext) {
  const { adapters, stores, persistence, notify, isStopped } = context;
  const { clock, files } = adapters;
  const { getState, setState } = persistence.persistStore(stores.chartCache, {
    key: 'charts/ledger.json',
    version: 1,
    schema: cacheIndexSchema,
    storage: { get: files.read, set: files.write },
  });
  const repository = createPackRepository(context, (storedPacks) =>
    updateIndex(
      reconcileIndex(getState(), getRequiredCells(getState()), storedPacks, clock.nowMs()),
    ),
  );
  const monitor = createReachabilityMonitor(context, {
    onSlowProbe: () => setState({ isServerSlow: true }),
    onResult(reachability) {
      setState({ reachability, isServerSlow: false });
      updateQueue();
    },
  });
  const queue = createDownloadQueue(context, {
    downloadCell,
    recoverFromError,
    onFailure: reportFailure,
    onStall: () => void monitor.checkServer(),
  });
  let visibleCells: Cell[] = [];
  /** Lowered until the next start if Mapbox reports its limit at a smaller count than ours. */
  let tilePackBudget = TILE_PACK_BUDGET;
  let hasEvictedForLimit = false;

  const getLimitBytes = () => stores.settings.getState().cacheLimitMb * BYTES_PER_MB;

  const shouldPauseAutoSave = () =>
    stores.device.getState().metered && isDailyLimitReached(getState().mobileData, clock.nowMs());

  const listCellsToDownload = () =>
    listPendingDownloads(getState(), {
      limitBytes: getLimitBytes(),
      nowMs: clock.nowMs(),
      isMetered: stores.device.getState().metered,
      isAutoSavePaused: shouldPauseAutoSave(),
    });

  function updateQueue(): void {
    const state = getState();
    const isAutoSavePaused = shouldPauseAutoSave();
    if (isAutoSavePaused !== state.isAutoSavePaused) setState({ isAutoSavePaused });
    const cells = state.reachability === 'online' ? listCellsToDownload() : [];
    if (cells.length === 0 && state.failureCode) setState({ failureCode: null });
    queue.setCells(cells);
  }

  /** Applies `changes`, then evicts what no longer fits. */
  function updateIndex(changes: Partial<CacheIndex>): void {
    const requested = { ...getState(), ...changes };
    const { retained, evictedCells } = evictCells(requested, getLimitBytes(), tilePackBudget);
    const droppedCells = visibleCells.filter(
      (cell) => requested.viewed.includes(cell) && !retained.viewed.includes(cell),
    );
    setState({
      ...changes,
      ...retained,
      rejectedCells: requested.rejectedCells.concat(droppedCells),
    });
    repository.removePacks(evictedCells);
    repository.removeUnusedPartialPacks();
    updateQueue();
  }

  async function downloadCell(cell: Cell, { signal, onProgress }: DownloadOptions): Promise<void> {
    const isAutomatic = !listRequestedCells(getState().pins).includes(cell);
    let receivedBytes = 0;
    let meteredBytes = 0;

    function countBytes(sizeBytes: number): void {
      if (stores.device.getState().metered) meteredBytes += sizeBytes - receivedBytes;
      receivedBytes = sizeBytes;
      onProgress(sizeBytes);
    }

    // A download that fails has used data too.
    function recordMobileData(): void {
      if (!isAutomatic || meteredBytes === 0 || isStopped()) return;
      setState({ mobileData: addMobileData(getState().mobileData, meteredBytes, clock.nowMs()) });
    }

    await repository.waitUntilSynced();
    const result = await adapters.packs
      .download(cell, { signal, onProgress: countBytes })
      .finally(recordMobileData);
    if (!isStopped()) addPack(cell, result);
  }

  function addPack(cell: Cell, { sizeBytes, fetched }: DownloadResult): void {
    const previousPacks = getState().packs;
    const previousPack = previousPacks[cell];
    const checkedAtMs = clock.nowMs();
    const fetchedAtMs = previousPack && !fetched ? previousPack.fetchedAtMs : checkedAtMs;
    hasEvictedForLimit = false;
    setState({ failureCode: null });
    updateIndex({ packs: { ...previousPacks, [cell]: { sizeBytes, fetchedAtMs, checkedAtMs } } });
    announceCompletedPins(previousPacks);
  }

  function announceCompletedPins(previousPacks: Packs): void {
    const { packs, pins, sheetView } = getState();
    // The open sheet already lists each area's progress.
    if (sheetView) return;
    for (const pin of pins) {
      if (isPinComplete(packs, pin) && !isPinComplete(previousPacks, pin))
        notify({ text: t('offline.pins.done', { name: pin.name }), tone: 'good' });
    }
  }

  async function recoverFromError(error: unknown): Promise<boolean> {
    if (!(error instanceof PackLimitError)) {
      await monitor.checkServer();
      return getState().reachability !== 'online';
    }
    // If one eviction did not help, more of them would only empty the cache.
    if (hasEvictedForLimit) return false;
    hasEvictedForLimit = true;
    tilePackBudget = countTilePacks(listSavedCells(getState().packs)) - TILE_PACKS_FREED_AT_LIMIT;
    updateIndex({});
    return true;
  }

  function reportFailure(error: unknown, failureCount: number): void {
    if (failureCount < FAILURES_BEFORE_WARNING) return;
    const failureCode = error instanceof PackLimitError ? 'packLimit' : 'other';
    setState({ failureCode });
    if (failureCount === FAILURES_BEFORE_WARNING)
      notify({ text: t(`offline.failure.${failureCode}`), tone: 'warning' });
  }

  /** Makes the cells of `view` the most recently viewed, which queues those that have no pack. */
  function recordView(view: ViewedArea): void {
    const { packs, viewed, rejectedCells, reachability } = getState();
    const { connected } = stores.device.getState();
    visibleCells = listViewCells(view);
    const visibleRejectedCells = rejectedCells.filter((cell) => visibleCells.includes(cell));
    if (visibleRejectedCells.length < rejectedCells.length)
      setState({ rejectedCells: visibleRejectedCells });

    // With no network, a cell without a pack was blank, so it does not count as viewed.
    const nextViewed = markViewed(
      viewed,
      visibleCells.filter((cell) => packs[cell] || (connected && !rejectedCells.includes(cell))),
    );
    if (nextViewed !== viewed) setViewed(nextViewed);

    const isSaved = visibleCells.length > 0 && visibleCells.every((cell) => packs[cell]);
    const hasNewCell = visibleCells.some((cell) => !packs[cell] && !viewed.includes(cell));
    const maxAgeMs = MAX_PROBE_AGE_MS[isSaved ? 'savedView' : 'unsavedView'];
    // Tiles that fail are drawn as land, so a newly viewed cell checks the server at once.
    if (reachability === 'online')
      void monitor.checkServer(hasNewCell && nextViewed !== viewed ? 0 : maxAgeMs);
  }

  function setViewed(viewed: Cell[]): void {
    const hasRoom =
      getPinnedBytes(getState()) < getLimitBytes() && viewed.length <= 2 * MAX_PENDING_CELLS;
    if (!hasRoom) return updateIndex({ viewed });
    // Viewing takes no space by itself, so eviction can wait for the next pack.
    setState({ viewed });
    updateQueue();
  }

  return {
    getLimitBytes,
    recordView,
    updateQueue,
    checkServer: monitor.checkServer,
    waitUntilSynced: repository.waitUntilSynced,
    setSheetView: (sheetView: ViewedArea | null) => setState({ sheetView }),

    hasPendingDownloads: (): boolean => listCellsToDownload().length > 0,

    /** Applies the user's change to the pins or the limit, and retries failed downloads at once. */
    applyUserChange(changes: Partial<CacheIndex>): void {
      setState({ rejectedCells: [] });
      updateIndex(changes);
      queue.endBackoff();
    },

    async clearCache(): Promise<void> {
      await repository.waitUntilSynced();
      updateIndex({ viewed: [] });
      repository.clearAmbientCache();
      await repository.waitUntilSynced();
    },

    dispose(): void {
      queue.dispose();
      monitor.cancelProbe();
    },
  };
}
