import { useMemo } from 'react';

import { timeWithin } from '../../../domain/weather/forecast';
import { useAppStore } from '../../../hooks/useAppStore';
import { usableForecast } from '../../../store/weatherStore';
import type { WeatherScene } from './features';

const MINUTE_MS = 60_000;

/** The present, changing once a minute. */
export const useMinuteMs = () => useAppStore('time', ({ nowMs }) => nowMs - (nowMs % MINUTE_MS));

/** Null while there is nothing to draw. */
export function useWeatherScene(): WeatherScene | null {
  const layer = useAppStore('weather', (weather) => weather.layer);
  const forecast = useAppStore('weather', (weather) => usableForecast(weather, 'inView'));
  const canvas = useAppStore('weather', (weather) => forecast && weather.canvas);
  const nowMs = useMinuteMs();
  const wantedMs = useAppStore('weather', (weather) => weather.chosenMs) ?? nowMs;
  return useMemo(() => {
    if (layer === 'off' || !forecast || !canvas) return null;
    return { layer, forecast, canvas, timeMs: timeWithin(forecast, wantedMs) };
  }, [layer, forecast, canvas, wantedMs]);
}
