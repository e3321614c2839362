import { createStore } from 'zustand/vanilla';

import type { ViewedArea } from '../domain/chartCache/cells';
import type { ChartReach } from '../ports/packs';
import type { Records } from './records';

interface ChartCacheState {
  reach: ChartReach | 'unknown';
  view: ViewedArea | null;
}

export const createChartCacheStore = (_records: Records) =>
  createStore<ChartCacheState>(() => ({ reach: 'unknown', view: null }));
