import type { Stop } from '../ports/stop';
import type { Core } from './core';

export function createAttitude(_core: Core) {
  return {
    /** Runs the motion sensors until released: slowly for `digits`, quickly for `smooth` motion. */
    hold:
      (_pace: 'digits' | 'smooth'): Stop =>
      () => {},
    start(): void {},
  };
}

export type Attitude = ReturnType<typeof createAttitude>;
