import { createStore } from 'zustand/vanilla';

import type { CacheIndex, Pin } from '../domain/chartCache/cacheIndex';
import type { Cell, ViewedArea } from '../domain/chartCache/cells';
import { listRequestedCells } from '../domain/chartCache/pins';
import type { Reachability } from '../ports/packs';

interface ChartCacheState extends CacheIndex {
  /** Unknown until a chart is first shown. */
  reachability: Reachability | 'unknown';
  /** The server has kept the current probe waiting, so tiles may be missing although it is `online`. */
  isServerSlow: boolean;
  /** Visible cells that do not fit in the limits. Queueing them again would download them forever. */
  rejectedCells: Cell[];
  /** Why downloads keep failing although the server responds. */
  failureCode: 'packLimit' | 'other' | null;
  /** The connection is metered, and today's allowance for viewed cells is used up. */
  isAutoSavePaused: boolean;
  /** The view that the download sheet is open for. It stays fixed while the chart moves. */
  sheetView: ViewedArea | null;
}

/** The coordinator persists the fields of `CacheIndex` in a file. */
export const createChartCacheStore = () =>
  createStore<ChartCacheState>(() => ({
    packs: {},
    viewed: [],
    pins: [],
    mobileData: null,
    reachability: 'unknown',
    isServerSlow: false,
    rejectedCells: [],
    failureCode: null,
    isAutoSavePaused: false,
    sheetView: null,
  }));

/** Why no new tiles can be loaded, or null if they can. */
export const getOfflineCause = ({ reachability }: ChartCacheState) =>
  reachability === 'online' || reachability === 'unknown' ? null : reachability;

/** Whether a view of `cells` would draw with no network. A `wide` view is below every band's zooms. */
export function getViewStatus(state: ChartCacheState, cells: Cell[]) {
  if (state.reachability === 'missing') return 'noChart';
  const unsavedCells = cells.filter((cell) => !state.packs[cell]);
  if (unsavedCells.length === 0) return cells.length > 0 ? 'saved' : 'wide';
  const isRejected = unsavedCells.every((cell) => state.rejectedCells.includes(cell));
  if (isRejected || state.failureCode || getOfflineCause(state)) return 'unsaved';
  if (!state.isAutoSavePaused) return 'saving';
  const requestedCells = listRequestedCells(state.pins);
  return unsavedCells.every((cell) => requestedCells.includes(cell)) ? 'saving' : 'unsaved';
}

/** The status of an incomplete `pin`. */
export function getPinStatus(state: ChartCacheState, pin: Pin, isCacheFull: boolean) {
  if (pin.paused) return 'paused';
  if (isCacheFull) return 'full';
  if (getOfflineCause(state)) return 'waiting';
  return state.failureCode ? 'failing' : 'downloading';
}
