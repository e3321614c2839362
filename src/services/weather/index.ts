import type { Core } from '../core';

export function createWeather(_core: Core) {
  return { start(): void {} };
}
