import type { WeatherPort } from '../../src/ports/weather';
import type { FakeDevice } from '../headless/fakeDevice';

export const failWhileOffline = (
  { conditions }: FakeDevice,
  weather: WeatherPort,
): WeatherPort => ({
  grid: async (area, fromMs) =>
    conditions.getState().connected ? weather.grid(area, fromMs) : 'unreachable',
});
