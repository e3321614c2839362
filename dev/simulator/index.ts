import { createStore } from 'zustand/vanilla';

import { trueFromMagnetic, turnDeg, wrap360 } from '../../src/domain/angles';
import type { Fix } from '../../src/domain/fix/fix';
import { bearingDeg, destination, distanceM } from '../../src/domain/geodesy';
import { speedKn } from '../../src/domain/units';
import { earthField } from '../../src/domain/variation';
import type { Dispose } from '../../src/ports/dispose';
import type { Conditions, FakeDevice } from '../headless/fakeDevice';
import { playLog } from '../logs/playLog';
import type { LogRow } from '../logs/readLog';
import { moveBoat, type Boat } from './boat';
import { swell } from './noise';
import { createReceiver, degradeFix, type GroundTrack } from './receiver';
import type { Scenario } from './scenario';
import { createSensors, type Field, type Pose } from './sensors';
import { FLAT_CALM, type World } from './world';

export type Changes = Partial<World & Conditions>;
export type Placement = Partial<Omit<Boat, 'rounded' | 'anchor'>>;
export type Truth = Boat & GroundTrack & Pose;

/** What differs from a scenario's own beginning. */
export interface Departure {
  boat?: Placement;
  set?: Changes;
}

const STEP_MS = 1000;
const FIELD_EVERY_S = 300;
const WILD_FIX_M = 400;

