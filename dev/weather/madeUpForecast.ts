import type { Forecast, ForecastSource } from '../../server/weather/source';
import { wrap180 } from '../../src/domain/angles';
import { byQuantity, hasCoverage, HOUR_MS } from '../../src/domain/weather/frame';
import { getSyntheticWeather } from './syntheticWeather';

const RUN_EVERY_MS = 6 * HOUR_MS;
const PUBLISHED_AFTER_MS = 4 * HOUR_MS;
const STEP_MS = 3 * HOUR_MS;
const STEPS = 41;

const newestRunMs = (nowMs: number) =>
  Math.floor((nowMs - PUBLISHED_AFTER_MS) / RUN_EVERY_MS) * RUN_EVERY_MS;

/** Its run follows the time asked about, so a simulated clock never outruns it. */
export function madeUpRun(): Forecast {
  let runMs: number | undefined;
  return {
    stepTimes(_places, nearMs) {
      const firstMs = (runMs ??= newestRunMs(nearMs));
      return Array.from({ length: STEPS }, (_, step) => firstMs + step * STEP_MS);
    },
    read({ lats, lons }, timeMs) {
      const found = lats.flatMap((lat) =>
        lons.map((lon) => getSyntheticWeather({ lat, lon: wrap180(lon) }, timeMs)),
      );
      const frame = byQuantity((each) => Float32Array.from(found, (here) => here?.[each] ?? NaN));
      return hasCoverage(frame) ? { frame, runMs: runMs ?? newestRunMs(timeMs) } : null;
    },
  };
}

/** Plausible weather for US waters at any date, and none elsewhere. */
export const createMadeUpForecast = (): ForecastSource => ({
  withForecast: async (work) => work(madeUpRun()),
  newestRunMs,
  close: async () => {},
});
