import { turnDeg } from '../angles';
import type { FeedFix } from '../fix/fix';
import { bearingDeg, distanceM, type LatLon } from '../geodesy';
import { speedKn } from '../units';

const WINDOW_MS = 300_000;
const SAMPLE_INTERVAL_MS = 5000;
const MIN_SPAN_MS = 15_000;
const MIN_CLOSING_KN = 0.2;

/** The unfavourable tack of a beat can point more than 90° from the target, but less than this. */
export const HEADING_AWAY_DEG = 120;

/** Longer than a tack takes. A boat stopped or heading away for this long is not closing. */
const NOT_CLOSING_TIMEOUT_MS = 30_000;

/**
 * Returns a function that takes consecutive good fixes and gives the speed made good toward one
 * target in knots, averaged over `WINDOW_MS`. It gives null while the boat is not closing.
 */
export function createClosingSpeedEstimator() {
  let samples: { timeMs: number; rangeM: number }[] = [];
  let lastClosingMs = -Infinity;

  return (fix: FeedFix, target: LatLon): number | null => {
    const { timeMs, cogDeg } = fix;
    if (cogDeg !== null && Math.abs(turnDeg(cogDeg, bearingDeg(fix, target))) < HEADING_AWAY_DEG) {
      lastClosingMs = timeMs;
    }
    if (fix.newBaseline || timeMs - lastClosingMs > NOT_CLOSING_TIMEOUT_MS) samples = [];
    while (samples[0] && timeMs - samples[0].timeMs > WINDOW_MS) samples.shift();

    const current = { timeMs, rangeM: distanceM(fix, target) };
    if (timeMs - (samples.at(-1)?.timeMs ?? -Infinity) >= SAMPLE_INTERVAL_MS) samples.push(current);
    const [oldest = current] = samples;
    if (timeMs - oldest.timeMs < MIN_SPAN_MS) return null;
    const closingKn = speedKn(oldest.rangeM - current.rangeM, timeMs - oldest.timeMs);
    return closingKn >= MIN_CLOSING_KN ? closingKn : null;
  };
}
