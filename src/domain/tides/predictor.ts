import type { createTidePredictor } from '@neaps/tide-predictor';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { hasNegligibleTide, type TideStation } from './station';

const CURVE_STEP_MS = 15 * millisecondsInMinute;

/** `heightM` is above the station's chart datum. */
export interface TideSample {
  timeMs: number;
  heightM: number;
}

export interface TideExtreme extends TideSample {
  isHigh: boolean;
}

/**
 * Keeps those of `candidates` at which the level turns. The library can give two highs or two lows in
 * a row, and a subordinate station's offsets can put a small high water below the adjacent low.
 */
function selectTurningPoints(candidates: TideExtreme[]): TideExtreme[] {
  const sorted = [...candidates].sort((first, second) => first.timeMs - second.timeMs);
  return sorted.flatMap((extreme, index) => {
    const previous = sorted[index - 1];
    const next = sorted[index + 1];
    const isRisingBefore = previous ? extreme.heightM > previous.heightM : extreme.isHigh;
    const isRisingAfter = next ? next.heightM > extreme.heightM : !extreme.isHigh;
    return isRisingBefore === isRisingAfter ? [] : { ...extreme, isHigh: isRisingBefore };
  });
}

/** `createHarmonicModel` is a parameter because the library is loaded on first use. */
export function createStationPredictor(
  station: TideStation,
  createHarmonicModel: typeof createTidePredictor,
) {
  const { harmonics, offsets } = station;
  const constituents = harmonics.names.map((name, index) => ({
    name,
    amplitude: (harmonics.amplitudesMm[index] ?? 0) / 1000,
    phase: (harmonics.phasesDecideg[index] ?? 0) / 10,
  }));
  const model = createHarmonicModel(constituents, { offset: harmonics.meanLevelM });

  /** Samples at multiples of `stepMs`, from the last at or before `fromMs`. */
  function getCurve(fromMs: number, toMs: number, stepMs = CURVE_STEP_MS): TideSample[] {
    const span = { start: new Date(fromMs), end: new Date(toMs) };
    return model
      .getTimelinePrediction({ ...span, timeFidelity: stepMs / 1000, offsets })
      .map(({ time, level }) => ({ timeMs: time.getTime(), heightM: level }));
  }

  /** The level at the start of the minute. The library's own function rounds to ten minutes. */
  function getLevel(timeMs: number): { heightM: number; isRising: boolean } {
    const [current, next] = getCurve(timeMs, timeMs + millisecondsInMinute, millisecondsInMinute);
    if (!current || !next) throw new RangeError(`No tide prediction for timeMs=${timeMs}`);
    return { heightM: current.heightM, isRising: next.heightM > current.heightM };
  }

  /** High and low waters in time order. A derived station with a negligible tide has only noise. */
  function getExtremes(fromMs: number, toMs: number): TideExtreme[] {
    if (station.isEstimate && hasNegligibleTide(station)) return [];
    // The library applies time offsets, of up to 13 hours, after it has selected the span's extremes.
    const start = new Date(fromMs - millisecondsInDay);
    const end = new Date(toMs + millisecondsInDay);
    const extremes = model
      .getExtremesPrediction({ start, end, offsets })
      .map(({ time, level, high }) => ({
        timeMs: Math.round(time.getTime() / millisecondsInMinute) * millisecondsInMinute,
        heightM: level,
        isHigh: high,
      }));
    return selectTurningPoints(extremes).filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs);
  }

  return { station, getCurve, getLevel, getExtremes };
}

export type StationPredictor = ReturnType<typeof createStationPredictor>;
