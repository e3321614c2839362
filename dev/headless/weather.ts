import { gridAnswer } from '../../server/weather/answers';
import type { WeatherPort } from '../../src/ports/weather';
import { madeUpRun } from '../weather/madeUpForecast';
import { whileConnected } from '../weather/whileConnected';
import type { Handset } from './handset';

/** The relay's answers over the made-up forecast, with no HTTP between. */
export const createMemoryWeather = (handset: Handset): WeatherPort =>
  whileConnected(handset, {
    grid: async (area, fromMs) =>
      (await gridAnswer(madeUpRun(), area, fromMs, handset.clock.breathe)) ?? 'noCoverage',
  });
