import type { ChartPort } from '../../src/ports/chart';
import type { BrowserFakeDevice } from './browserFakeDevice';

/** MapLibre, which reads the same style language as Mapbox and needs no account. */
export const createBrowserChart = (fakeDevice: BrowserFakeDevice): ChartPort => ({
  async load() {
    if (fakeDevice.conditions.getState().chartToken === 'missing') return null;
    const { createMapLibreEngine } = await import('./chartEngine');
    return createMapLibreEngine(fakeDevice);
  },
});
