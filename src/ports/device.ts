import type { Dispose } from './dispose';

export interface Battery {
  pct: number;
  charging: boolean;
}

export interface NetworkState {
  /** Only a request can tell whether a connected network has internet access. */
  connected: boolean;
  /** The user may pay for each byte, as on mobile data. */
  metered: boolean;
}

/** Each watch reports the present value as soon as it is known, then every change. */
export interface DevicePort {
  watchForeground(onChange: (foreground: boolean) => void): Dispose;
  watchNetwork(onChange: (network: NetworkState) => void): Dispose;
  watchBattery(onChange: (battery: Battery | null) => void): Dispose;
}
