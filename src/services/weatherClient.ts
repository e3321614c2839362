import { WEATHER_RETRY_AFTER_S, weatherGridSchema } from '../domain/weather/wire';
import type { LoggerPort } from '../ports/logger';
import type { WeatherPort } from '../ports/weather';
import { request } from './http';

/** A grid is up to 100 KB, and the signal at sea is weak. */
const GRID_TIMEOUT_MS = 30_000;

/** Up to twice the relay's delay, so that phones rejected together do not retry together. */
const waitBeforeRetry = () =>
  new Promise<void>((resolve) =>
    setTimeout(resolve, WEATHER_RETRY_AFTER_S * 1000 * (1 + Math.random())),
  );

export const createWeatherClient = (baseURL: string, logger?: LoggerPort): WeatherPort => ({
  async grid(area, fromMs) {
    const requestGrid = () =>
      request(
        {
          baseURL,
          url: '/weather/grid',
          params: { ...area, time: new Date(fromMs).toISOString() },
          timeout: GRID_TIMEOUT_MS,
        },
        logger?.createErrorHandler('weather', 'request grid'),
      );

    let response = await requestGrid();
    // An overload usually ends within seconds, so only a second 503 is shown to the user.
    if (response?.status === 503) {
      logger?.logEvent('weather', 'server busy');
      await waitBeforeRetry();
      response = await requestGrid();
    }
    if (!response || response.status === 503) return 'unreachable';
    if (response.status === 404) return 'noCoverage';
    const grid = weatherGridSchema.safeParse(response.data).data;
    if (!grid) logger?.logEvent('weather', 'invalid response', { status: response.status });
    return grid ?? 'faulty';
  },
});
