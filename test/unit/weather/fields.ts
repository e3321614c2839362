import { resample } from '../../../src/domain/weather/lattice';

const RUN_MS = Date.UTC(2026, 5, 20);
export const hour = (hours) => RUN_MS + hours * 3_600_000;

export const CALIFORNIA = {
  south: 30,
  west: -130,
  latStepDeg: 1,
  lonStepDeg: 1,
  rows: 11,
  cols: 11,
};
export const BREEZE = { eastwardKn: 10, northwardKn: 0, tempC: 15 };

/** A run's fields in memory. A value is a number, or a function of row, column and hour. */
export const runOf = (
  values,
  { run = 0, hours = [0, 3, 6], lattice = CALIFORNIA, isFallback = false } = {},
) =>
  hours.flatMap((at) =>
    Object.entries(values).map(([quantity, value]) => ({
      quantity,
      isFallback,
      lattice,
      runMs: hour(run),
      validMs: hour(at),
      at: (places) =>
        resample(lattice, (row, col) => (value.call ? value(row, col, at) : value), places),
    })),
  );
