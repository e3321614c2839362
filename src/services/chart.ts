import type { Core } from './core';

export function createChart(_core: Core) {
  return { start(): void {} };
}
