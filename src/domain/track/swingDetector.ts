import { UNDER_WAY_KN } from '../fix/fix';
import { distanceM, type LatLon } from '../geodesy';

/** Wider than a yacht's swinging circle. */
export const SWING_DIAMETER_M = 200;

/** Wider than one sheer on a long rode. */
const MAX_SHEER_M = 100;
const SAMPLE_SPACING_M = 10;
const MAX_CONFINED_SAMPLES = 30;

/** A steady speed's lower quartile reaches `minKn`, and `minRatio` of its upper quartile. */
const STEADY_SPEED = { minKn: 1, minRatio: 0.8 };

interface Sample {
  position: LatLon;
  /** The speed of each fix until the next sample. */
  speedsKn: number[];
}

function hasSteadySpeed(samples: Sample[]): boolean {
  const sortedKn = samples.flatMap(({ speedsKn }) => speedsKn).sort((a, b) => a - b);
  const getQuantileKn = (fraction: number) => sortedKn[Math.floor(fraction * sortedKn.length)] ?? 0;
  const { minKn, minRatio } = STEADY_SPEED;
  return getQuantileKn(0.25) >= Math.max(minKn, minRatio * getQuantileKn(0.75));
}

/**
 * Second by second, sheering at anchor looks like slow sailing. It differs in never leaving a small
 * area and never holding a speed. Returns a function that takes each slowly moving position, and
 * returns true from when a path of about 300 m at an unsteady speed has stayed within `MAX_SHEER_M`
 * until the boat leaves her swinging circle.
 */
export function createSwingDetector(): (position: LatLon, speedKn: number) => boolean {
  let samples: Sample[] = [];
  /** Where the swinging was detected. */
  let swingPosition: LatLon | null = null;

  return (position, speedKn) => {
    if (swingPosition && distanceM(swingPosition, position) < SWING_DIAMETER_M) return true;
    swingPosition = null;

    const last = samples.at(-1);
    if (speedKn >= UNDER_WAY_KN) last?.speedsKn.push(speedKn);
    if (last && distanceM(last.position, position) < SAMPLE_SPACING_M) return false;
    const farIndex = samples.findLastIndex(
      (sample) => distanceM(sample.position, position) > MAX_SHEER_M,
    );
    samples = [...samples.slice(farIndex + 1), { position, speedsKn: [] }];
    if (samples.length <= MAX_CONFINED_SAMPLES) return false;

    if (!hasSteadySpeed(samples)) swingPosition = position;
    samples = [];
    return swingPosition !== null;
  };
}
