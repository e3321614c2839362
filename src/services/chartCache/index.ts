import type { ViewedArea } from '../../domain/chartCache/cells';
import type { Core } from '../core';

export function createChartCache({ stores }: Core) {
  return {
    noteView: (view: ViewedArea) => stores.chartCache.setState({ view }),
    start(): void {},
  };
}
