import fc from 'fast-check';

import { turnDeg, wrap180, wrap360 } from '../../src/domain/angles';
import { daylightAt } from '../../src/domain/daylight';
import { bearingDeg, destination, distanceM } from '../../src/domain/geodesy';

test('angles wrap at their boundaries', () => {
  expect([-0, 360, -1e-15, -90, 725].map(wrap360)).toEqual([0, 0, 0, 270, 5]);
  expect([180, -180, 181, -181].map(wrap180)).toEqual([-180, -180, -179, 179]);
  expect([turnDeg(350, 10), turnDeg(10, 350)]).toEqual([20, -20]);
});

test.each([
  ['the equator', { lat: -0.5, lon: 20 }, { lat: 0.5, lon: 20 }, 0],
  ['Greenwich', { lat: 0, lon: 0.5 }, { lat: 0, lon: -0.5 }, 270],
  ['180°', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 90],
])('a degree across %s is 111,195 m', (_name, from, to, expectedDeg) => {
  expect(distanceM(from, to)).toBeCloseTo(111_194.93, 1);
  expect(bearingDeg(from, to)).toBeCloseTo(expectedDeg, 9);
});

test('a destination lies at the distance and bearing that led to it', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      between(-85, 85),
      between(-180, 180),
      between(0, 360),
      between(1, 2e6),
      (lat, lon, deg, m) => {
        const to = destination({ lat, lon }, deg, m);
        expect(distanceM({ lat, lon }, to)).toBeCloseTo(m, 3);
        expect(turnDeg(deg, bearingDeg({ lat, lon }, to))).toBeCloseTo(0, 3);
      },
    ),
    { seed: 2 },
  );
});

test('daylight follows the sun at the boat, through the midnight sun too', () => {
  const bay = { lat: 37.83, lon: -122.44 };
  expect(daylightAt(bay, Date.parse('2026-06-20T20:00-07:00'))).toBe('sun');
  expect(daylightAt(bay, Date.parse('2026-06-20T21:00-07:00'))).toBe('twilight');
  expect(daylightAt(bay, Date.parse('2026-06-20T23:00-07:00'))).toBe('dark');
  expect(daylightAt({ lat: 78, lon: 15 }, Date.parse('2026-06-20T23:00Z'))).toBe('sun');
});
