import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../../hooks/useApp';
import type { ChartEngine } from '../../../ports/chart';

/** Undefined while the engine loads, and null if there is none. */
export function useChartEngine(): ChartEngine | null | undefined {
  const { t } = useTranslation();
  const { adapters, services } = useApp();
  const [engine, setEngine] = useState<ChartEngine | null>();
  const handleLoadError = useEffectEvent((error: unknown) => {
    adapters.logger.logError('chart', 'load chart engine', error);
    services.notify({ text: t('chart.engineFailed'), tone: 'warning' });
    setEngine(null);
  });
  useEffect(() => {
    adapters.chart.load().then(setEngine, (error) => handleLoadError(error));
  }, [adapters]);
  return engine;
}
