import type { LinkedBearing } from './bearing';
import { computeBearingFix, type BearingFix } from './bearingFix';
import { distanceM } from './geodesy';

const MAX_LINE_COUNT = 3;
/** Objects this close are one: a mark, and the waypoint that was saved from it. */
const SAME_OBJECT_M = 30;
/** A line this much older than a new bearing is not crossed with it. */
const MAX_TIME_SPAN_MS = 5 * 60_000;
/** Counted from the newest bearing. The lines expire together, so that their fix never moves. */
const PLOT_LIFETIME_MS = 15 * 60_000;

const WARNING_LIMITS = { crossingDeg: 30, residualDeg: 5, timeSpanMs: 2 * 60_000 };

export type PlotWarning = 'noCrossing' | 'disturbed' | 'mismatch' | 'narrowAngle' | 'longTimeSpan';

/** The position lines on the chart, and what follows from them. */
export interface BearingPlot {
  /** Newest first. */
  bearings: LinkedBearing[];
  /** When the newest bearing was taken. */
  timeMs: number;
  timeSpanMs: number;
  fix: BearingFix | null;
  /** From `fix` to the GPS position at `timeMs`, if there were both. */
  gpsDistanceM: number | null;
  /** Most serious first. */
  warnings: PlotWarning[];
}

const getIntervalMs = (first: LinkedBearing, second: LinkedBearing): number =>
  Math.abs(Date.parse(first.takenAt) - Date.parse(second.takenAt));

/** The bearings to plot once `added` is taken, newest first. */
export function addPlottedBearing(plotted: LinkedBearing[], added: LinkedBearing): LinkedBearing[] {
  const retained = plotted.filter(
    (bearing) =>
      distanceM(bearing.object, added.object) > SAME_OBJECT_M &&
      getIntervalMs(bearing, added) <= MAX_TIME_SPAN_MS,
  );
  return [added, ...retained].slice(0, MAX_LINE_COUNT);
}

function listWarnings(bearings: LinkedBearing[], fix: BearingFix | null, timeSpanMs: number) {
  const warnings: PlotWarning[] = [];
  if (!fix && bearings.length > 1) warnings.push('noCrossing');
  if (bearings.some(({ isDisturbed }) => isDisturbed)) warnings.push('disturbed');
  if (!fix) return warnings;
  if (fix.residualDeg > WARNING_LIMITS.residualDeg) warnings.push('mismatch');
  if (fix.crossingDeg < WARNING_LIMITS.crossingDeg) warnings.push('narrowAngle');
  if (timeSpanMs > WARNING_LIMITS.timeSpanMs) warnings.push('longTimeSpan');
  return warnings;
}

/** `bearings` are newest first. Null if there are none. */
export function createBearingPlot(bearings: LinkedBearing[]): BearingPlot | null {
  const [newest] = bearings;
  if (!newest) return null;
  const { lat, lon } = newest;
  const fix = computeBearingFix(bearings.map(({ object }) => object));
  const timeSpanMs = Math.max(...bearings.map((bearing) => getIntervalMs(bearing, newest)));
  const hasGpsPosition = lat !== null && lon !== null;
  return {
    bearings,
    timeMs: Date.parse(newest.takenAt),
    timeSpanMs,
    fix,
    gpsDistanceM: fix && hasGpsPosition ? distanceM(fix.position, { lat, lon }) : null,
    warnings: listWarnings(bearings, fix, timeSpanMs),
  };
}

export const isPlotExpired = ({ timeMs }: BearingPlot, nowMs: number): boolean =>
  Math.abs(nowMs - timeMs) >= PLOT_LIFETIME_MS;
