import { createRandom } from '../simulator/noise';

/** Seeded, so that a failed night can be run again. */
export function createSeededRandom(seed: number) {
  const getNext = createRandom(seed);
  return {
    getFloat: (min: number, max: number) => min + getNext() * (max - min),
    /** Includes both `min` and `max`. */
    getInteger: (min: number, max: number) => min + Math.floor(getNext() * (max - min + 1)),
    isOneIn: (odds: number) => getNext() * odds < 1,
  };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
