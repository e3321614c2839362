import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createAlarmStore = (_records: Records) => createStore(() => ({}));
