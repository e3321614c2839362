import { getPackTotals, listSavedCells, type CacheIndex } from './cacheIndex';
import { getCellBand } from './cells';
import { getPinnedCells } from './pins';
import { countTilePacks, TILE_PACKS_PER_CELL } from './tilePacks';

/** How many viewed cells may wait for their download. */
export const MAX_PENDING_CELLS = 350;

/**
 * Retains every pinned cell, whatever the limits, and then the most recently viewed cells that fit
 * in `limitBytes` and `tilePackBudget`. A pending cell is dropped with those viewed after it, or it
 * would be downloaded only to be evicted.
 */
export function evictCells(
  { packs, viewed, pins }: CacheIndex,
  limitBytes: number,
  tilePackBudget: number,
) {
  const retainedCells = getPinnedCells(pins);
  const unpinnedLimitBytes = limitBytes - getPackTotals(packs, retainedCells).sizeBytes;
  let freeBytes = unpinnedLimitBytes;
  let freeTilePacks = tilePackBudget - countTilePacks(retainedCells);
  let pendingCount = 0;

  for (const cell of viewed) {
    const pack = packs[cell];
    // One pack that could never fit must not evict all the others.
    if (retainedCells.has(cell) || (pack && pack.sizeBytes > unpinnedLimitBytes)) continue;
    if (pack) {
      freeBytes -= pack.sizeBytes;
      freeTilePacks -= TILE_PACKS_PER_CELL[getCellBand(cell)];
      if (freeBytes < 0 || freeTilePacks < 0) break;
    } else {
      pendingCount += 1;
      if (pendingCount > MAX_PENDING_CELLS || unpinnedLimitBytes <= 0) continue;
    }
    retainedCells.add(cell);
  }

  const evictedCells = listSavedCells(packs).filter((cell) => !retainedCells.has(cell));
  const retained = {
    packs: evictedCells.length > 0 ? { ...packs } : packs,
    viewed: viewed.filter((cell) => retainedCells.has(cell)),
  };
  for (const cell of evictedCells) delete retained.packs[cell];
  return { retained, evictedCells };
}
