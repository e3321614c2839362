import { GPS_ERROR_M } from './receiver';
import type { Truth } from './world';

/** What anyone standing by could tell in one second: each phone's sound, by its name. */
export interface Heard {
  fixesArrived: boolean;
  boat: string | null;
  watcher: string | null;
  /** The sound that was acknowledged on the boat's phone in this second, or null. */
  boatAcknowledgedSound: string | null;
}

export const isSiren = (sound: string | null): boolean => sound !== null && sound !== 'warning';

/** Remembers how long ago each thing that the judge asks about was last so. */
export function createHistory() {
  const last = {
    fixes: 0,
    blind: 0,
    longBlind: -Infinity,
    within15M: 0,
    seenNearOrOutside: -Infinity,
    linkTrouble: -Infinity,
    relayDown: -Infinity,
    boatAlive: 0,
    boatOff: -Infinity,
    boatSiren: -Infinity,
    dragAcknowledged: -Infinity,
    noFixAcknowledged: -Infinity,
    linkSiren: -Infinity,
    watcherSiren: -Infinity,
  };
  const sounds: Pick<Heard, 'boat' | 'watcher'> = { boat: null, watcher: null };
  let nearOrOutside = false;
  let nowS = 0;

  const ago = (thing: keyof typeof last) => nowS - last[thing];

  function mark(thing: keyof typeof last, isSo: boolean): void {
    if (isSo) last[thing] = nowS;
  }

  /** A siren that a restart cuts off, and that then goes on, is one alarm. */
  function newSound(phone: keyof typeof sounds, sound: string | null, off: boolean) {
    return off || sound === sounds[phone] ? null : (sounds[phone] = sound);
  }

  /** Takes in one second, and gives the sounds that began in it. */
  function record({ second, distM, radiusM, troubles, boatDead }: Truth, heard: Heard) {
    const boatOff = boatDead || troubles.has('boatRestart');
    const watcherOff = troubles.has('watcherRestart');
    nowS = second;
    if (heard.fixesArrived) nearOrOutside = distM > radiusM - GPS_ERROR_M;
    mark('fixes', heard.fixesArrived);
    mark('blind', boatOff || troubles.has('gpsLoss'));
    // A restart finds the 60 s deadline up to 15 s early, and a batch may have been 5 s old.
    mark('longBlind', ago('fixes') >= 40);
    mark('within15M', distM < radiusM + 15);
    mark('seenNearOrOutside', nearOrOutside);
    mark('linkTrouble', boatOff || watcherOff || troubles.has('noLink') || troubles.has('badLink'));
    mark('relayDown', troubles.has('relayRestart'));
    mark('boatAlive', !boatDead);
    mark('boatOff', boatOff);
    mark('boatSiren', isSiren(heard.boat));
    mark('dragAcknowledged', heard.boatAcknowledgedSound === 'dragging');
    mark('noFixAcknowledged', heard.boatAcknowledgedSound === 'no-fix');
    mark('linkSiren', heard.watcher === 'link-lost');
    mark('watcherSiren', isSiren(heard.watcher));
    // Once the boat has been back inside, an earlier acknowledgement excuses nothing.
    const safeS = Math.min(ago('seenNearOrOutside'), ago('blind'), ago('boatSiren'));
    if (safeS >= 10) last.dragAcknowledged = last.noFixAcknowledged = -Infinity;

    return {
      aboard: newSound('boat', heard.boat, boatOff),
      ashore: newSound('watcher', heard.watcher, watcherOff),
    };
  }

  return { ago, record };
}
