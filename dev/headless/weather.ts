import { gridAnswer } from '../../server/weather/answers';
import type { WeatherPort } from '../../src/ports/weather';
import { madeUpRun } from '../weather/madeUpForecast';
import { failWhileOffline } from '../weather/failWhileOffline';
import type { FakeDevice } from './fakeDevice';

/** The relay's answers over the made-up forecast, with no HTTP between. */
export const createMemoryWeather = (fakeDevice: FakeDevice): WeatherPort =>
  failWhileOffline(fakeDevice, {
    grid: async (area, fromMs) =>
      (await gridAnswer(madeUpRun(), area, fromMs, fakeDevice.clock.yieldToEventLoop)) ??
      'noCoverage',
  });
