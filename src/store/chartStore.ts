import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createChartStore = (_records: Records) => createStore(() => ({}));
