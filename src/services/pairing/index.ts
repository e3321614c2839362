import type { Alarm } from '../alarm';
import type { Core } from '../core';

export function createPairing(_core: Core, _alarm: Alarm) {
  return { start(): void {} };
}
