import type { Core } from '../core';

export function createChartCache(_core: Core) {
  return { start(): void {} };
}
