import type { Base } from './base';

/** Keeps the device store current. */
export function watchDevice({ adapters: { device }, stores, onStop }: Base): void {
  onStop(device.watchForeground((foreground) => stores.device.setState({ foreground })));
  onStop(device.watchNetwork((connected) => stores.device.setState({ connected })));
  onStop(device.watchBattery((battery) => stores.device.setState({ battery })));
}
