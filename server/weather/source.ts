import type { Frame } from '../../src/domain/weather/frame';
import type { Places } from '../../src/domain/weather/lattice';

interface Reading {
  frame: Frame;
  /** When the model run began; the oldest, if the places' wind comes from several. */
  runMs: number;
}

/** A forecast that does not change. */
export interface Forecast {
  /** The times of its steps for these places, ascending. It may leave out those far from `nearMs`. */
  stepTimes(places: Places, nearMs: number): number[];
  /** Null if none of the places has wind at that time. */
  read(places: Places, timeMs: number): Reading | null;
}

export interface ForecastSource {
  /** Calls `work` with the current forecast, whose files stay open until it settles. */
  withForecast<Result>(work: (forecast: Forecast) => Result | Promise<Result>): Promise<Result>;
  newestRunMs(nowMs: number): number | null;
  close(): Promise<void>;
}

/** Seconds since the newest model run began, or null with no forecast. */
export function getForecastAgeS(source: ForecastSource, nowMs: number): number | null {
  const runMs = source.newestRunMs(nowMs);
  return runMs === null ? null : Math.round((nowMs - runMs) / 1000);
}

/** The message of the innermost cause, since that of `fetch` is only "fetch failed". */
export function getErrorReason(error: unknown): string {
  const { message, cause } = error as Error;
  return (cause ? getErrorReason(cause) : '') || message;
}
