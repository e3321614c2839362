import type { Adapters } from './ports';
import { createAlarm } from './services/alarm';
import { createAnchorWatch } from './services/anchor';
import { createAttitude } from './services/attitude';
import { createBase } from './services/base';
import { createBearings } from './services/bearings';
import { createChart } from './services/chart';
import { createChartCache } from './services/chartCache';
import type { Core } from './services/core';
import { watchDevice } from './services/deviceWatch';
import { createDuties } from './services/duties';
import { createFixFeed } from './services/fixFeed';
import { createMob } from './services/mob';
import { createPairing } from './services/pairing';
import { createPermissions } from './services/permissions';
import { createSettings } from './services/settings';
import { createTicker } from './services/ticker';
import { createTracks } from './services/tracks';
import { createWatcher } from './services/watcher';
import { createWeather } from './services/weather';

const RETRY_SAVES_EVERY_MS = 10_000;

/** Builds the stores and services. They run with or without a screen. */
export function createApp(adapters: Adapters) {
  const base = createBase(adapters);
  const ticker = createTicker(base);
  const permissions = createPermissions(base);
  const feed = createFixFeed(base, ticker);
  const duties = createDuties(base);
  const core: Core = { ...base, ticker, permissions, feed, duties };

  const alarm = createAlarm(core);
  const attitude = createAttitude(core);
  const features = {
    alarm,
    attitude,
    mob: createMob(core),
    anchor: createAnchorWatch(core, alarm),
    pairing: createPairing(core, alarm),
    watcher: createWatcher(core, alarm),
    tracks: createTracks(core),
    bearings: createBearings(core, attitude),
    chart: createChart(core),
    chartCache: createChartCache(core),
    weather: createWeather(core),
    settings: createSettings(core),
  };

  /** One service that fails to start must not take the anchor watch with it. */
  async function start(service: { start(): void | Promise<void> }): Promise<void> {
    try {
      if (!base.isStopped()) await service.start();
    } catch (error) {
      console.error(error);
    }
  }

  async function boot(): Promise<void> {
    watchDevice(base);
    permissions.start();
    await base.records.loaded();
    base.onStop(adapters.clock.every(RETRY_SAVES_EVERY_MS, () => void base.records.flush()));
    await Promise.all(Object.values(features).map(start));
    // Last, so that no fix is missed and no restored duty is dropped for a moment.
    await Promise.all([ticker, feed, duties].map(start));
  }

  return {
    adapters,
    stores: base.stores,
    services: {
      ...features,
      feed,
      permissions,
      notify: base.notify,
      dismissNotice: base.dismissNotice,
    },
    /** Resolves once stored data is loaded and the services run. */
    ready: boot(),
    /** Resolves once every change so far has been written, or has failed to be. */
    flush: base.records.flush,
    /** Ends all activity as a kill would: watches and recordings resume in the next app. */
    stop: base.stop,
  };
}

export type App = ReturnType<typeof createApp>;
