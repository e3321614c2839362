import type { WeatherPort } from '../ports/weather';

export const createWeatherClient = (_baseUrl: string): WeatherPort => ({});
