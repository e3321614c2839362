import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createWatcherStore = (_records: Records) => createStore(() => ({}));
