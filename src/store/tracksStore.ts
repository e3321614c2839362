import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createTracksStore = (_records: Records) => createStore(() => ({}));
