import { setImmediate } from 'node:timers/promises';

import { distanceM } from '../../src/domain/geodesy';
import type { Adapters } from '../../src/ports';
import { createManualClock } from '../headless/clock';
import { createRelayStandIn } from '../headless/relay';
import { wrapRelayCalls } from '../relay/networkConditions';
import { createFakeNetwork } from './fakeNetwork';
import { createOracle, type NightResult } from './oracle';
import { createPhone, setWatch } from './phone';
import { createPhoneDriver } from './phoneDriver';
import { createSeededRandom } from './random';
import { createReceiver } from './receiver';
import { generateNight } from './world';

const ANCHORAGES = [
  { lat: 37.83, lon: -122.44 },
  { lat: -16.79, lon: 179.9999 },
  { lat: 0.0001, lon: -91.6 },
  { lat: 78.23, lon: 15.6 },
] as const;

interface NightOptions {
  /** Half an hour holds about twenty faults. */
  hours?: number;
  boatOverrides?: Partial<Adapters>;
  watcherOverrides?: Partial<Adapters>;
}

/** Runs the whole app on two phones through the night that `seed` determines. */
export async function runNight(seed: number, options: NightOptions = {}): Promise<NightResult> {
  const { hours = 0.5, boatOverrides, watcherOverrides } = options;
  const random = createSeededRandom(seed);
  const anchor = ANCHORAGES[seed % ANCHORAGES.length] ?? ANCHORAGES[0];
  const night = generateNight(random, hours * 3600);
  const { faults, radiusM } = night.next().value;

  const clock = createManualClock();
  const server = createRelayStandIn(clock);
  const network = createFakeNetwork(clock, random, faults);
  const relay = wrapRelayCalls(network.carrier, server);
  const boat = createPhone({ relay, ...boatOverrides });
  const watcher = createPhone({ relay, ...watcherOverrides });
  const boatDriver = createPhoneDriver(boat, random);
  const watcherDriver = createPhoneDriver(watcher, random);
  const receiveFixes = createReceiver(random, anchor);
  const receiverClock = random.isOneIn(2) ? boat.clock : clock;
  const oracle = createOracle();
  await setWatch(boat, watcher, anchor, radiusM);

  for (const world of night) {
    if (faults.has('relayRestart')) server.stop();
    else server.start();
    clock.advance(1000);
    await Promise.all([
      boatDriver.advanceSecond({
        isKilled: world.isBoatPhoneDead || faults.has('boatRestart'),
        canSleep: faults.has('boatSleep'),
      }),
      watcherDriver.advanceSecond({
        isKilled: faults.has('watcherRestart'),
        canSleep: faults.has('watcherSleep'),
      }),
    ]);
    const fixes = receiveFixes(world, receiverClock.nowMs(), boat.fakeDevice.appClock.isAsleep());
    if (fixes.length > 0) boat.fakeDevice.gps.emit(fixes);
    await setImmediate();
    oracle.checkSecond(world, {
      fixDistancesM: fixes.map((fix) => distanceM(anchor, fix)),
      hasNetworkGlitch: network.getGlitchAgeMs() < 1000,
      boat: boatDriver.getObservation(),
      watcher: watcherDriver.getObservation(),
    });
  }
  return oracle.result;
}
