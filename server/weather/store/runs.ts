import {
  betweenSteps,
  byQuantity,
  hasCoverage,
  knownAt,
  stepsAround,
  type Frame,
  type Quantity,
} from '../../../src/domain/weather/frame';
import { reaches, type Lattice, type Places } from '../../../src/domain/weather/lattice';
import type { Forecast } from '../source';
import type { Field } from './field';
import { normalizeGusts, type ServedField } from './gusts';

/** One quantity of one run on one lattice, through time. */
interface Series {
  lattice: Lattice;
  timesMs: number[];
  fields: Field[];
}

interface Run {
  runMs: number;
  /** Finest lattice first. */
  series: Record<Quantity, Series[]>;
}

/** The series of one quantity of one run that reach the requested positions, and all their times. */
interface Selection {
  series: Series[];
  timesMs: number[];
}

interface SelectedRun {
  runMs: number;
  selections: Record<Quantity, Selection>;
}

const WIND_COMPONENTS = ['eastwardKn', 'northwardKn'] as const;

export const hasWind = (fields: Field[]): boolean =>
  WIND_COMPONENTS.every((component) => fields.some(({ quantity }) => quantity === component));

const getCellArea = ({ lattice }: Field) => lattice.latStepDeg * lattice.lonStepDeg;

/** Newest first. Fallback fields form runs of their own, after all others. */
function sortIntoRuns(fields: ServedField[]): Run[] {
  const runs = new Map<string, Run>();
  const allSeries = new Map<string, Series>();
  const sorted = [...fields].sort(
    (a, b) =>
      Number(a.isFallback) - Number(b.isFallback) ||
      b.runMs - a.runMs ||
      getCellArea(a) - getCellArea(b) ||
      a.validMs - b.validMs,
  );
  for (const field of sorted) {
    const { runMs, isFallback, quantity, lattice, validMs } = field;
    const runKey = JSON.stringify([runMs, isFallback]);
    const key = JSON.stringify([runKey, quantity, lattice]);
    const run = runs.get(runKey) ?? { runMs, series: byQuantity((): Series[] => []) };
    const series = allSeries.get(key) ?? { lattice, timesMs: [], fields: [] };
    if (!allSeries.has(key)) run.series[quantity].push(series);
    runs.set(runKey, run);
    allSeries.set(key, series);
    if (series.timesMs.at(-1) === validMs) continue;
    series.timesMs.push(validMs);
    series.fields.push(field);
  }
  return [...runs.values()];
}

const createUnknownValues = ({ lats, lons }: Places) =>
  new Float32Array(lats.length * lons.length).fill(NaN);

function fillGaps(values: Float32Array, readFallback: () => Float32Array): void {
  if (!values.includes(NaN)) return;
  const fallback = readFallback();
  for (let i = 0; i < values.length; i += 1)
    if (Number.isNaN(values[i])) values[i] = fallback[i] ?? NaN;
}

function listTimesMs(series: Series[]): number[] {
  if (series.length < 2) return series[0]?.timesMs ?? [];
  return [...new Set(series.flatMap(({ timesMs }) => timesMs))].sort((a, b) => a - b);
}

const selectSeries = (run: Run, positions: Places): SelectedRun => ({
  runMs: run.runMs,
  selections: byQuantity((quantity) => {
    const series = run.series[quantity].filter(({ lattice }) => reaches(lattice, positions));
    return { series, timesMs: listTimesMs(series) };
  }),
});

/** Moves the runs that have wind at `timeMs` to the front. */
function sortByPreference(runs: SelectedRun[], timeMs: number): SelectedRun[] {
  const completeRuns = runs.filter(({ selections }) =>
    WIND_COMPONENTS.every((quantity) => stepsAround(selections[quantity].timesMs, timeMs)),
  );
  return [...new Set([...completeRuns, ...runs])];
}

function readSelection(selection: Selection, positions: Places, timeMs: number): Float32Array {
  const values = createUnknownValues(positions);
  for (const { timesMs, fields } of selection.series) {
    const steps = stepsAround(timesMs, timeMs);
    if (steps)
      fillGaps(values, () => betweenSteps(steps, (i) => fields[i]?.at(positions) ?? values));
  }

  // A run may change its lattice from one step to the next, as when its later days are coarser.
  const { series, timesMs } = selection;
  const steps = stepsAround(timesMs, timeMs);
  if (series.length > 1 && steps && steps.share > 0)
    fillGaps(values, () =>
      betweenSteps(steps, (i) => readSelection(selection, positions, timesMs[i] ?? NaN)),
    );
  return values;
}

/** A position's wind and gusts all come from one run. Returns whether this run filled any. */
function fillWind(frame: Frame, read: (quantity: Quantity) => Float32Array): boolean {
  if (!frame.eastwardKn.includes(NaN)) return false;
  const [eastward, northward, gusts] = [read('eastwardKn'), read('northwardKn'), read('gustKn')];
  let hasFilledAny = false;
  eastward.forEach((eastwardKn, i) => {
    const northwardKn = northward[i] ?? NaN;
    if (knownAt(frame.eastwardKn, i) !== null || Number.isNaN(eastwardKn + northwardKn)) return;
    frame.eastwardKn[i] = eastwardKn;
    frame.northwardKn[i] = northwardKn;
    frame.gustKn[i] = gusts[i] ?? NaN;
    hasFilledAny = true;
  });
  return hasFilledAny;
}

/**
 * One forecast from any mix of runs, regions and files. Each position takes the newest run that has a
 * value there. A run that lacks wind, such as one of waves alone, only fills what the others leave
 * unknown.
 */
export function createForecast(fields: Field[]): Forecast & { newestRunMs: number | null } {
  const runs = sortIntoRuns(normalizeGusts(fields));
  /** A grid request reads the same `Places` object at every step. */
  const selectionCache = new WeakMap<Places, SelectedRun[]>();

  function selectRuns(positions: Places): SelectedRun[] {
    const selected =
      selectionCache.get(positions) ?? runs.map((run) => selectSeries(run, positions));
    selectionCache.set(positions, selected);
    return selected;
  }

  return {
    newestRunMs: runs.find(({ series }) => series.eastwardKn.length > 0)?.runMs ?? null,

    stepTimes: (positions) =>
      listTimesMs(selectRuns(positions).flatMap((run) => run.selections.eastwardKn.series)),

    read(positions, timeMs) {
      const frame = byQuantity(() => createUnknownValues(positions));
      let runMs = Infinity;
      for (const run of sortByPreference(selectRuns(positions), timeMs)) {
        const readValues = (quantity: Quantity) =>
          readSelection(run.selections[quantity], positions, timeMs);
        if (fillWind(frame, readValues)) runMs = Math.min(runMs, run.runMs);
        for (const quantity of ['tempC', 'pressureHpa', 'waveM'] as const)
          fillGaps(frame[quantity], () => readValues(quantity));
      }
      return hasCoverage(frame) ? { frame, runMs } : null;
    },
  };
}
