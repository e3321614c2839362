import type { Dispose } from './dispose';

export interface Battery {
  pct: number;
  charging: boolean;
}

/** Each watch reports the present value as soon as it is known, then every change. */
export interface DevicePort {
  watchForeground(onChange: (foreground: boolean) => void): Dispose;
  /** Whether a network is connected. Only a request can tell whether it leads anywhere. */
  watchNetwork(onChange: (connected: boolean) => void): Dispose;
  watchBattery(onChange: (battery: Battery | null) => void): Dispose;
}
