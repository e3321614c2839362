import type { LoggerPort } from '../../src/ports/logger';
import type { WeatherPort } from '../../src/ports/weather';
import { createWeatherClient } from '../../src/services/weatherClient';
import { failWhileOffline } from '../weather/failWhileOffline';
import type { BrowserFakeDevice } from './browserFakeDevice';

export const createBrowserWeather = (
  fakeDevice: BrowserFakeDevice,
  logger: LoggerPort,
): WeatherPort => failWhileOffline(fakeDevice, createWeatherClient(fakeDevice.relayUrl, logger));
