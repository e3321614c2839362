import type { StationPredictor } from './predictor';
import { hasNegligibleTide, NEGLIGIBLE_RANGE_M } from './station';

/** `changeM` is positive, and counts from the level at the start of the span. */
export type TideChange =
  | { kind: 'falls' | 'rises'; changeM: number; timeMs: number }
  | { kind: 'negligible' }
  | { kind: 'noStation' };

/**
 * The change from `fromMs` to `toMs` that matters most at anchor. That is the fall to the lowest
 * level, since it can ground the boat, unless the fall is negligible and the rise is greater.
 */
export function findTideChange(
  predictor: StationPredictor,
  fromMs: number,
  toMs: number,
): TideChange {
  if (hasNegligibleTide(predictor.station)) return { kind: 'negligible' };
  const startHeightM = predictor.getLevel(fromMs).heightM;
  const samples = [
    ...predictor.getExtremes(fromMs, toMs),
    { timeMs: toMs, heightM: predictor.getLevel(toMs).heightM },
  ];
  const lowest = samples.reduce((best, sample) => (sample.heightM < best.heightM ? sample : best));
  const highest = samples.reduce((best, sample) => (sample.heightM > best.heightM ? sample : best));
  const fallM = startHeightM - lowest.heightM;
  const riseM = highest.heightM - startHeightM;
  return fallM >= NEGLIGIBLE_RANGE_M || fallM >= riseM
    ? { kind: 'falls', changeM: fallM, timeMs: lowest.timeMs }
    : { kind: 'rises', changeM: riseM, timeMs: highest.timeMs };
}
