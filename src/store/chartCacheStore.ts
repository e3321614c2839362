import { createStore } from 'zustand/vanilla';

import type { Cell, ViewedArea } from '../domain/chartCache/cells';
import type { Ledger } from '../domain/chartCache/ledger';
import type { ChartReach } from '../ports/packs';

interface ChartCacheState extends Ledger {
  /** Unknown until a chart is first shown. */
  reach: ChartReach | 'unknown';
  /** Cells in view that the limit has no room for. Asking again would download them without end. */
  crowdedOut: Cell[];
  /** Downloads fail although the server answers. */
  failing: boolean;
  /** The view that the user is being offered to keep. It holds still while the chart moves on. */
  offered: ViewedArea | null;
}

/** The service keeps the ledger's fields in a file. */
export const createChartCacheStore = () =>
  createStore<ChartCacheState>(() => ({
    packs: {},
    viewed: [],
    pins: [],
    reach: 'unknown',
    crowdedOut: [],
    failing: false,
    offered: null,
  }));

/** Why only saved areas can be drawn, if that is so. */
export const outOfReach = ({ reach }: ChartCacheState) =>
  reach === 'online' || reach === 'unknown' ? null : reach;
