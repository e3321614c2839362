import { toDeg, toRad, turnDeg, wrap360 } from './angles';

/** Where the phone's edge pointed at one moment. */
export interface SightSample {
  monoMs: number;
  magDeg: number;
  isDisturbed: boolean;
}

export interface Sight {
  magDeg: number;
  /** `disturbed` is magnetic interference, under which a still hand proves nothing. */
  steadiness: 'steady' | 'wavering' | 'swinging' | 'disturbed';
}

const MEAN_WINDOW_MS = 500;
/** Longer, since a phone that samples five times a second shows little in half of one. */
const STEADINESS_WINDOW_MS = 1000;
const MIN_STEADINESS_SAMPLES = 3;
const SCATTER_DEG = { steady: 2, wavering: 5 };

export const getRecentSamples = (
  samples: SightSample[],
  monoMs: number,
  windowMs = STEADINESS_WINDOW_MS,
) => samples.filter((sample) => monoMs - sample.monoMs < windowMs);

const getMean = (samples: SightSample[], getValue: (magDeg: number) => number): number =>
  samples.reduce((sum, { magDeg }) => sum + getValue(magDeg), 0) / samples.length;

/** The circular mean: that of 359° and 001° is 000°. */
function getMeanDeg(samples: SightSample[]): number {
  const east = getMean(samples, (deg) => Math.sin(toRad(deg)));
  const north = getMean(samples, (deg) => Math.cos(toRad(deg)));
  return wrap360(toDeg(Math.atan2(east, north)));
}

function getSteadiness(samples: SightSample[]): Sight['steadiness'] {
  if (samples.some((sample) => sample.isDisturbed)) return 'disturbed';
  if (samples.length < MIN_STEADINESS_SAMPLES) return 'swinging';
  const meanDeg = getMeanDeg(samples);
  const scatterDeg = Math.sqrt(getMean(samples, (deg) => turnDeg(meanDeg, deg) ** 2));
  if (scatterDeg <= SCATTER_DEG.steady) return 'steady';
  return scatterDeg <= SCATTER_DEG.wavering ? 'wavering' : 'swinging';
}

/**
 * The bearing of the last half second of samples, so that a press during a short stall still
 * counts. Null if the compass has given nothing for a second.
 */
export function computeSight(samples: SightSample[], monoMs: number): Sight | null {
  const recentSamples = getRecentSamples(samples, monoMs);
  const newest = recentSamples.at(-1);
  if (!newest) return null;
  return {
    magDeg: getMeanDeg(getRecentSamples(samples, newest.monoMs, MEAN_WINDOW_MS)),
    steadiness: getSteadiness(recentSamples),
  };
}
