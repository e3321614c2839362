import type { Alarm } from '../alarm';
import type { Core } from '../core';

export function createWatcher(_core: Core, _alarm: Alarm) {
  return { start(): void {} };
}
