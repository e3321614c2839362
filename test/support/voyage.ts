import { createRandom } from '../../dev/simulator/noise';
import { createReceiver } from '../../dev/simulator/receiver';
import { turnDeg, wrap360 } from '../../src/domain/angles';
import { destination } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';

const START = { lat: 50, lon: -4 };
const START_MS = Date.UTC(2026, 5, 20, 18);
const MAX_TURN_DEG_PER_S = 15;
const MAX_ACCELERATION_KN_PER_S = 0.5;

/** The shortest and longest duration in seconds of each kind of reception. */
const DURATIONS_S = { good: [20, 150], gap: [6, 120], coarse: [3, 60], wild: [1, 2] };

const clampStep = (step, limit) => Math.max(-limit, Math.min(limit, step));
const pickBetween = (random, min, max) => min + random() * (max - min);
const pickOne = (random, values) => values[Math.floor(random() * values.length)];

/** Legs of 30 to 180 s at 1.2 to 12 kn, of which one in five is a stop. */
function generatePath(random, durationS) {
  const pickLeg = (startS) => ({
    endS: startS + pickBetween(random, 30, 180),
    sogKn: random() < 0.2 ? 0 : pickBetween(random, 1.2, 12),
    cogDeg: pickBetween(random, 0, 360),
  });
  let leg = pickLeg(0);
  const path = [{ timeMs: START_MS, ...START, sogKn: leg.sogKn, cogDeg: leg.cogDeg, sailedM: 0 }];
  for (let second = 1; second <= durationS; second += 1) {
    if (second > leg.endS) leg = pickLeg(second);
    const last = path.at(-1);
    const sogKn = last.sogKn + clampStep(leg.sogKn - last.sogKn, MAX_ACCELERATION_KN_PER_S);
    const stepDeg = clampStep(turnDeg(last.cogDeg, leg.cogDeg), MAX_TURN_DEG_PER_S);
    const cogDeg = wrap360(last.cogDeg + stepDeg);
    path.push({
      timeMs: START_MS + second * 1000,
      ...destination(last, cogDeg, sogKn * MPS_PER_KN),
      sogKn,
      cogDeg,
      sailedM: last.sailedM + sogKn * MPS_PER_KN,
    });
  }
  return path;
}

/** One reception a second: good periods, separated by one fault or by two different ones. */
function generateReceptions(random, durationS, faults) {
  const receptions = [];
  while (receptions.length <= durationS) {
    const kinds = new Set(['good', pickOne(random, faults), pickOne(random, faults)]);
    for (const kind of [...kinds].filter(Boolean)) {
      const [minS, maxS] = DURATIONS_S[kind];
      receptions.push(...Array(Math.round(pickBetween(random, minS, maxS))).fill(kind));
    }
  }
  return receptions;
}

function applyReception(random, fix, reception) {
  const displace = (offsetM) => destination(fix, pickBetween(random, 0, 360), offsetM);
  if (reception === 'gap') return null;
  if (reception === 'wild') return { ...fix, ...displace(40 * 100 ** random()) };
  if (reception === 'good') return fix;
  const accM = pickBetween(random, 100, 1500);
  return { ...fix, ...displace(accM * random()), accM, sogKn: null, cogDeg: null };
}

/**
 * A seeded voyage with stops, turns and GPS `faults`: gaps, coarse fixes (accuracy 100 to 1500 m)
 * and wild ones (40 to 4000 m out, with a good stated accuracy).
 *
 * `path[second]` is the truth: `{timeMs, lat, lon, sogKn, cogDeg, sailedM, reception, fix}`, where
 * `reception` is `good` or a fault, and `fix` is null in a gap. `rows` holds the fixes, for `replay`.
 */
export function generateVoyage(
  seed,
  { durationS = 600, faults = ['gap', 'coarse', 'wild'], reportsVelocity = true } = {},
) {
  const random = createRandom(seed);
  const measureFix = createReceiver(seed);
  const receptions = generateReceptions(random, durationS, faults);
  const path = generatePath(random, durationS).map((truth, second) => {
    const fix = {
      ...measureFix(truth, 'good', truth.timeMs),
      ...(!reportsVelocity && { sogKn: null, cogDeg: null }),
    };
    const reception = receptions[second];
    return { ...truth, reception, fix: applyReception(random, fix, reception) };
  });
  return { path, rows: path.flatMap(({ fix }) => fix ?? []) };
}
