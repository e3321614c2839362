const WEEK_MS = 7 * 24 * 3600_000;

/** GPS broadcasts its week number in ten bits, so old receivers fall behind by this period. */
const ROLLOVER_PERIOD_MS = 1024 * WEEK_MS;

/** Adds whole rollover periods to `timeMs` if that brings it within a week of `referenceMs`. */
export function correctWeekRollover(timeMs: number, referenceMs: number): number {
  const periodCount = Math.round((referenceMs - timeMs) / ROLLOVER_PERIOD_MS);
  const correctedMs = timeMs + periodCount * ROLLOVER_PERIOD_MS;
  return periodCount > 0 && Math.abs(correctedMs - referenceMs) <= WEEK_MS ? correctedMs : timeMs;
}
