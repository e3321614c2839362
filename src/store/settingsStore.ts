import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import type { Persistence } from './persistence';

export const createSettingsStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore(() => DEFAULT_SETTINGS),
    { key: 'settings', version: 1, schema: settingsSchema },
  );
