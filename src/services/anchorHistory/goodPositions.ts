import type { BoatPosition } from '../../domain/anchor/boatPosition';
import type { Dispose } from '../../ports/dispose';
import { createBoatPosition } from '../anchor/positionTracker';
import type { FeatureContext } from '../featureContext';

/** `feed.onGoodFix` emits an unconfirmed fix up to two fixes after its arrival. */
const RETAINED_ARRIVAL_COUNT = 3;

/**
 * Gives `listener` each good fix with the wall time of its measurement. A fix's `monoMs` does not
 * count deep sleep between its arrival and its confirmation, so that sleep is subtracted.
 */
export function subscribeToGoodPositions(
  { adapters: { clock }, elapsedClock, feed }: FeatureContext,
  listener: (position: BoatPosition) => void,
): Dispose {
  let arrivals: { timeMs: number; sleptMs: number }[] = [];

  const stopArrivals = feed.onUnfilteredFix(({ quality, timeMs }) => {
    if (quality === 'coarse') return;
    const arrival = { timeMs, sleptMs: elapsedClock.getSleptMs() };
    arrivals = [...arrivals, arrival].slice(-RETAINED_ARRIVAL_COUNT);
  });
  const stopGoodFixes = feed.onGoodFix((fix) => {
    const arrival = arrivals.findLast(({ timeMs }) => timeMs === fix.timeMs);
    const sleptMs = arrival ? elapsedClock.getSleptMs() - arrival.sleptMs : 0;
    listener(createBoatPosition({ ...fix, monoMs: fix.monoMs - sleptMs }, clock));
  });

  return () => {
    stopArrivals();
    stopGoodFixes();
  };
}
