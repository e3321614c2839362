import type { ChartPort } from '../../src/ports/chart';
import type { FakeDevice } from './fakeDevice';

/** No engine, so a chart shows its overlays on the plotting sheet. */
export const createMemoryChart = (_fakeDevice: FakeDevice): ChartPort => ({
  load: async () => null,
});
