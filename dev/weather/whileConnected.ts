import type { WeatherPort } from '../../src/ports/weather';
import type { Handset } from '../headless/handset';

export const whileConnected = ({ conditions }: Handset, weather: WeatherPort): WeatherPort => ({
  grid: async (area, fromMs) =>
    conditions.getState().connected ? weather.grid(area, fromMs) : 'unreachable',
});
