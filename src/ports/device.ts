import type { Stop } from './stop';

export interface Battery {
  pct: number;
  charging: boolean;
}

/** Each watch reports the present value as soon as it is known, then every change. */
export interface DevicePort {
  watchForeground(onChange: (foreground: boolean) => void): Stop;
  /** Whether a network is connected. Only a request can tell whether it leads anywhere. */
  watchNetwork(onChange: (connected: boolean) => void): Stop;
  watchBattery(onChange: (battery: Battery | null) => void): Stop;
}
