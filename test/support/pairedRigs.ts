import { createManualClock } from '../../dev/headless/clock';
import { createRelayStandIn } from '../../dev/headless/relay';
import { overNetwork } from '../../dev/relay/overNetwork';
import { destination } from '../../src/domain/geodesy';
import { BAY, settle, startRig } from './rig';

/** A boat at anchor and a watcher, each with its own clock, and a relay between them. */
export async function startPair({
  armed = true,
  joined = true,
  watcher: watcherOptions = {},
} = {}) {
  const relayClock = createManualClock();
  const relay = createRelayStandIn(relayClock);
  const phone = (options = {}) =>
    startRig({
      ...options,
      adapters: (handset) => ({
        relay: overNetwork(handset, relay),
        ...options.adapters?.(handset),
      }),
    });
  const [boat, watcher] = [await phone(), await phone(watcherOptions)];

  const pair = {
    boat,
    watcher,
    relay,
    ticket: () => ({ code: boat.state('pairing').pairCode, secret: boat.state('pairing').secret }),

    /** Seconds on all three clocks, with a fix aboard after each unless `gps` is false. */
    async pass(seconds, { gps = true } = {}) {
      await settle();
      for (let s = 0; s < seconds; s += 1) {
        for (const clock of [relayClock, boat.clock, watcher.clock]) clock.advance(1000);
        if (gps) boat.fix();
        await settle();
      }
    },

    /** Three fixes at this distance from the anchor, whose circle has a radius of 40 m. */
    lieAt(distM) {
      boat.at = destination(BAY, 0, distM);
      return pair.pass(3);
    },

    async acknowledge(rig) {
      rig.services.alarm.acknowledge();
      await settle();
    },

    async join(text = pair.ticket().code) {
      const failure = await watcher.services.watcher.join(text);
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
  return pair;
}

/** Every sound that the phone starts from now on. */
export function soundsOf({ handset }) {
  const sounds = [];
  handset.outputs.subscribe(({ sound }, before) => {
    if (sound && sound !== before.sound) sounds.push(sound);
  });
  return sounds;
}

export const trayOf = (rig) => rig.outputs.notifications.map(({ title }) => title);
