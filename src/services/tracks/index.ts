import type { Core } from '../core';

export function createTracks(_core: Core) {
  return { start(): void {} };
}
