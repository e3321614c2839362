import type { Attitude } from './attitude';
import type { Core } from './core';

export function createBearings(_core: Core, _attitude: Attitude) {
  return { start(): void {} };
}
