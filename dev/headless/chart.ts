import type { ChartPort } from '../../src/ports/chart';
import type { Handset } from './handset';

/** No engine, so a chart shows its overlays on the plotting sheet. */
export const createMemoryChart = (_handset: Handset): ChartPort => ({ load: async () => null });
