import { toDeg, toRad, turnDeg, wrap360 } from './angles';

/** Where the phone's edge pointed at one moment. */
export interface Glimpse {
  monoMs: number;
  magDeg: number;
}

export interface Sight {
  magDeg: number;
  steadiness: 'steady' | 'wavering' | 'swinging';
}

const AVERAGED_OVER_MS = 500;
/** Longer, since a phone that samples five times a second shows little in half of one. */
const JUDGED_OVER_MS = 1000;
const LEAST_GLIMPSES_TO_JUDGE = 3;
const SCATTER_DEG = { steady: 2, wavering: 5 };

export const recentGlimpses = (glimpses: Glimpse[], monoMs: number, spanMs = JUDGED_OVER_MS) =>
  glimpses.filter((glimpse) => monoMs - glimpse.monoMs < spanMs);

const meanOf = (glimpses: Glimpse[], value: (magDeg: number) => number): number =>
  glimpses.reduce((sum, { magDeg }) => sum + value(magDeg), 0) / glimpses.length;

/** The circular mean: that of 359° and 001° is 000°. */
function meanDeg(glimpses: Glimpse[]): number {
  const east = meanOf(glimpses, (deg) => Math.sin(toRad(deg)));
  const north = meanOf(glimpses, (deg) => Math.cos(toRad(deg)));
  return wrap360(toDeg(Math.atan2(east, north)));
}

function steadinessOf(glimpses: Glimpse[]): Sight['steadiness'] {
  if (glimpses.length < LEAST_GLIMPSES_TO_JUDGE) return 'swinging';
  const centreDeg = meanDeg(glimpses);
  const scatterDeg = Math.sqrt(meanOf(glimpses, (deg) => turnDeg(centreDeg, deg) ** 2));
  if (scatterDeg <= SCATTER_DEG.steady) return 'steady';
  return scatterDeg <= SCATTER_DEG.wavering ? 'wavering' : 'swinging';
}

/**
 * The bearing of the last half second of samples, so that a press during a short stall still
 * counts. Null if the compass has given nothing for a second.
 */
export function sightOf(glimpses: Glimpse[], monoMs: number): Sight | null {
  const recent = recentGlimpses(glimpses, monoMs);
  const newest = recent.at(-1);
  if (!newest) return null;
  return {
    magDeg: meanDeg(recentGlimpses(glimpses, newest.monoMs, AVERAGED_OVER_MS)),
    steadiness: steadinessOf(recent),
  };
}
