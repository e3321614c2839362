import type { App } from '../../src/createApp';
import type { LatLon } from '../../src/domain/geodesy';
import type { Adapters } from '../../src/ports';
import { createHeadlessAdapters } from '../headless';
import { createManualClock } from '../headless/clock';
import { createFakeDevice } from '../headless/fakeDevice';
import { launchApp } from '../headless/launch';

/** A fake device with its own clock, on which the whole app can be started and killed. */
export function createPhone(replaced: Partial<Adapters>) {
  const clock = createManualClock();
  const fakeDevice = createFakeDevice(clock);
  const adapters = { ...createHeadlessAdapters(fakeDevice), ...replaced };
  let app: App | null = null;

  return {
    clock,
    fakeDevice,
    app: () => app,
    sound: () => fakeDevice.outputs.getState().sound,
    fixAt: (place: LatLon) =>
      fakeDevice.gps.emit([
        { ...place, timeMs: clock.nowMs(), accM: 4, sogKn: null, cogDeg: null },
      ]),

    async launch(): Promise<App> {
      const launchedMs = clock.monoMs();
      // As on a real phone, monotonic time starts anew with the process.
      const monoMs = () => clock.monoMs() - launchedMs;
      const launched = (app = launchApp(fakeDevice, { ...adapters, clock: { ...clock, monoMs } }));
      await launched.ready;
      return launched;
    },

    kill(): void {
      app?.stop();
      app = null;
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;

/** Arms the boat, pairs the watcher, and turns both screens off. */
export async function setWatch(boat: Phone, watcher: Phone, anchor: LatLon, radiusM: number) {
  const [aboard, ashore] = [await boat.launch(), await watcher.launch()];
  aboard.services.anchor.placeAnchor(anchor);
  aboard.services.anchor.setRadius(radiusM);
  aboard.services.anchor.arm();
  ashore.services.anchor.setRole('watcher');
  const failure =
    (await aboard.services.pairing.pair()) ??
    (await ashore.services.watcher.startWatching(aboard.stores.pairing.getState().pairCode ?? ''));
  if (failure) throw new Error(`The phones could not pair: ${failure}`);
  for (const { fakeDevice } of [boat, watcher])
    fakeDevice.conditions.setState({ foreground: false });
}
