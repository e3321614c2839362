import type { Fix } from '../../src/domain/fix/fix';
import { destination, type LatLon } from '../../src/domain/geodesy';
import type { Chance } from './chance';
import type { Truth } from './world';

export const GPS_ERROR_M = 5;

const BATCH_SIZE = 5;

/** Returns a function that gives the fixes, if any, that the receiver delivers in this second. */
export function createReceiver(chance: Chance, anchor: LatLon) {
  let held: Fix[] = [];
  let wildLeft = 0;
  let tameRun = 0;

  return ({ distM, bearingDeg, troubles }: Truth, timeMs: number): Fix[] => {
    if (troubles.has('gpsLoss') || troubles.has('boatRestart')) {
      held = [];
      tameRun = wildLeft = 0;
      return [];
    }
    // Wild fixes claim to be accurate, and come singly or in pairs.
    if (tameRun > 2 * BATCH_SIZE && chance.oneIn(90)) wildLeft = chance.whole(1, 2);
    const errorM = wildLeft > 0 ? chance.between(150, 5000) : chance.between(0, GPS_ERROR_M);
    tameRun = wildLeft > 0 ? 0 : tameRun + 1;
    wildLeft -= 1;

    const place = destination(
      destination(anchor, bearingDeg, distM),
      chance.between(0, 360),
      errorM,
    );
    held.splice(chance.whole(0, held.length), 0, {
      ...place,
      timeMs,
      accM: GPS_ERROR_M,
      sogKn: null,
      cogDeg: null,
    });
    return troubles.has('lateBatches') && held.length < BATCH_SIZE ? [] : held.splice(0);
  };
}
