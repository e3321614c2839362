import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createChartCacheStore = (_records: Records) => createStore(() => ({}));
