import { replay } from '../../../dev/replay/replay';
import { createReceiver } from '../../../dev/simulator/receiver';
import { destination, distanceM } from '../../../src/domain/geodesy';
import { M_PER_NM, MPS_PER_KN } from '../../../src/domain/units';
import { generateVoyage } from '../../support/voyage';

const createLeg = (lengthM, sogKn, cogDeg) => ({
  durationS: lengthM / (sogKn * MPS_PER_KN),
  sogKn,
  cogDeg,
});
const createStop = (durationS) => ({ durationS, sogKn: 0, cogDeg: 0 });

async function replayLegs(legs, overrides) {
  const measureFix = createReceiver(3);
  const rows = [];
  let position = { lat: 50, lon: -4 };
  for (const { durationS, ...velocity } of [createStop(30), ...legs, createStop(30)]) {
    for (let second = 0; second < durationS; second += 1) {
      position = destination(position, velocity.cogDeg, velocity.sogKn * MPS_PER_KN);
      const timeMs = Date.UTC(2026, 5, 20) + rows.length * 1000;
      rows.push({ ...measureFix({ ...position, ...velocity }, 'good', timeMs), ...overrides });
    }
  }
  return (await replay(rows)).figures;
}

describe.each([
  ['with a reported speed', {}],
  ['without a reported speed', { sogKn: null, cogDeg: null }],
])('%s', (_, overrides) => {
  test.each([
    [
      'a block with a stop at each corner',
      300,
      [0, 90, 180, 270].flatMap((cogDeg) => [createLeg(75, 2.7, cogDeg), createStop(30)]),
    ],
    ['a slow out-and-back', 300, [createLeg(150, 1.3, 0), createLeg(150, 1.3, 180)]],
    [
      'ten slow reaches',
      1800,
      Array.from({ length: 10 }, (_, index) => createLeg(180, 1.3, 180 * (index % 2))),
    ],
  ])('%s logs %i m', async (_name, expectedM, legs) => {
    const { distanceNm } = await replayLegs(legs, overrides);
    expect(Math.abs((distanceNm * M_PER_NM) / expectedM - 1)).toBeLessThan(0.05);
  });

  test('a 100 m walk has an average and a maximum near its speed', async () => {
    const { avgKn, maxSogKn } = await replayLegs([createLeg(100, 2.7, 0)], overrides);
    expect(Math.abs(avgKn - 2.7)).toBeLessThan(0.2);
    expect(Math.abs(maxSogKn - 2.7)).toBeLessThan(0.5);
  });
});

/** Where fixes are unusable only the chord is known, and after 60 s it may not be counted. */
function getExpectedRangeM(path) {
  const usable = path.filter(({ reception }) => reception === 'good');
  const range = { minM: 0, maxM: 0 };
  usable.slice(1).forEach((to, index) => {
    const chordM = distanceM(usable[index], to);
    range.maxM += chordM;
    if (to.timeMs - usable[index].timeMs <= 60_000) range.minM += chordM;
  });
  return range;
}

describe.each([true, false])('a random voyage with reportsVelocity=%s', (reportsVelocity) => {
  test.each(Array.from({ length: 20 }, (_, index) => index + 1))(
    'logs within 5%% or 20 m for seed %i',
    async (seed) => {
      const { path, rows } = generateVoyage(seed, { reportsVelocity });
      const { minM, maxM } = getExpectedRangeM(path);
      const loggedM = (await replay(rows)).figures.distanceNm * M_PER_NM;
      expect(loggedM).toBeGreaterThan(minM - Math.max(20, 0.05 * minM));
      expect(loggedM).toBeLessThan(maxM + Math.max(20, 0.05 * maxM));
    },
  );
});
