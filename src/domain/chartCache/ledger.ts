import * as z from 'zod/mini';

import { bandOf, isCell, tilesPerCell, type Cell } from './cells';

export const BYTES_PER_MB = 1_000_000;

/** Mapbox keeps at most 750 bundles of tiles, and a cell has two: the base map and the sea marks. */
export const MAX_CELLS = 350;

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

export const ledgerSchema = z.object({
  /** Complete packs only. */
  packs: z.record(cellSchema, packSchema),
  /** Latest first: an order, which no change of the clock can upset. Those with no pack await one. */
  viewed: z.array(cellSchema),
  pins: z.array(pinSchema),
});

export type Ledger = z.infer<typeof ledgerSchema>;
export type Packs = Ledger['packs'];

/** An area that the user keeps, in every band. */
export type Pin = z.infer<typeof pinSchema>;

/** A pack as the map's own storage reports it. */
export interface StoredPack {
  cell: Cell;
  sizeBytes: number;
  complete: boolean;
}

export const savedCells = (packs: Packs) => Object.keys(packs) as Cell[];

/** Of every pack, or of those that the given cells have. */
export function totalsOf(packs: Packs, cells: Iterable<Cell> = savedCells(packs)) {
  const totals = { cells: 0, tiles: 0, sizeBytes: 0 };
  for (const cell of cells) {
    const pack = packs[cell];
    if (!pack) continue;
    totals.cells += 1;
    totals.tiles += tilesPerCell(bandOf(cell));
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
 * Makes the ledger agree with the packs that exist. A pack that has gone awaits a new download; one
 * that nobody asked for counts as the least recently viewed.
 */
export function reconcile(
  ledger: Ledger,
  wanted: Set<Cell>,
  stored: StoredPack[],
  nowMs: number,
): Pick<Ledger, 'packs' | 'viewed'> {
  const packs: Packs = {};
  const viewed = [...ledger.viewed];
  for (const { cell, sizeBytes } of stored.filter((pack) => pack.complete)) {
    const fetchedAtMs = wanted.has(cell) ? nowMs : null;
    packs[cell] = { fetchedAtMs, checkedAtMs: fetchedAtMs ?? 0, ...ledger.packs[cell], sizeBytes };
    if (!wanted.has(cell)) viewed.push(cell);
  }
  return { packs, viewed };
}
