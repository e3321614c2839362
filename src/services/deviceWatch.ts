import type { ServiceContext } from './serviceContext';

/** Keeps the device store current. */
export function watchDevice({ adapters: { device }, stores, addCleanup }: ServiceContext): void {
  addCleanup(device.watchForeground((foreground) => stores.device.setState({ foreground })));
  addCleanup(device.watchNetwork((network) => stores.device.setState(network)));
  addCleanup(device.watchBattery((battery) => stores.device.setState({ battery })));
}
