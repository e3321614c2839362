import type { Bounds } from '../chart/bounds';
import { ALL_BANDS, bandOf, cellsUnder, countCells, type Band, type Cell } from './cells';
import {
  BYTES_PER_MB,
  MAX_CELLS,
  savedCells,
  totalsOf,
  type Ledger,
  type Packs,
  type Pin,
} from './ledger';

/** Leaves room for the areas that are merely viewed. */
const MAX_PINNED_CELLS = MAX_CELLS - 50;

/** A guess at one cell of a settled coast, for a phone that has saved nothing yet. */
const TYPICAL_MB: Record<Band, number> = { passage: 12, coastal: 2, harbour: 2 };

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const cellsByBounds = new WeakMap<Bounds, Cell[]>();

/** Coarsest first, so that a download cut short already covers the whole area. */
export function cellsToKeep(bounds: Bounds): Cell[] {
  const cells = cellsByBounds.get(bounds) ?? ALL_BANDS.flatMap((band) => cellsUnder(bounds, band));
  cellsByBounds.set(bounds, cells);
  return cells;
}

export const pinnedCells = (pins: Pick<Pin, 'bounds'>[]): Set<Cell> =>
  new Set(pins.flatMap(({ bounds }) => cellsToKeep(bounds)));

/** The mean of a band's saved packs, or else the guess, scaled by how the other bands met theirs. */
function expectedBytes(packs: Packs, band: Band): number {
  const saved = savedCells(packs);
  const alike = saved.filter((cell) => bandOf(cell) === band);
  const sample = alike.length > 0 ? alike : saved;
  const guessedMb = sum(sample.map((cell) => TYPICAL_MB[bandOf(cell)]));
  const bytesPerGuessedMb =
    guessedMb > 0 ? totalsOf(packs, sample).sizeBytes / guessedMb : BYTES_PER_MB;
  return TYPICAL_MB[band] * bytesPerGuessedMb;
}

export interface PinEstimate {
  sizeBytes: number;
  /** `tooWide` at any limit; `tooMany` beside the areas already kept; `overLimit` by size. */
  refusal: 'tooWide' | 'tooMany' | 'overLimit' | null;
}

export function estimatePin(
  { packs, pins }: Pick<Ledger, 'packs' | 'pins'>,
  bounds: Bounds,
  limitBytes: number,
): PinEstimate {
  const bytesOf = (count: (band: Band) => number) =>
    sum(ALL_BANDS.map((band) => count(band) * expectedBytes(packs, band)));

  if (!(sum(ALL_BANDS.map((band) => countCells(bounds, band))) <= MAX_PINNED_CELLS)) {
    const sizeBytes = bytesOf((band) => countCells(bounds, band));
    return { sizeBytes, refusal: 'tooWide' };
  }

  const finalBytes = (cells: Cell[]) =>
    totalsOf(packs, cells).sizeBytes +
    bytesOf((band) => cells.filter((cell) => !packs[cell] && bandOf(cell) === band).length);
  const sizeBytes = finalBytes(cellsToKeep(bounds));
  const allPinned = [...pinnedCells([...pins, { bounds }])];
  if (allPinned.length > MAX_PINNED_CELLS) return { sizeBytes, refusal: 'tooMany' };
  return { sizeBytes, refusal: finalBytes(allPinned) > limitBytes ? 'overLimit' : null };
}

export function pinProgress(packs: Packs, { bounds }: Pin) {
  const cells = cellsToKeep(bounds);
  const totals = totalsOf(packs, cells);
  const oldestMs = Math.min(...cells.map((cell) => packs[cell]?.fetchedAtMs ?? -Infinity));
  return {
    share: totals.cells / cells.length,
    sizeBytes: totals.sizeBytes,
    /** Of its oldest pack; null unless every pack has a date. */
    fetchedAtMs: Number.isFinite(oldestMs) ? oldestMs : null,
  };
}

export const pinnedBytes = ({ packs, pins }: Pick<Ledger, 'packs' | 'pins'>): number =>
  totalsOf(packs, pinnedCells(pins)).sizeBytes;
