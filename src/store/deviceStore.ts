import { createStore } from 'zustand/vanilla';

import type { Battery } from '../ports/device';

interface DeviceState {
  foreground: boolean;
  connected: boolean;
  battery: Battery | null;
}

export const createDeviceStore = () =>
  createStore<DeviceState>(() => ({ foreground: false, connected: true, battery: null }));
