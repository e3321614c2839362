import { toRad, turnDeg } from '../angles';
import { bearingDeg, distanceM } from '../geodesy';
import { speedKn } from '../units';
import { UNDER_WAY_KN, type Fix } from './fix';

const MIN_RUN_FIXES = 3;
/** A run is sustained after this time or this distance, whichever comes first. */
const MIN_RUN_MS = 4000;
const MIN_RUN_M = 5;
/** A steady course changes by at most this much from one fix to the next. */
const MAX_STEADY_TURN_DEG = 35;
/** Below this speed a sharper turn is noise, even on a boat that was under way. */
const MIN_SHARP_TURN_KN = 1;
/** A boat under way may read too slow for this long without starting a new run. */
const MAX_LAPSE_MS = 3000;

/** A receiver that reported this many false movements within `NOISE_WINDOW_MS` is noisy. */
const NOISY_FIX_COUNT = 4;
const NOISE_WINDOW_MS = 60_000;
const MIN_NOISE_KN = 1;
const MIN_NOISY_RUN_MS = 15_000;

/** Consecutive fixes that move on a steady course. */
interface Run {
  first: Fix;
  lastTimeMs: number;
  lastCogDeg: number;
  fixCount: number;
  isNoisy: boolean;
  isSustained: boolean;
}

function isRunSustained(run: Run, fix: Fix, sogKn: number): boolean {
  const { first, fixCount, isNoisy, lastCogDeg } = run;
  if (fixCount < MIN_RUN_FIXES) return false;
  const durationMs = fix.timeMs - first.timeMs;
  const offCourseRad = toRad(turnDeg(lastCogDeg, bearingDeg(first, fix)));
  const progressM = distanceM(first, fix) * Math.cos(offCourseRad);
  if (speedKn(progressM, durationMs) < sogKn / 3) return false;
  if (isNoisy) return durationMs >= MIN_NOISY_RUN_MS;
  return durationMs >= MIN_RUN_MS || progressM >= MIN_RUN_M;
}

/**
 * Returns a function that takes each fix in turn and tells whether its course is that of sustained
 * movement: several fixes at `UNDER_WAY_KN` or more, on a steady course that the positions follow.
 */
export function createCourseGate(): (fix: Fix) => boolean {
  let run: Run | null = null;
  /** The times of recent fixes that had a speed but no sustained course. */
  let noiseTimesMs: number[] = [];

  function updateRun(fix: Fix): void {
    const { timeMs, sogKn, cogDeg } = fix;
    if (sogKn === null || sogKn < UNDER_WAY_KN || cogDeg === null) {
      if (!run?.isSustained || timeMs - run.lastTimeMs > MAX_LAPSE_MS) run = null;
      return;
    }

    const isSteady = run && Math.abs(turnDeg(run.lastCogDeg, cogDeg)) <= MAX_STEADY_TURN_DEG;
    const latest = { lastTimeMs: timeMs, lastCogDeg: cogDeg };
    if (run && (isSteady || (run.isSustained && sogKn >= MIN_SHARP_TURN_KN))) {
      run = { ...run, ...latest, fixCount: run.fixCount + 1 };
    } else {
      const isNoisy = noiseTimesMs.length >= NOISY_FIX_COUNT;
      run = { ...latest, first: fix, fixCount: 1, isNoisy, isSustained: false };
    }
    run.isSustained ||= isRunSustained(run, fix, sogKn);
  }

  return (fix) => {
    noiseTimesMs = noiseTimesMs.filter((timeMs) => fix.timeMs - timeMs <= NOISE_WINDOW_MS);
    updateRun(fix);
    if (run?.isSustained && run.lastTimeMs === fix.timeMs) {
      const runStartMs = run.first.timeMs;
      noiseTimesMs = noiseTimesMs.filter((timeMs) => timeMs < runStartMs);
      return true;
    }
    if ((fix.sogKn ?? 0) >= MIN_NOISE_KN) noiseTimesMs.push(fix.timeMs);
    return false;
  };
}
