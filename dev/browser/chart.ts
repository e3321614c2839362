import type { ChartPort } from '../../src/ports/chart';
import type { BrowserHandset } from './browserHandset';

/** MapLibre, which reads the same style language as Mapbox and needs no account. */
export const createBrowserChart = (handset: BrowserHandset): ChartPort => ({
  async load() {
    if (handset.conditions.getState().chartToken === 'missing') return null;
    const { createMapLibreEngine } = await import('./chartEngine');
    return createMapLibreEngine(handset);
  },
});
