import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createAnchorStore = (_records: Records) => createStore(() => ({}));
