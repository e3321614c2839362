import type { Cell } from './cells';
import { MAX_CELLS, savedCells, totalsOf, type Ledger } from './ledger';
import { pinnedCells } from './pins';

/**
 * Keeps every pinned cell, whatever the limit, and then the most recently viewed cells that fit.
 * A cell that still awaits its pack goes with those viewed before it, or it would be downloaded only
 * to be evicted.
 */
export function evict({ packs, viewed, pins }: Ledger, limitBytes: number) {
  const keep = pinnedCells(pins);
  const roomBytes = limitBytes - totalsOf(packs, keep).sizeBytes;
  const left = { bytes: roomBytes, cells: MAX_CELLS - keep.size, awaited: MAX_CELLS };

  for (const cell of viewed) {
    const pack = packs[cell];
    // One pack that could never fit must not flush out all the others.
    if (keep.has(cell) || (pack && pack.sizeBytes > roomBytes)) continue;
    if (pack) {
      left.bytes -= pack.sizeBytes;
      left.cells -= 1;
      if (left.bytes < 0 || left.cells < 0) break;
    } else {
      left.awaited -= 1;
      if (left.awaited < 0 || roomBytes <= 0) continue;
    }
    keep.add(cell);
  }

  const evicted: Cell[] = savedCells(packs).filter((cell) => !keep.has(cell));
  const kept = {
    packs: evicted.length > 0 ? { ...packs } : packs,
    viewed: viewed.filter((cell) => keep.has(cell)),
  };
  for (const cell of evicted) delete kept.packs[cell];
  return { kept, evicted };
}
