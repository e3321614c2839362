import { setImmediate } from 'node:timers/promises';

import { createHeadlessAdapters } from '../../dev/headless';
import { createManualClock } from '../../dev/headless/clock';
import { createHandset } from '../../dev/headless/handset';
import { launchApp } from '../../dev/headless/launch';
import { destination } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';

export const BAY = { lat: 37.83, lon: -122.44 };

/** Lets every pending promise run. */
export const settle = () => setImmediate();

/**
 * The whole app on a phone held in memory, with a clock that the test moves.
 * `adapters(handset)` replaces stand-ins; `records` are stored texts by key.
 */
export async function startRig({
  clock = createManualClock(),
  conditions = {},
  grants = {},
  records = {},
  adapters: replace = (_handset) => ({}),
} = {}) {
  const handset = createHandset(clock);
  const adapters = { ...createHeadlessAdapters(handset), ...replace(handset) };

  const rig = {
    clock,
    handset,
    adapters,
    app: null,
    at: BAY,
    get services() {
      return rig.app.services;
    },
    get outputs() {
      return handset.outputs.getState();
    },
    state: (store) => rig.app.stores[store].getState(),
    notices: () => rig.state('notice').waiting.map((notice) => notice.text),

    async set(changes) {
      handset.conditions.setState(changes);
      await settle();
    },
    grant: (changes) =>
      rig.set({ grants: { ...handset.conditions.getState().grants, ...changes } }),

    /** One fix, stamped now, where the boat is unless the test says otherwise. */
    fix(fields = {}) {
      handset.gps.emit([
        { timeMs: clock.nowMs(), ...rig.at, accM: 4, sogKn: 0, cogDeg: null, ...fields },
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
        rig.at = destination(rig.at, cogDeg, sogKn * MPS_PER_KN);
        rig.fix({ sogKn, cogDeg, ...fields });
        await settle();
      }
    },

    /** Kills the app and, some seconds later, starts it again on the same phone. */
    async restart(downS = 0) {
      await settle();
      rig.app?.stop();
      await rig.wait(downS);
      rig.app = launchApp(handset, adapters);
      await rig.app.ready;
      await settle();
    },
  };

  for (const [key, text] of Object.entries(records)) await adapters.storage.set(key, text);
  await rig.set(conditions);
  await rig.grant(grants);
  await rig.restart();
  return rig;
}
