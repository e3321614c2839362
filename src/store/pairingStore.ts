import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createPairingStore = (_records: Records) => createStore(() => ({}));
