import { useMemo } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { hasValuesInView } from './features';
import { useWeatherScene } from './useWeatherScene';

/** Tells the chart's layout which weather panels have something to show. */
export function useWeatherAvailability() {
  const scene = useWeatherScene();
  const hasPoint = useAppStore('weather', ({ point }) => point !== null);
  const hasError = useAppStore('weather', ({ inView }) => inView.errorCode !== null);
  const hasCoverage = useMemo(
    () => scene !== null && hasValuesInView({ ...scene, layer: 'wind' }),
    [scene],
  );
  return {
    hasForecastCard: hasPoint && hasCoverage,
    /** No card may hide the panel while this is true. */
    isWeatherUnavailable: scene ? !hasCoverage : hasError,
  };
}
