import { setImmediate } from 'node:timers/promises';

import type { Adapters } from '../../src/ports';
import { createManualClock } from '../headless/clock';
import { createRelayStandIn } from '../headless/relay';
import { carriedBy } from '../relay/overNetwork';
import { createAirwaves } from './airwaves';
import { createChance, type Chance } from './chance';
import { createJudge, type Verdict } from './judge';
import { createPhone, setWatch, type Phone } from './phone';
import { createReceiver } from './receiver';
import { unfoldNight } from './world';

/** A night leaves out its uneventful hours: this half hour holds some twenty troubles. */
const NIGHT_S = 1800;
const DAY_MS = 86_400_000;

const ANCHORAGES = [
  { lat: 37.83, lon: -122.44 },
  { lat: -16.79, lon: 179.9999 },
  { lat: 0.0001, lon: -91.6 },
  { lat: 78.23, lon: 15.6 },
] as const;

/**
 * Returns a function that simulates one second on a phone: a kill, a start, a change of its clock.
 * It resolves to the sound that the user acknowledged, or null.
 */
function createUsage(phone: Phone, chance: Chance) {
  return async (off: boolean): Promise<string | null> => {
    if (off) phone.kill();
    // Only the wall clock can bridge a restart, so it is not changed while the app is down.
    if (phone.app() && chance.oneIn(900))
      phone.clock.setWall(phone.clock.nowMs() + chance.whole(-DAY_MS, DAY_MS));
    const acknowledgedSound = phone.sound() && chance.oneIn(15) ? phone.sound() : null;
    if (acknowledgedSound) phone.app()?.services.alarm.acknowledge();
    phone.clock.advance(1000);
    if (!off && !phone.app()) {
      await phone.launch();
      await setImmediate();
    }
    return acknowledgedSound;
  };
}

type Tampering = Partial<Record<'boat' | 'watcher', Partial<Adapters>>>;

/** Runs the whole app on two phones through one night, which its seed decides. */
export async function soakNight(seed: number, tampering: Tampering = {}): Promise<Verdict> {
  const chance = createChance(seed);
  const anchor = ANCHORAGES[seed % ANCHORAGES.length] ?? ANCHORAGES[0];
  const stampsByPhoneClock = chance.oneIn(2);
  const night = unfoldNight(chance, NIGHT_S);
  const { troubles, radiusM } = night.next().value;

  const clock = createManualClock();
  const server = createRelayStandIn(clock);
  const relay = carriedBy(createAirwaves(clock, chance, troubles), server);
  const boat = createPhone({ relay, ...tampering.boat });
  const watcher = createPhone({ relay, ...tampering.watcher });
  const handleBoat = createUsage(boat, chance);
  const handleWatcher = createUsage(watcher, chance);
  const receive = createReceiver(chance, anchor);
  const judge = createJudge();
  await setWatch(boat, watcher, anchor, radiusM);

  for (const truth of night) {
    if (troubles.has('relayRestart')) server.stop();
    else server.start();
    clock.advance(1000);
    const [boatAcknowledgedSound] = await Promise.all([
      handleBoat(truth.boatDead || troubles.has('boatRestart')),
      handleWatcher(troubles.has('watcherRestart')),
    ]);
    const fixes = receive(truth, (stampsByPhoneClock ? boat.clock : clock).nowMs());
    if (fixes.length > 0) boat.fakeDevice.gps.emit(fixes);
    await setImmediate();
    judge.observe(truth, {
      fixesArrived: fixes.length > 0,
      boat: boat.sound(),
      watcher: watcher.sound(),
      boatAcknowledgedSound,
    });
  }
  return judge.verdict;
}
