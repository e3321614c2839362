import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export const createWeatherStore = (_records: Records) => createStore(() => ({}));
