import type { App } from '../../src/createApp';
import type { LatLon } from '../../src/domain/geodesy';
import type { Adapters } from '../../src/ports';
import { createHeadlessAdapters } from '../headless';
import { createManualClock } from '../headless/clock';
import { createFakeDevice } from '../headless/fakeDevice';
import { launchApp } from '../headless/launch';
import { applyNetworkConditions } from '../relay/networkConditions';

/** A fake device with its own clock, on which the whole app can be started and killed. */
export function createPhone(overrides: Partial<Adapters>) {
  const clock = createManualClock();
  const fakeDevice = createFakeDevice(clock);
  const { appClock } = fakeDevice;
  const adapters = { ...createHeadlessAdapters(fakeDevice), ...overrides };
  const relay = applyNetworkConditions(fakeDevice, adapters.relay);
  let app: App | null = null;

  return {
    clock,
    fakeDevice,
    getApp: () => app,
    getSound: () => fakeDevice.outputs.getState().sound,
    emitFix: (position: LatLon) =>
      fakeDevice.gps.emit([
        { ...position, timeMs: clock.nowMs(), accM: 4, sogKn: null, cogDeg: null },
      ]),

    async launchApp(): Promise<App> {
      const launchedMs = appClock.monoMs();
      // As on a real phone, monotonic time restarts with the process.
      const monoMs = () => appClock.monoMs() - launchedMs;
      const launched = launchApp(fakeDevice, {
        ...adapters,
        relay,
        clock: { ...appClock, monoMs },
      });
      app = launched;
      await launched.ready;
      return launched;
    },

    killApp(): void {
      app?.stop();
      app = null;
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;

/** Arms the boat, pairs the watcher, and turns both screens off. */
export async function setWatch(boat: Phone, watcher: Phone, anchor: LatLon, radiusM: number) {
  const [boatApp, watcherApp] = [await boat.launchApp(), await watcher.launchApp()];
  boatApp.services.anchor.placeAnchor(anchor);
  boatApp.services.anchor.setRadius(radiusM);
  boatApp.services.anchor.arm();
  watcherApp.services.anchor.setRole('watcher');
  const failure =
    (await boatApp.services.pairing.pair()) ??
    (await watcherApp.services.watcher.startWatching(
      boatApp.stores.pairing.getState().pairCode ?? '',
    ));
  if (failure) throw new Error(`Pairing failed with failure=${failure}`);
  for (const { fakeDevice } of [boat, watcher]) {
    fakeDevice.conditions.setState({ foreground: false });
  }
}
