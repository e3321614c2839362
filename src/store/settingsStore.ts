import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import type { Records } from './records';

export const createSettingsStore = (records: Records) =>
  records.keep(
    createStore(() => DEFAULT_SETTINGS),
    { key: 'settings', version: 1, schema: settingsSchema },
  );
