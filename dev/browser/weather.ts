import type { WeatherPort } from '../../src/ports/weather';
import { createWeatherClient } from '../../src/services/weatherClient';
import { whileConnected } from '../weather/whileConnected';
import type { BrowserHandset } from './browserHandset';

export const createBrowserWeather = (handset: BrowserHandset): WeatherPort =>
  whileConnected(handset, createWeatherClient(handset.relayUrl));
