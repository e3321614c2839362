import { createRandom } from '../simulator/noise';

/** Seeded chance, so that a night that went wrong can be run again. */
export function createChance(seed: number) {
  const next = createRandom(seed);
  return {
    between: (min: number, max: number) => min + next() * (max - min),
    /** Both ends included. */
    whole: (min: number, max: number) => min + Math.floor(next() * (max - min + 1)),
    oneIn: (odds: number) => next() * odds < 1,
  };
}

export type Chance = ReturnType<typeof createChance>;
