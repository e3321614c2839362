import { createStore } from 'zustand/vanilla';

import type { Battery, NetworkState } from '../ports/device';

interface DeviceState extends NetworkState {
  foreground: boolean;
  battery: Battery | null;
}

export const createDeviceStore = () =>
  createStore<DeviceState>(() => ({
    foreground: false,
    connected: true,
    metered: false,
    battery: null,
  }));
