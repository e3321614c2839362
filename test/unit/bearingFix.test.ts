import fc from 'fast-check';

import { turnDeg } from '../../src/domain/angles';
import { computeBearingFix, getLinePoint } from '../../src/domain/bearingFix';
import { bearingDeg, destination, distanceM } from '../../src/domain/geodesy';

const BAY = { lat: 37.83, lon: -122.44 };

const createLine = (observer, trueDeg, rangeM, errorDeg = 0) => ({
  ...destination(observer, trueDeg, rangeM),
  trueDeg: trueDeg + errorDeg,
});

test.each([
  ['across 180°', { lat: -16.8, lon: 179.99 }],
  ['at 70° N', { lat: 70, lon: 19 }],
  ['across 180° at 70° N', { lat: 70, lon: -179.999 }],
  ['on the equator at Greenwich', { lat: 0.001, lon: -0.001 }],
])('exact bearings of distant objects fix the observer %s', (_, observer) => {
  const fix = computeBearingFix([80, 200, 310].map((deg) => createLine(observer, deg, 20_000)));
  expect(distanceM(fix.position, observer)).toBeLessThan(1);
  expect(fix.position.lon).toBeCloseTo(observer.lon, 3);
  expect(fix.triangle.longestSideM).toBeLessThan(1);
});

test('any two exact bearings that cross at 5° or more fix the observer', () => {
  const rangeM = fc.integer({ min: 50, max: 20_000 });
  const input = fc.record({
    lat: fc.integer({ min: -75, max: 75 }),
    lon: fc.integer({ min: -180, max: 179 }),
    firstDeg: fc.integer({ min: 0, max: 359 }),
    angleDeg: fc.integer({ min: 5, max: 175 }),
    rangesM: fc.tuple(rangeM, rangeM),
  });
  const property = fc.property(input, ({ firstDeg, angleDeg, rangesM, ...observer }) => {
    const fix = computeBearingFix([
      createLine(observer, firstDeg, rangesM[0]),
      createLine(observer, firstDeg + angleDeg, rangesM[1]),
    ]);
    expect(distanceM(fix.position, observer)).toBeLessThan(2);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('the object has the measured bearing from a point far along its line at 70° N', () => {
  const line = { lat: 70, lon: 179.9, trueDeg: 270 };
  const point = getLinePoint(line, 40_000);
  expect(turnDeg(270, bearingDeg(point, line))).toBeCloseTo(0, 4);
  expect(distanceM(point, line)).toBeCloseTo(40_000);
});

test('a common error of 2° at 1,000 m opens an equilateral triangle around the observer', () => {
  const fix = computeBearingFix([0, 120, 240].map((deg) => createLine(BAY, deg, 1000, 2)));
  const inradiusM = 1000 * Math.sin((2 * Math.PI) / 180);
  expect(fix.triangle.longestSideM).toBeCloseTo(2 * Math.sqrt(3) * inradiusM, 0);
  expect(distanceM(fix.position, BAY)).toBeLessThan(1);
});

test('the line of a distant object has less weight than those of near ones', () => {
  const lines = [createLine(BAY, 0, 500), createLine(BAY, 90, 500), createLine(BAY, 225, 9000, 3)];
  expect(distanceM(computeBearingFix(lines).position, BAY)).toBeLessThan(5);
});

test.each([20, 160, 200, 340])('bearings %d° apart cross at 20°', (angleDeg) => {
  const fix = computeBearingFix([350, 350 + angleDeg].map((deg) => createLine(BAY, deg, 1000)));
  expect(fix.crossingDeg).toBeCloseTo(20);
});

test('two opposite lines and a third across them give a fix without a triangle', () => {
  const fix = computeBearingFix([0, 180, 90].map((deg) => createLine(BAY, deg, 1000)));
  expect(distanceM(fix.position, BAY)).toBeLessThan(1);
  expect(fix.triangle).toBeNull();
});

test.each([
  ['a single line', []],
  ['parallel lines', [createLine(BAY, 40, 1000, -40)]],
  ['opposite lines', [createLine(BAY, 180, 1000)]],
  ['lines that meet behind both objects', [createLine(BAY, 40, 1000, -70)]],
  ['lines that meet behind one object', [createLine(BAY, 90, 1000, 180)]],
  ['lines that meet out of sight', [createLine(BAY, 90, 5000, -87)]],
  ['a reversed third line', [createLine(BAY, 120, 1000), createLine(BAY, 240, 1000, 180)]],
])('there is no fix from %s', (_, otherLines) => {
  expect(computeBearingFix([createLine(BAY, 0, 1000), ...otherLines])).toBeNull();
});
