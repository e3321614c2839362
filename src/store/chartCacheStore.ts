import { createStore } from 'zustand/vanilla';

import type { Cell } from '../domain/chartCache/cells';
import type { Ledger } from '../domain/chartCache/ledger';
import type { ChartReach } from '../ports/packs';

export interface ChartCacheState extends Ledger {
  /** Unknown until a chart is first shown. */
  reach: ChartReach | 'unknown';
  saving: { cell: Cell; fraction: number } | null;
  /** Downloads fail although the server answers. */
  failing: boolean;
}

/** The service keeps the ledger's fields in a file. */
export const createChartCacheStore = () =>
  createStore<ChartCacheState>(() => ({
    packs: {},
    viewed: [],
    pins: [],
    reach: 'unknown',
    saving: null,
    failing: false,
  }));
