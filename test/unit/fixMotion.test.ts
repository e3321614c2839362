import { createRandom, scatter } from '../../dev/simulator/noise';
import { destination } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';
import { BAY, startHarness } from '../support/harness';

/** Delivers `createFields(second)` once a second, and returns each fix as the tiles get it. */
async function readFixes(durationS, createFields) {
  const harness = await startHarness();
  return Array.from({ length: durationS }, (_, second) => {
    harness.clock.advance(1000);
    harness.fix({ accM: 5, sogKn: null, ...createFields(second) });
    return harness.state('position').fix;
  });
}

const sailEast = (sogKn, durationS) => destination(BAY, 90, sogKn * MPS_PER_KN * durationS);
const countCourses = (fixes) => fixes.filter(({ cogDeg }) => cogDeg !== null).length;

describe('at rest', () => {
  test.each([
    ['a random course', (random) => 360 * random()],
    ['its last course', () => 101],
  ])('a noisy speed with %s gives no COG', async (_, pickCourse) => {
    const random = createRandom(1);
    const fixes = await readFixes(600, () => ({
      ...destination(BAY, 360 * random(), 1.5 * scatter(random)),
      sogKn: Math.abs(0.4 * scatter(random)),
      cogDeg: pickCourse(random),
    }));
    expect(fixes.filter(({ sogKn }) => sogKn > 0.5).length).toBeGreaterThan(100);
    expect(countCourses(fixes)).toBe(0);
  });

  test('positions that wander within their accuracy give zero speed and no COG', async () => {
    const fixes = await readFixes(300, (second) => destination(BAY, second * 8, 4.5));
    expect(countCourses(fixes)).toBe(0);
    expect(new Set(fixes.slice(5).map(({ sogKn }) => sogKn))).toEqual(new Set([0]));
  });

  test('a receiver that has just reported false movements needs a longer run', async () => {
    const fixes = await readFixes(40, (second) =>
      second < 10
        ? { sogKn: 2, cogDeg: (second % 2) * 180 }
        : { ...sailEast(2, second - 10), sogKn: 2, cogDeg: 90 },
    );
    expect(fixes.findIndex(({ cogDeg }) => cogDeg !== null)).toBe(25);
  });
});

describe('under way', () => {
  test.each([0.7, 1.3, 6])('COG appears within 5 s of starting at %d kn', async (sogKn) => {
    const fixes = await readFixes(60, (second) =>
      second <= 30 ? { sogKn: 0.1 } : { ...sailEast(sogKn, second - 30), sogKn, cogDeg: 90 },
    );
    expect(countCourses(fixes.slice(0, 33))).toBe(0);
    expect(countCourses(fixes.slice(35))).toBe(25);
  });

  test('below 0.5 kn there is no COG', async () => {
    const fixes = await readFixes(60, (second) => ({
      ...sailEast(0.45, second),
      sogKn: 0.45,
      cogDeg: 90,
    }));
    expect(countCourses(fixes)).toBe(0);
  });

  test('COG follows a sharp turn at once', async () => {
    const harness = await startHarness();
    await harness.sail(10);
    await harness.sail(1, { cogDeg: 200 });
    expect(harness.state('position').fix.cogDeg).toBe(200);
  });

  test.each([null, 0, -1, NaN, 400])(
    'speed and course are derived where the receiver reports %p kn',
    async (sogKn) => {
      const fixes = await readFixes(8, (second) => ({ ...sailEast(6, second), sogKn, cogDeg: 0 }));
      expect(fixes.at(-1).sogKn).toBeCloseTo(6, 2);
      expect(fixes.at(-1).cogDeg).toBeCloseTo(90, 1);
    },
  );

  test('a derived speed leaves the reported one on the fix', async () => {
    const fixes = await readFixes(8, (second) => ({ ...sailEast(6, second), sogKn: 0 }));
    expect(fixes.at(-1).reportedSogKn).toBe(0);
  });

  test('0.7 kn is derived once the positions are farther apart than their accuracy', async () => {
    const fixes = await readFixes(35, (second) => sailEast(0.7, second));
    expect(fixes.at(-1).sogKn).toBeCloseTo(0.7, 2);
    expect(fixes.at(-1).cogDeg).toBeCloseTo(90, 1);
  });

  test('a derived speed is zero within 4 s of a stop', async () => {
    const fixes = await readFixes(120, (second) => sailEast(6, Math.min(second, 30)));
    expect(new Set(fixes.slice(34).map(({ sogKn }) => sogKn))).toEqual(new Set([0]));
  });
});
