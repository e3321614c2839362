import { useMemo } from 'react';

import { timeWithin } from '../../../domain/weather/forecast';
import { useAppStore } from '../../../hooks/useAppStore';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { getUsableForecast } from '../../../store/weatherStore';
import type { WeatherScene } from './features';

/** Null while there is nothing to draw. */
export function useWeatherScene(): WeatherScene | null {
  const layer = useAppStore('weather', (weather) => weather.layer);
  const forecast = useAppStore('weather', (weather) => getUsableForecast(weather, 'inView'));
  const canvas = useAppStore('weather', (weather) => forecast && weather.canvas);
  const nowMs = useMinuteMs();
  const targetMs = useAppStore('weather', (weather) => weather.chosenMs) ?? nowMs;
  return useMemo(() => {
    if (layer === 'off' || !forecast || !canvas) return null;
    return { layer, forecast, canvas, timeMs: timeWithin(forecast, targetMs) };
  }, [layer, forecast, canvas, targetMs]);
}
