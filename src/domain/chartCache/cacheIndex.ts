import * as z from 'zod/mini';

import { getCellBand, isCell, countTilesPerCell, type Cell } from './cells';

export const BYTES_PER_MB = 1_000_000;

const cellSchema = z.custom<Cell>(isCell);

const packSchema = z.object({
  sizeBytes: z.number(),
  /** Null for a pack that was found without a record. */
  fetchedAtMs: z.nullable(z.number()),
  /** When newer tiles were last asked for, whether or not any came. */
  checkedAtMs: z.number(),
});

const pinSchema = z.object({
  id: z.string(),
  name: z.string(),
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  paused: z.boolean(),
});

export const cacheIndexSchema = z.object({
  /** Complete packs only. */
  packs: z.record(cellSchema, packSchema),
  /** Most recent first, so LRU order does not depend on the clock. Cells with no pack are pending. */
  viewed: z.array(cellSchema),
  pins: z.array(pinSchema),
  /** What automatic saving has downloaded on a metered connection on the day of `updatedAtMs`. */
  mobileData: z.nullable(z.object({ sizeBytes: z.number(), updatedAtMs: z.number() })),
});

export type CacheIndex = z.infer<typeof cacheIndexSchema>;
export type Packs = CacheIndex['packs'];

/** An area that the user has asked to download, in every band. It is never evicted. */
export type Pin = z.infer<typeof pinSchema>;

/** A pack as the map's own storage reports it. */
export interface StoredPack {
  cell: Cell;
  sizeBytes: number;
  complete: boolean;
}

export const listSavedCells = (packs: Packs) => Object.keys(packs) as Cell[];

/** Totals over the packs of `cells`, or over all packs. */
export function getPackTotals(packs: Packs, cells: Iterable<Cell> = listSavedCells(packs)) {
  const totals = { cells: 0, tiles: 0, sizeBytes: 0 };
  for (const cell of cells) {
    const pack = packs[cell];
    if (!pack) continue;
    totals.cells += 1;
    totals.tiles += countTilesPerCell(getCellBand(cell));
    totals.sizeBytes += pack.sizeBytes;
  }
  return totals;
}

/** Moves cells to the front. Gives the same array if they are there already, in whatever order. */
export function markViewed(viewed: Cell[], cells: Cell[]): Cell[] {
  const latest = new Set(cells);
  if (
    cells.length <= viewed.length &&
    viewed.slice(0, cells.length).every((cell) => latest.has(cell))
  )
    return viewed;
  return cells.concat(viewed.filter((cell) => !latest.has(cell)));
}

/**
 * Makes `index` agree with `stored`. A missing pack is downloaded again; one that is not in
 * `requiredCells` counts as the least recently viewed.
 */
export function reconcileIndex(
  index: CacheIndex,
  requiredCells: Set<Cell>,
  stored: StoredPack[],
  nowMs: number,
): Pick<CacheIndex, 'packs' | 'viewed'> {
  const packs: Packs = {};
  const viewed = [...index.viewed];
  for (const { cell, sizeBytes } of stored.filter((pack) => pack.complete)) {
    const fetchedAtMs = requiredCells.has(cell) ? nowMs : null;
    packs[cell] = { fetchedAtMs, checkedAtMs: fetchedAtMs ?? 0, ...index.packs[cell], sizeBytes };
    if (!requiredCells.has(cell)) viewed.push(cell);
  }
  return { packs, viewed };
}
