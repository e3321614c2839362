import { setImmediate } from 'node:timers/promises';

import { createHeadlessAdapters } from '../../dev/headless';
import { createManualClock } from '../../dev/headless/clock';
import { createFakeDevice } from '../../dev/headless/fakeDevice';
import { launchApp } from '../../dev/headless/launch';
import { createObservedLogger } from '../../dev/headless/observedLogger';
import { destination } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';
import { isProgrammingError } from '../../src/services/diagnostics/describeError';

export const BAY = { lat: 37.83, lon: -122.44 };

const programmingErrors = [];

// Services catch and log exceptions, which would otherwise hide a bug from the test that hit it.
afterEach(() => {
  const [error] = programmingErrors.splice(0);
  if (error) throw error;
});

/** Lets every pending promise run. */
export const settle = () => setImmediate();

/**
 * The whole app on a phone held in memory, with a clock that the test moves.
 * `adapters(fakeDevice)` replaces stand-ins; `records` are stored texts by key.
 */
export async function startHarness({
  clock = createManualClock(),
  conditions = {},
  grants = {},
  records = {},
  adapters: replace = (_fakeDevice) => ({}),
} = {}) {
  const fakeDevice = createFakeDevice(clock);
  const adapters = { ...createHeadlessAdapters(fakeDevice), ...replace(fakeDevice) };
  adapters.logger = createObservedLogger(adapters.logger, (error) => {
    if (isProgrammingError(error)) programmingErrors.push(error);
  });

  const harness = {
    clock,
    fakeDevice,
    adapters,
    app: null,
    at: BAY,
    get services() {
      return harness.app.services;
    },
    get outputs() {
      return fakeDevice.outputs.getState();
    },
    state: (store) => harness.app.stores[store].getState(),
    notices: () => harness.state('notice').waiting.map((notice) => notice.text),

    async set(changes) {
      fakeDevice.conditions.setState(changes);
      await settle();
    },
    grant: (changes) =>
      harness.set({ grants: { ...fakeDevice.conditions.getState().grants, ...changes } }),

    /** One fix, stamped now, where the boat is unless the test says otherwise. */
    fix(fields = {}) {
      fakeDevice.gps.emit([
        { timeMs: clock.nowMs(), ...harness.at, accM: 4, sogKn: 0, cogDeg: null, ...fields },
      ]);
    },

    /** Seconds with no fixes. */
    async wait(seconds) {
      for (let s = 0; s < seconds; s += 1) {
        clock.advance(1000);
        await settle();
      }
    },

    /** Seconds on a steady course, with a fix after each. */
    async sail(seconds, { sogKn = 6, cogDeg = 90, ...fields } = {}) {
      for (let s = 0; s < seconds; s += 1) {
        clock.advance(1000);
        harness.at = destination(harness.at, cogDeg, sogKn * MPS_PER_KN);
        harness.fix({ sogKn, cogDeg, ...fields });
        await settle();
      }
    },

    /** Seconds of deep sleep. */
    async sleep(seconds) {
      clock.sleep(seconds * 1000);
      await settle();
    },

    /** Kills the app and, some seconds later, starts it again on the same phone. */
    async restart(downS = 0) {
      await settle();
      harness.app?.stop();
      await harness.wait(downS);
      harness.app = launchApp(fakeDevice, adapters);
      await harness.app.ready;
      await settle();
    },
  };

  for (const [key, text] of Object.entries(records)) await adapters.storage.set(key, text);
  await harness.set(conditions);
  await harness.grant(grants);
  await harness.restart();
  return harness;
}
