import { toDeg, wrap360 } from '../angles';
import type { Between } from './lattice';

/** Wind is kept as its components, which can be interpolated where a direction cannot. */
export const QUANTITIES = [
  'eastwardKn',
  'northwardKn',
  'gustKn',
  'waveM',
  'tempC',
  'pressureHpa',
] as const;

export type Quantity = (typeof QUANTITIES)[number];

/** The weather at some places at one time. A typed array holds no null, so NaN is unknown. */
export type Frame = Record<Quantity, Float32Array>;

export const byQuantity = <Value>(make: (quantity: Quantity) => Value) =>
  Object.fromEntries(QUANTITIES.map((each) => [each, make(each)])) as Record<Quantity, Value>;

export interface Conditions {
  windKn: number;
  /** Degrees true. */
  windFromDeg: number;
  gustKn: number | null;
  waveM: number | null;
  tempC: number | null;
  pressureHpa: number | null;
}

/** Where a wind comes from, in degrees true. */
export const windFromDeg = (eastward: number, northward: number): number =>
  wrap360(toDeg(Math.atan2(-eastward, -northward)));

export function knownAt(values: Float32Array, index: number): number | null {
  const value = values[index] ?? NaN;
  return Number.isNaN(value) ? null : value;
}

/** Null outside coverage, which is wherever wind is unknown. */
export function conditionsAt(frame: Frame, index: number): Conditions | null {
  const eastward = knownAt(frame.eastwardKn, index);
  const northward = knownAt(frame.northwardKn, index);
  if (eastward === null || northward === null) return null;
  return {
    windKn: Math.hypot(eastward, northward),
    windFromDeg: windFromDeg(eastward, northward),
    gustKn: knownAt(frame.gustKn, index),
    waveM: knownAt(frame.waveM, index),
    tempC: knownAt(frame.tempC, index),
    pressureHpa: knownAt(frame.pressureHpa, index),
  };
}

export const hasCoverage = (frame: Frame): boolean =>
  frame.eastwardKn.some((_, index) => conditionsAt(frame, index));

export const HOUR_MS = 3_600_000;

/** Steps further apart than this say nothing of the time between them. */
export const MAX_STEP_GAP_MS = 24 * HOUR_MS;

/** The forecast steps on either side of a time; `timesMs` ascends. */
export function stepsAround(timesMs: readonly number[], timeMs: number): Between | null {
  const high = timesMs.findIndex((each) => each >= timeMs);
  const [beforeMs, afterMs] = [timesMs[high - 1], timesMs[high]];
  if (afterMs === timeMs) return { low: high, high, share: 0 };
  if (beforeMs === undefined || afterMs === undefined || afterMs - beforeMs > MAX_STEP_GAP_MS)
    return null;
  return { low: high - 1, high, share: (timeMs - beforeMs) / (afterMs - beforeMs) };
}

/** Values between two steps, by linear interpolation. */
export function betweenSteps(
  { low, high, share }: Between,
  valuesOf: (step: number) => Float32Array,
): Float32Array {
  if (share === 0) return valuesOf(low);
  const after = valuesOf(high);
  return valuesOf(low).map((before, i) => before + ((after[i] ?? NaN) - before) * share);
}
