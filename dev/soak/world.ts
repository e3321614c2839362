import type { SeededRandom } from './random';

/** For each fault: the mean time between two occurrences, and the range of its duration. */
const FAULT_TIMINGS = {
  drag: { intervalS: 600, durationS: [60, 240] },
  gpsLoss: { intervalS: 900, durationS: [5, 150] },
  lateBatches: { intervalS: 500, durationS: [20, 120] },
  boatRestart: { intervalS: 700, durationS: [1, 6] },
  watcherRestart: { intervalS: 700, durationS: [1, 6] },
  relayRestart: { intervalS: 500, durationS: [1, 29] },
  badLink: { intervalS: 1200, durationS: [20, 120] },
  noLink: { intervalS: 1200, durationS: [10, 150] },
  boatSleep: { intervalS: 1800, durationS: [30, 480] },
  watcherSleep: { intervalS: 1800, durationS: [30, 480] },
} as const;

/** The minimum time between two occurrences of one fault. Different faults overlap freely. */
const COOLDOWN_S = 90;

type Fault = keyof typeof FAULT_TIMINGS;

/** The true state in one second. The apps never see it. */
export interface WorldState {
  second: number;
  radiusM: number;
  distM: number;
  bearingDeg: number;
  faults: ReadonlySet<Fault>;
  isBoatPhoneDead: boolean;
}

/** Yields each second of a night in which a boat swings, drags and is motored back. */
export function* generateNight(random: SeededRandom, lengthS: number): Generator<WorldState> {
  const radiusM = random.getInteger(20, 120);
  const scopeM = radiusM - 8;
  const deathS = random.isOneIn(3) ? lengthS - random.getInteger(100, 300) : Infinity;
  const faults = new Set<Fault>();
  const schedules = (Object.keys(FAULT_TIMINGS) as Fault[]).map((fault) => ({
    fault,
    endS: 20 - COOLDOWN_S,
  }));
  let distM = scopeM / 2;
  let bearingDeg = random.getFloat(0, 360);
  let dragMps = 0;

  for (let second = 0; second < lengthS; second += 1) {
    for (const schedule of schedules) {
      const { intervalS, durationS } = FAULT_TIMINGS[schedule.fault];
      if (second >= schedule.endS) faults.delete(schedule.fault);
      if (second < schedule.endS + COOLDOWN_S || !random.isOneIn(intervalS)) continue;
      schedule.endS = second + random.getInteger(durationS[0], durationS[1]);
      faults.add(schedule.fault);
      if (schedule.fault === 'drag') dragMps = random.getFloat(0.15, 1.5);
    }

    bearingDeg += random.getFloat(-0.5, 0.5);
    if (faults.has('drag')) distM += dragMps;
    else if (distM > scopeM) distM -= 2.5;
    else distM = Math.min(scopeM, Math.abs(distM + random.getFloat(-0.4, 0.4)));
    yield { second, radiusM, distM, bearingDeg, faults, isBoatPhoneDead: second >= deathS };
  }
}
