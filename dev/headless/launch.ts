import { createApp, type App } from '../../src/createApp';
import type { Adapters } from '../../src/ports';
import type { FakeDevice } from './fakeDevice';

/** Starts an app on a fake device and gives it its background fixes, as the phone's entry point does. */
export function launchApp(
  { appClock, gps, conditions, outputs }: FakeDevice,
  adapters: Adapters,
): App {
  const app = createApp(adapters);

  const stopTask = gps.on((fixes) => {
    const { foreground, grants } = conditions.getState();
    const running = outputs.getState().backgroundGps !== 'off' && grants.location === 'granted';
    if (running && !foreground && !appClock.isAsleep()) app.services.feed.deliver(fixes);
  });
  // On a phone, changing a permission takes a trip to its settings, and coming back refreshes them.
  const stopGrants = conditions.subscribe((now, before) => {
    if (now.grants !== before.grants) void app.services.permissions.refresh();
  });

  return {
    ...app,
    stop() {
      stopTask();
      stopGrants();
      app.stop();
      outputs.setState({ sound: null, vibrating: false, keptAlive: false, backgroundGps: 'off' });
    },
  };
}
