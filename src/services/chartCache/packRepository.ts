import type { StoredPack } from '../../domain/chartCache/cacheIndex';
import type { Cell } from '../../domain/chartCache/cells';
import { getRequiredCells } from '../../domain/chartCache/pins';
import { t } from '../../i18n';
import { createSerialQueue } from '../serialQueue';
import type { ServiceContext } from '../serviceContext';

/** Lists and removes the packs on disk, one operation at a time. */
export function createPackRepository(
  { adapters: { packs }, stores, logger, notify, isStopped }: ServiceContext,
  onPacksListed: (storedPacks: StoredPack[]) => void,
) {
  const operationQueue = createSerialQueue();
  let isIndexVerified = false;
  /** Cells with an interrupted download. Their packs use disk space but are not in the index. */
  let partialCells: Cell[] = [];

  function enqueueRemoval(operation: string, removeData: () => Promise<void>): void {
    void operationQueue.add(async () => {
      try {
        await removeData();
      } catch (error) {
        logger.logError('chart', operation, error);
        isIndexVerified = false;
        notify({ text: t('offline.removeFailed'), tone: 'warning' });
      }
    });
  }

  /** Skips any of `cells` that is back in the index by the time the removal runs. */
  function removePacks(cells: Cell[]): void {
    if (cells.length === 0) return;
    enqueueRemoval('remove packs', () =>
      packs.remove(cells.filter((cell) => !stores.chartCache.getState().packs[cell])),
    );
  }

  async function verifyIndex(): Promise<void> {
    if (isIndexVerified || !packs.hasAccessToken()) return;
    const storedPacks = await packs.list();
    if (isStopped()) return;
    partialCells = storedPacks.filter((pack) => !pack.complete).map((pack) => pack.cell);
    onPacksListed(storedPacks);
    isIndexVerified = true;
  }

  return {
    removePacks,

    removeUnusedPartialPacks(): void {
      if (partialCells.length === 0) return;
      const requiredCells = getRequiredCells(stores.chartCache.getState());
      removePacks(partialCells.filter((cell) => !requiredCells.has(cell)));
      partialCells = partialCells.filter((cell) => requiredCells.has(cell));
    },

    clearAmbientCache: () => enqueueRemoval('clear ambient cache', () => packs.clearAmbient()),

    /** Resolves once the index has been checked against the disk, and all removals are done. */
    async waitUntilSynced(): Promise<void> {
      await operationQueue.add(verifyIndex).catch(logger.createErrorHandler('chart', 'list packs'));
      await operationQueue.onIdle();
    },
  };
}
