import type { LoggerPort } from '../../src/ports/logger';
import type { WeatherPort } from '../../src/ports/weather';
import { createWeatherClient } from '../../src/services/weatherClient';
import { whileConnected } from '../weather/whileConnected';
import type { BrowserFakeDevice } from './browserFakeDevice';

export const createBrowserWeather = (
  fakeDevice: BrowserFakeDevice,
  logger: LoggerPort,
): WeatherPort => whileConnected(fakeDevice, createWeatherClient(fakeDevice.relayUrl, logger));
