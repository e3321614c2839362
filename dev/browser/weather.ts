import type { WeatherPort } from '../../src/ports/weather';
import { createMemoryWeather } from '../headless/weather';
import type { BrowserHandset } from './browserHandset';

export const createBrowserWeather = (handset: BrowserHandset): WeatherPort =>
  createMemoryWeather(handset);
