import type { Core } from '../core';

export function createAlarm(_core: Core) {
  return { start(): void {} };
}

export type Alarm = ReturnType<typeof createAlarm>;
