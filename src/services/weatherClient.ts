import { weatherGridSchema } from '../domain/weather/wire';
import type { WeatherPort } from '../ports/weather';
import { request } from './http';

/** A grid is up to 100 KB, and the signal at sea is weak. */
const GRID_TIMEOUT_MS = 30_000;

export const createWeatherClient = (baseURL: string): WeatherPort => ({
  async grid(area, fromMs) {
    const answer = await request({
      baseURL,
      url: '/weather/grid',
      params: { ...area, time: new Date(fromMs).toISOString() },
      timeout: GRID_TIMEOUT_MS,
    });
    if (!answer) return 'unreachable';
    if (answer.status === 404) return 'noCoverage';
    return weatherGridSchema.safeParse(answer.data).data ?? 'faulty';
  },
});
