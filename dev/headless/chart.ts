import type { ChartPort } from '../../src/ports/chart';
import type { Handset } from './handset';

export const createMemoryChart = (_handset: Handset): ChartPort => ({});
