import { weatherGridSchema } from '../domain/weather/wire';
import type { LoggerPort } from '../ports/logger';
import type { WeatherPort } from '../ports/weather';
import { request } from './http';

/** A grid is up to 100 KB, and the signal at sea is weak. */
const GRID_TIMEOUT_MS = 30_000;

export const createWeatherClient = (baseURL: string, logger?: LoggerPort): WeatherPort => ({
  async grid(area, fromMs) {
    const response = await request(
      {
        baseURL,
        url: '/weather/grid',
        params: { ...area, time: new Date(fromMs).toISOString() },
        timeout: GRID_TIMEOUT_MS,
      },
      logger?.createErrorHandler('weather', 'request grid'),
    );
    if (!response) return 'unreachable';
    if (response.status === 404) return 'noCoverage';
    const grid = weatherGridSchema.safeParse(response.data).data;
    if (!grid) logger?.logEvent('weather', 'invalid response', { status: response.status });
    return grid ?? 'faulty';
  },
});
