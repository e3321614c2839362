import { bearingDeg, destination, distanceM } from '../../../src/domain/geodesy';
import { densifyPath, getLegOffset, interpolateLeg } from '../../../src/domain/navigation/leg';

describe.each([
  ['eastward across 180°', { lat: -16.8, lon: 179.7 }, { lat: -16.6, lon: -179.6 }],
  ['westward across 180°', { lat: 52, lon: -179.5 }, { lat: 51.8, lon: 179.2 }],
  ['along 70° N', { lat: 70, lon: 18 }, { lat: 70, lon: 22 }],
  ['across the equator and Greenwich', { lat: 0.3, lon: 0.2 }, { lat: -0.4, lon: -0.1 }],
])('a leg %s', (_, from, to) => {
  const leg = { from, to };

  test.each([750, -750])('gives the offset of a position %d m to its right', (xteM) => {
    const foot = interpolateLeg(leg, 0.45);
    const position = destination(foot, bearingDeg(foot, to) + 90, xteM);
    expect(getLegOffset(leg, position)).toEqual({
      xteM: expect.closeTo(xteM, 2),
      remainingM: expect.closeTo(0.55 * distanceM(from, to), 2),
    });
  });

  test('is drawn in segments of at most 5 km that lie on it', () => {
    const path = densifyPath([from, to]);
    path.slice(1).forEach((point, index) => {
      expect(distanceM(path[index], point)).toBeLessThanOrEqual(5000);
      expect(getLegOffset(leg, point).xteM).toBeCloseTo(0, 2);
    });
  });
});

test('the parallel of 70° N lies 1,248 m to the right of an eastward leg of 4°', () => {
  // The vertex is at atan(tan 70° / cos 2°) = 70.01122° N.
  const leg = { from: { lat: 70, lon: 18 }, to: { lat: 70, lon: 22 } };
  expect(getLegOffset(leg, { lat: 70, lon: 20 }).xteM).toBeCloseTo(1248, -1);
});
