import type { Fix } from '../../src/domain/fix/fix';
import { destination, type LatLon } from '../../src/domain/geodesy';
import type { SeededRandom } from './random';
import type { WorldState } from './world';

export const GPS_ERROR_M = 5;

const BATCH_SIZE = 5;

/**
 * Returns a function that gives the fixes, if any, that reach the app in this second. Fixes taken
 * during deep sleep are lost, unless the receiver is batching: then they arrive on waking.
 */
export function createReceiver(random: SeededRandom, anchor: LatLon) {
  let batch: Fix[] = [];
  let remainingOutlierCount = 0;
  let goodFixCount = 0;

  return (world: WorldState, timeMs: number, isAsleep: boolean): Fix[] => {
    const { distM, bearingDeg, faults } = world;
    if (faults.has('gpsLoss') || faults.has('boatRestart') || world.isBoatPhoneDead) {
      batch = [];
      goodFixCount = remainingOutlierCount = 0;
      return [];
    }
    const isBatching = faults.has('lateBatches');
    if (isAsleep && !isBatching) return [];

    // Outliers claim to be accurate, and come singly or in pairs.
    if (goodFixCount > 2 * BATCH_SIZE && random.isOneIn(90)) {
      remainingOutlierCount = random.getInteger(1, 2);
    }
    const isOutlier = remainingOutlierCount > 0;
    const errorM = isOutlier ? random.getFloat(150, 5000) : random.getFloat(0, GPS_ERROR_M);
    goodFixCount = isOutlier ? 0 : goodFixCount + 1;
    remainingOutlierCount -= 1;

    const truePosition = destination(anchor, bearingDeg, distM);
    batch.splice(random.getInteger(0, batch.length), 0, {
      ...destination(truePosition, random.getFloat(0, 360), errorM),
      timeMs,
      accM: GPS_ERROR_M,
      sogKn: null,
      cogDeg: null,
    });
    return isBatching && (isAsleep || batch.length < BATCH_SIZE) ? [] : batch.splice(0);
  };
}
