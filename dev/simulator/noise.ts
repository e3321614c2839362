/** Repeatable numbers from 0 up to 1, by Tommy Ettinger's Mulberry32. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Bell-shaped, with a standard deviation of 1 and never beyond ±3. */
export const scatter = (random: () => number): number => 2 * (random() + random() + random()) - 3;

/** A smooth swing within ±1, with about that period, which never quite repeats. */
export function swell(atS: number, periodS: number): number {
  const phase = (2 * Math.PI * atS) / periodS;
  return 0.55 * Math.sin(phase) + 0.3 * Math.sin(phase * 0.786) + 0.15 * Math.sin(phase * 1.618);
}
