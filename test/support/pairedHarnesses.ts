import { createManualClock } from '../../dev/headless/clock';
import { createRelayStandIn } from '../../dev/headless/relay';
import { applyNetworkConditions } from '../../dev/relay/networkConditions';
import { destination } from '../../src/domain/geodesy';
import { BAY, settle, startHarness } from './harness';

/** A boat at anchor and a watcher, each with its own clock, and a relay between them. */
export async function startPair({
  armed = true,
  joined = true,
  watcher: watcherOptions = {},
} = {}) {
  const relayClock = createManualClock();
  const relay = createRelayStandIn(relayClock);
  const wakeUpCallbacks = [];
  let isWatcherAsleep = false;

  // A sleeping watcher receives a response only when it wakes.
  const { read } = relay;
  relay.read = async (...args) => {
    const response = await read(...args);
    if (isWatcherAsleep) await new Promise((resolve) => wakeUpCallbacks.push(resolve));
    return response;
  };

  const phone = (options = {}) =>
    startHarness({
      ...options,
      adapters: (fakeDevice) => ({
        relay: applyNetworkConditions(fakeDevice, relay),
        ...options.adapters?.(fakeDevice),
      }),
    });
  const [boat, watcher] = [await phone(), await phone(watcherOptions)];

  const pair = {
    boat,
    watcher,
    relay,
    ticket: () => ({ code: boat.state('pairing').pairCode, secret: boat.state('pairing').secret }),

    /**
     * Seconds on all three clocks, with a fix aboard after each unless `gps` is false.
     * The phone given as `sleeper` spends them in deep sleep.
     */
    async pass(seconds, { gps = true, sleeper = null } = {}) {
      await settle();
      for (let s = 0; s < seconds; s += 1) {
        isWatcherAsleep = sleeper === watcher;
        for (const clock of [relayClock, boat.clock, watcher.clock]) {
          if (clock === sleeper?.clock) clock.sleep(1000);
          else clock.advance(1000);
        }
        if (!isWatcherAsleep) for (const wakeUp of wakeUpCallbacks.splice(0)) wakeUp();
        if (gps && sleeper !== boat) boat.fix();
        await settle();
      }
    },

    /** Three fixes at this distance from the anchor, whose circle has a radius of 40 m. */
    lieAt(distM) {
      boat.at = destination(BAY, 0, distM);
      return pair.pass(3);
    },

    async acknowledge(harness) {
      harness.services.alarm.acknowledge();
      await settle();
    },

    async join(text = pair.ticket().code) {
      const failure = await watcher.services.watcher.startWatching(text);
      await settle();
      return failure;
    },
  };

  await pair.pass(3);
  boat.services.anchor.dropAnchor();
  if (armed) boat.services.anchor.arm();
  await boat.services.pairing.pair();
  await settle();
  watcher.services.anchor.setRole('watcher');
  if (joined) await pair.join();
  // As the open Pair watcher sheet does.
  if (!armed) boat.services.pairing.askForWatcher();
  await settle();
  return pair;
}

/** Every sound that the phone starts from now on. */
export function soundsOf({ fakeDevice }) {
  const sounds = [];
  fakeDevice.outputs.subscribe(({ sound }, before) => {
    if (sound && sound !== before.sound) sounds.push(sound);
  });
  return sounds;
}

export const trayOf = (harness) => harness.outputs.notifications.map(({ title }) => title);

/** Asserts that the watcher is silent until the last of `seconds`, and then plays `sound`. */
export async function expectSoundAfter({ watcher, pass }, seconds, sound) {
  const sounds = soundsOf(watcher);
  await pass(seconds - 1);
  expect([watcher.outputs.sound, ...sounds]).toEqual([null]);
  await pass(1);
  expect(watcher.outputs.sound).toBe(sound);
}
