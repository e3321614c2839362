import { createStore } from 'zustand/vanilla';

import { createBrowserAdapters } from '.';
import type { App } from '../../src/createApp';
import { createFakeDevice, type Conditions } from '../headless/fakeDevice';
import { launchApp } from '../headless/launch';
import { loadBundledScenario, SCENARIO_NAMES } from '../scenarios/bundled';
import { portsFrom, urlOf } from '../serve/addresses';
import { createSimulator } from '../simulator';
import { DEFAULT_SCENARIO } from '../simulator/scenario';
import type { BrowserFakeDevice } from './browserFakeDevice';
import { createPacedClock } from './clock';
import type { Setup } from './setup';

interface Status {
  /** Null while the app is killed. */
  app: App | null;
  launches: number;
  speed: number;
  scenario: string;
  /** The log that is playing in place of the scenario. */
  log: { name: string; row: number; rows: number } | null;
  problem: string | null;
}

/** A simulated phone on a simulated boat with the app on it, and all that the panel and tests do to them. */
export function createControls(setup: Setup) {
  const { scenario: requestedScenario = DEFAULT_SCENARIO, speed = 1 } = setup;
  const scenario = SCENARIO_NAMES.includes(requestedScenario)
    ? requestedScenario
    : DEFAULT_SCENARIO;
  const ports = portsFrom(Number(location.port));
  const clock = createPacedClock(setup.startMs ?? Date.now(), speed);
  const fakeDevice: BrowserFakeDevice = {
    ...createFakeDevice(clock),
    deviceId: setup.device || 'first',
    relayUrl: urlOf(ports.relay),
    tilesUrl: urlOf(ports.tiles),
  };
  const adapters = createBrowserAdapters(fakeDevice);
  const simulator = createSimulator(fakeDevice, loadBundledScenario(scenario), setup);
  const status = createStore<Status>(() => ({
    app: null,
    launches: 0,
    speed,
    scenario,
    log: null,
    problem: scenario === requestedScenario ? null : `There is no scenario "${requestedScenario}".`,
  }));

  const grant = (changes: Partial<Conditions['grants']>) =>
    fakeDevice.conditions.setState(({ grants }) => ({ grants: { ...grants, ...changes } }));

  function launch(): App {
    const app = launchApp(fakeDevice, adapters);
    status.setState(({ launches }) => ({ app, launches: launches + 1 }));
    void app.ready.then(simulator.repeatFix);
    return app;
  }

  /** The running app, which is launched first if it was killed. */
  async function open(): Promise<App> {
    simulator.set({ appRunning: true });
    const app = status.getState().app ?? launch();
    await app.ready;
    return app;
  }

  simulator.world.subscribe(({ appRunning }, before) => {
    if (appRunning === before.appRunning) return;
    status.getState().app?.stop();
    if (appRunning) launch();
    else status.setState({ app: null });
  });

  /** Plays a CSV log on the log's own clock. One that cannot be read changes nothing. */
  async function loadLog(name: string, text: string): Promise<void> {
    try {
      const rows = (await import('../logs/readLog')).readLog(text);
      clock.setWall(rows[0].timeMs);
      status.setState({ problem: null });
      simulator.replay(rows, (index) =>
        status.setState({ log: { name, row: index + 1, rows: rows.length } }),
      );
    } catch (error) {
      status.setState({ problem: `Cannot play ${name}. ${(error as Error).message}` });
    }
  }

  async function install(): Promise<void> {
    grant(setup.grants ?? {});
    for (const [key, text] of Object.entries(setup.records ?? {})) {
      if ((await adapters.storage.get(key)) === null) await adapters.storage.set(key, text);
    }
    if (setup.log) {
      // Expo can fetch the reader's code only once the entry point has finished.
      await clock.yieldToEventLoop();
      await loadLog('the log', setup.log);
    }
    const app = await open();
    if (setup.settings) app.services.settings.change(setup.settings);
  }

  return {
    ...simulator,
    fakeDevice,
    /** Times double taps. It runs in real time at every simulator speed, unless a test pauses it. */
    gestureClock: createPacedClock(0, 1),
    status,
    grant,
    open,
    loadLog,
    ready: install(),

    advance: (seconds: number) => clock.advance(seconds * 1000),

    setSpeed(times: number): void {
      clock.setSpeed(times);
      status.setState({ speed: times });
    },

    playScenario(name: string): void {
      const next = loadBundledScenario(name);
      if (status.getState().log) clock.setWall(Date.now());
      status.setState({ scenario: name, log: null, problem: null });
      simulator.play(next);
    },

    /** Kills the app and, some seconds later, opens it again. */
    async restart(downS = 0): Promise<void> {
      simulator.set({ appRunning: false });
      await clock.yieldToEventLoop();
      await clock.advance(downS * 1000);
      simulator.set({ foreground: true });
      await open();
    },

    /** Presses MOB on the ongoing notification. */
    pressNotificationMob: async () => (await open()).services.mob.press(),
  };
}

export type Controls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    simulator: Controls;
  }
}
