import { daylightAt } from '../daylight';
import type { LatLon } from '../geodesy';
import { valuesAt, type AreaForecast } from './forecast';
import {
  byQuantity,
  conditionsAt,
  HOUR_MS,
  stepsAround,
  type Conditions,
  type Quantity,
} from './frame';
import { onePlace } from './lattice';

/** Counted from midnight UTC, so that columns fall on the steps of GFS and keep its peaks. */
const COLUMN_INTERVAL_MS = 3 * HOUR_MS;

/** A forecast at one position. Each list in `values` follows `timesMs`, and NaN is unknown. */
export interface PointForecast {
  position: LatLon;
  timesMs: number[];
  endMs: number;
  values: Record<Quantity, number[]>;
}

export interface ForecastColumn {
  timeMs: number;
  isNight: boolean;
  /** Null where the forecast has a gap. */
  conditions: Conditions | null;
}

export function extractPointForecast(forecast: AreaForecast, position: LatLon): PointForecast {
  const { timesMs, endMs } = forecast;
  const places = onePlace(position);
  const values = byQuantity((quantity) =>
    timesMs.map((timeMs) => valuesAt(forecast, quantity, places, timeMs)[0] ?? NaN),
  );
  return { position, timesMs, endMs, values };
}

/** Interpolates between steps. Null if the wind is unknown at `timeMs`. */
export function getConditions(
  { timesMs, values }: PointForecast,
  timeMs: number,
): Conditions | null {
  const steps = stepsAround(timesMs, timeMs);
  if (!steps) return null;
  const frame = byQuantity((quantity) => {
    const before = values[quantity][steps.low] ?? NaN;
    const after = values[quantity][steps.high] ?? NaN;
    return Float32Array.of(before + (after - before) * steps.share);
  });
  return conditionsAt(frame, 0);
}

/** The multiples of `intervalMs` after `startMs`, up to and including `endMs`. */
export function listTimesAfter(startMs: number, endMs: number, intervalMs: number): number[] {
  const firstIndex = Math.floor(startMs / intervalMs) + 1;
  const count = Math.max(0, Math.floor(endMs / intervalMs) - firstIndex + 1);
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * intervalMs);
}

const buildColumn = (forecast: PointForecast, timeMs: number): ForecastColumn => ({
  timeMs,
  isNight: daylightAt(forecast.position, timeMs) !== 'sun',
  conditions: getConditions(forecast, timeMs),
});

/**
 * A column for `nowMs`, and one for every third hour up to the last known wind. It is empty if the
 * forecast does not cover the position.
 */
export function buildForecastColumns(forecast: PointForecast, nowMs: number): ForecastColumn[] {
  const timesMs = [nowMs, ...listTimesAfter(nowMs, forecast.endMs, COLUMN_INTERVAL_MS)];
  const columns = timesMs.map((timeMs) => buildColumn(forecast, timeMs));
  while (columns.at(-1)?.conditions === null) columns.pop();
  return columns;
}

/** Adds a column for `timeMs`, unless `columns` has one. */
export function insertForecastColumn(
  columns: ForecastColumn[],
  forecast: PointForecast,
  timeMs: number,
): ForecastColumn[] {
  if (columns.some((column) => column.timeMs === timeMs)) return columns;
  return [...columns, buildColumn(forecast, timeMs)].sort((a, b) => a.timeMs - b.timeMs);
}
