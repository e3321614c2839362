import type { ChartPort } from '../../src/ports/chart';
import { createMemoryChart } from '../headless/chart';
import type { BrowserHandset } from './browserHandset';

export const createBrowserChart = (handset: BrowserHandset): ChartPort =>
  createMemoryChart(handset);