/** A boat, and what it does to a fake device's receiver and sensors. It runs on the fake device's clock. */
export function createSimulator(fakeDevice: FakeDevice, first: Scenario, departure?: Departure) {
  const { clock, conditions, outputs, gps, sensors } = fakeDevice;
  const world = createStore<World>(() => ({ ...FLAT_CALM, mount: 'tilted', screenDeg: 0 }));
  const sense = createSensors(first.seed);
  let boat: Boat;
  let nextBoat: Boat;
  let field: Field | null = null;
  let lastFix: Fix | null = null;
  let elapsedS = 0;
  let steppedAtMs = 0;
  let wildFixes = 0;
  let stopVoyage: Dispose = () => {};
  let stopSampling: Dispose = () => {};

  const localField = () => (field ??= earthField(boat, clock.nowMs()));

  function arrive(at: Boat): void {
    boat = at;
    nextBoat = moveBoat(boat, world.getState(), elapsedS);
  }

  function getPose(): Pose {
    const part = Math.min(1, (clock.monoMs() - steppedAtMs) / STEP_MS);
    const wave = (periodS: number) => world.getState().rollDeg * swell(elapsedS + part, periodS);
    const turn = turnDeg(boat.headingDeg, nextBoat.headingDeg);
    return {
      headingDeg: wrap360(boat.headingDeg + part * turn + 0.5 * wave(7.3)),
      pitchDeg: 0.6 * wave(3.7),
      heelDeg: boat.heelDeg + part * (nextBoat.heelDeg - boat.heelDeg) + wave(5.1),
    };
  }

  const truth = (): Truth => ({
    ...boat,
    ...getPose(),
    sogKn: speedKn(distanceM(boat, nextBoat), STEP_MS),
    cogDeg: bearingDeg(boat, nextBoat),
  });

  function reportFix(fix: Fix | null): void {
    const wild = fix && wildFixes > 0;
    lastFix = wild ? { ...fix, ...destination(fix, 137 * elapsedS, WILD_FIX_M) } : fix;
    if (wild) wildFixes -= 1;
    if (lastFix && conditions.getState().grants.locationServices === 'granted') gps.emit([lastFix]);
  }

  function emitSample(): void {
    if (!conditions.getState().foreground) return;
    sensors.emit(sense(getPose(), localField(), world.getState()));
  }

  function setSampleInterval(intervalMs: number | null): void {
    stopSampling();
    if (intervalMs === null) return;
    stopSampling = clock.every(intervalMs, emitSample);
    // A sensor never answers inside the call that subscribes to it.
    queueMicrotask(emitSample);
  }

  /** Changes the world or the fake device's conditions. */
  function set(changes: Changes): void {
    for (const [key, value] of Object.entries(changes)) {
      if (key in world.getState()) world.setState({ [key]: value });
      else conditions.setState({ [key]: value });
    }
  }

  /** Changes the boat at once, and holds it exactly so: no tide or leeway moves it off its heading. */
  function place(placement: Placement): void {
    const placed = { ...boat, ...placement };
    const { headingDeg, heelDeg } = placed;
    field = null;
    set({
      helm: { mode: 'steer', headingDeg, speedKn: placed.speedKn, heelDeg },
      tide: FLAT_CALM.tide,
    });
    arrive(placed);
  }

  function play(scenario: Scenario, otherwise: Departure = {}): void {
    const receive = createReceiver(scenario.seed);
    const takeFix = () => reportFix(receive(truth(), world.getState().receiver, clock.nowMs()));
    const { headingDeg } = scenario.boat;
    const { events = [] } = scenario;
    stopVoyage();
    const conditionsBefore = Object.entries(conditions.getState()).filter(([key]) =>
      [scenario.world, ...events].some((changes) => key in changes),
    );
    elapsedS = 0;
    steppedAtMs = clock.monoMs();
    field = null;
    set({
      ...FLAT_CALM,
      helm: { mode: 'steer', headingDeg, speedKn: scenario.boat.speedKn },
      ...scenario.world,
      ...otherwise.set,
    });
    arrive({ heelDeg: 0, ...scenario.boat, rounded: 0, anchor: null });
    if (otherwise.boat) place({ heelDeg: 0, ...otherwise.boat });
    takeFix();

    const stopSteps = clock.every(STEP_MS, () => {
      elapsedS += 1;
      steppedAtMs = clock.monoMs();
      if (elapsedS % FIELD_EVERY_S === 0) field = null;
      for (const { atS, ...changes } of events) if (atS === elapsedS) set(changes);
      arrive(nextBoat);
      takeFix();
    });
    stopVoyage = () => {
      stopSteps();
      conditions.setState(Object.fromEntries(conditionsBefore));
    };
  }

  /** Plays a log in place of the scenario: its fixes as logged, its heading and heel as vectors. */
  function replay(rows: readonly LogRow[], onRow?: (index: number) => void): void {
    const hasCompass = rows.some((row) => row.hdgMagDeg !== null);
    stopVoyage();
    set({ ...FLAT_CALM, compass: hasCompass ? 'perfect' : 'none' });
    place({ heelDeg: 0 });

    stopVoyage = playLog(rows, clock, ({ hdgMagDeg, heelDeg, ...fix }, index) => {
      const { variationDeg } = earthField(fix, clock.nowMs());
      const unloggedDeg = hasCompass ? boat.headingDeg : (fix.cogDeg ?? boat.headingDeg);
      place({
        lat: fix.lat,
        lon: fix.lon,
        speedKn: fix.sogKn ?? 0,
        headingDeg: hdgMagDeg === null ? unloggedDeg : trueFromMagnetic(hdgMagDeg, variationDeg),
        heelDeg: heelDeg ?? boat.heelDeg,
      });
      reportFix(degradeFix(fix, world.getState().receiver));
      onRow?.(index);
    });
  }

  play(first, departure);
  setSampleInterval(outputs.getState().motionIntervalMs);
  outputs.subscribe((now, before) => {
    if (now.motionIntervalMs !== before.motionIntervalMs) setSampleInterval(now.motionIntervalMs);
  });

  return {
    world,
    truth,
    set,
    place,
    play,
    replay,

    /** Takes the helm. The boat turns and gathers way as a real one does. */
    steer(orders: { headingDeg?: number; speedKn?: number }): void {
      const { helm } = world.getState();
      const held = helm.mode === 'steer' ? helm : boat;
      set({
        helm: { mode: 'steer', headingDeg: held.headingDeg, speedKn: held.speedKn, ...orders },
      });
    },

    /** Throws the next fixes far off, as a reflected signal does. */
    throwFixes(count: number): void {
      wildFixes = count;
    },

    /** Gives an app that has just started the receiver's latest fix, as a warm receiver does. */
    repeatFix: () => reportFix(lastFix),
  };
}
