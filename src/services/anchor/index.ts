import type { Alarm } from '../alarm';
import type { Core } from '../core';

export function createAnchorWatch(_core: Core, _alarm: Alarm) {
  return { start(): void {} };
}
