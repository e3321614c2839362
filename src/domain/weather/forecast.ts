import { latticeOf } from './area';
import { betweenSteps, HOUR_MS, stepsAround, type Quantity } from './frame';
import { resample, type Places } from './lattice';
import type { SavedForecast } from './saved';
import { unpack, type WeatherGrid } from './wire';

/** A grid from the relay, ready to be read at any place and time. */
export interface AreaForecast extends SavedForecast {
  steps: WeatherGrid['steps'];
  timesMs: number[];
  startMs: number;
}

export function openForecast({ area, steps }: WeatherGrid, fetchedMs: number): AreaForecast {
  const timesMs = steps.map(({ validTime }) => Date.parse(validTime));
  const [startMs, endMs] = [Math.min(...timesMs), Math.max(...timesMs)];
  return { area, steps, timesMs, startMs, endMs, fetchedMs };
}

/** The nearest time that the forecast reaches. */
export const timeWithin = ({ startMs, endMs }: AreaForecast, timeMs: number): number =>
  Math.max(startMs, Math.min(endMs, timeMs));

/** NaN where the forecast has no value. */
export function valuesAt(
  { area, steps, timesMs }: AreaForecast,
  quantity: Quantity,
  places: Places,
  timeMs: number,
): Float32Array {
  const around = stepsAround(timesMs, timeMs);
  const nodes = around && betweenSteps(around, (i) => unpack(steps[i]?.[quantity] ?? [], quantity));
  return resample(latticeOf(area), (row, col) => nodes?.[row * area.cols + col] ?? NaN, places);
}

/** When the model run behind that time began. */
export function issuedMs({ steps, timesMs }: AreaForecast, timeMs: number): number {
  return Date.parse(steps[stepsAround(timesMs, timeMs)?.high ?? 0]?.issuedAt ?? '');
}

/** Models run several times a day, so an older run means that the relay has stopped updating. */
const MAX_RUN_AGE_MS = 24 * HOUR_MS;

export const isRunOutdated = (forecast: AreaForecast, timeMs: number, nowMs: number): boolean =>
  nowMs - issuedMs(forecast, timeMs) > MAX_RUN_AGE_MS;
