import { createStore } from 'zustand/vanilla';

import type { Alert } from '../domain/alert';

interface AlarmState {
  /** Highest priority first. */
  activeAlerts: Alert[];
}

/** Not persisted: after a restart, each service raises its alerts again. */
export const createAlarmStore = () => createStore<AlarmState>(() => ({ activeAlerts: [] }));
