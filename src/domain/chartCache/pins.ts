import type { Bounds } from '../chart/bounds';
import {
  ALL_BANDS,
  getCellBand,
  listCellsInBounds,
  countCells,
  type Band,
  type Cell,
} from './cells';
import {
  BYTES_PER_MB,
  listSavedCells,
  getPackTotals,
  type CacheIndex,
  type Packs,
  type Pin,
} from './cacheIndex';
import { countTilePacks, TILE_PACK_BUDGET, TILE_PACKS_PER_CELL } from './tilePacks';

/** Leaves room for the areas that are merely viewed. */
const MAX_PINNED_TILE_PACKS = TILE_PACK_BUDGET - 60;

/** A guess at one cell of a settled coast, for a phone that has saved nothing yet. */
const TYPICAL_MB: Record<Band, number> = { passage: 12, coastal: 2, harbour: 2 };

const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);

const cellsByBounds = new WeakMap<Bounds, Cell[]>();

/** Coarsest first, so that a download cut short already covers the whole area. */
export function listAreaCells(bounds: Bounds): Cell[] {
  const cells =
    cellsByBounds.get(bounds) ?? ALL_BANDS.flatMap((band) => listCellsInBounds(bounds, band));
  cellsByBounds.set(bounds, cells);
  return cells;
}

export const getPinnedCells = (pins: Pick<Pin, 'bounds'>[]): Set<Cell> =>
  new Set(pins.flatMap(({ bounds }) => listAreaCells(bounds)));

/** The cells of the pins that are not paused. */
export const listRequestedCells = (pins: Pin[]): Cell[] =>
  pins.flatMap(({ bounds, paused }) => (paused ? [] : listAreaCells(bounds)));

export const getRequiredCells = ({ viewed, pins }: CacheIndex): Set<Cell> =>
  new Set([...viewed, ...getPinnedCells(pins)]);

export const isPinComplete = (packs: Packs, { bounds }: Pin): boolean =>
  listAreaCells(bounds).every((cell) => packs[cell]);

/** The mean of a band's saved packs, or else the guess, scaled by how the other bands met theirs. */
function estimateCellBytes(packs: Packs, band: Band): number {
  const saved = listSavedCells(packs);
  const sameBandCells = saved.filter((cell) => getCellBand(cell) === band);
  const sample = sameBandCells.length > 0 ? sameBandCells : saved;
  const guessedMb = sumValues(sample.map((cell) => TYPICAL_MB[getCellBand(cell)]));
  const bytesPerGuessedMb =
    guessedMb > 0 ? getPackTotals(packs, sample).sizeBytes / guessedMb : BYTES_PER_MB;
  return TYPICAL_MB[band] * bytesPerGuessedMb;
}

export interface PinEstimate {
  sizeBytes: number;
  /** `tooWide` at any limit; `tooMany` beside the areas already pinned; `overLimit` by size. */
  errorCode: 'tooWide' | 'tooMany' | 'overLimit' | null;
}

export function estimatePin(
  { packs, pins }: Pick<CacheIndex, 'packs' | 'pins'>,
  bounds: Bounds,
  limitBytes: number,
): PinEstimate {
  const estimateBytes = (count: (band: Band) => number) =>
    sumValues(ALL_BANDS.map((band) => count(band) * estimateCellBytes(packs, band)));

  const tilePackCount = sumValues(
    ALL_BANDS.map((band) => countCells(bounds, band) * TILE_PACKS_PER_CELL[band]),
  );
  if (!(tilePackCount <= MAX_PINNED_TILE_PACKS)) {
    const sizeBytes = estimateBytes((band) => countCells(bounds, band));
    return { sizeBytes, errorCode: 'tooWide' };
  }

  const estimateFinalBytes = (cells: Cell[]) =>
    getPackTotals(packs, cells).sizeBytes +
    estimateBytes(
      (band) => cells.filter((cell) => !packs[cell] && getCellBand(cell) === band).length,
    );
  const sizeBytes = estimateFinalBytes(listAreaCells(bounds));
  const allPinned = [...getPinnedCells([...pins, { bounds }])];
  if (countTilePacks(allPinned) > MAX_PINNED_TILE_PACKS) return { sizeBytes, errorCode: 'tooMany' };
  return { sizeBytes, errorCode: estimateFinalBytes(allPinned) > limitBytes ? 'overLimit' : null };
}

export function getPinProgress(packs: Packs, { bounds }: Pin) {
  const cells = listAreaCells(bounds);
  const totals = getPackTotals(packs, cells);
  const oldestMs = Math.min(...cells.map((cell) => packs[cell]?.fetchedAtMs ?? -Infinity));
  return {
    progress: totals.cells / cells.length,
    sizeBytes: totals.sizeBytes,
    /** Of its oldest pack; null unless every pack has a date. */
    fetchedAtMs: Number.isFinite(oldestMs) ? oldestMs : null,
  };
}

export const getPinnedBytes = ({ packs, pins }: Pick<CacheIndex, 'packs' | 'pins'>): number =>
  getPackTotals(packs, getPinnedCells(pins)).sizeBytes;
