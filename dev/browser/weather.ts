import type { WeatherPort } from '../../src/ports/weather';
import { createWeatherClient } from '../../src/services/weatherClient';
import { whileConnected } from '../weather/whileConnected';
import type { BrowserFakeDevice } from './browserFakeDevice';

export const createBrowserWeather = (fakeDevice: BrowserFakeDevice): WeatherPort =>
  whileConnected(fakeDevice, createWeatherClient(fakeDevice.relayUrl));
