import type { WeatherPort } from '../../src/ports/weather';
import type { Handset } from './handset';

export const createMemoryWeather = (_handset: Handset): WeatherPort => ({});
