import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createBearingsStore = (_records: Records) => createStore(() => ({}));
