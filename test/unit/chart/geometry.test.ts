import fc from 'fast-check';

import { boatFeatures } from '../../../src/domain/chart/boat';
import { boundsAround, boundsOf } from '../../../src/domain/chart/bounds';
import { fitCamera, fromScreen, toScreen, viewportOf } from '../../../src/domain/chart/camera';
import { circleFeature, lineFeature } from '../../../src/domain/chart/features';
import { graticuleOf } from '../../../src/domain/chart/graticule';
import { MAX_CHART_LAT, toMercator } from '../../../src/domain/chart/mercator';
import { getScaleBar } from '../../../src/domain/chart/scale';
import { getComplementBounds } from '../../../src/domain/chart/uncharted';
import { bearingDeg, destination, distanceM } from '../../../src/domain/geodesy';

const PHONE = { width: 390, height: 700 };
const TAVEUNI = { lat: -16.8, lon: 179.999 };
const SEEDED = { seed: 3, numRuns: 200 };

const between = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({
  lat: between(-75, 75),
  lon: fc.oneof(between(-180, 179.999), fc.constantFrom(-180, 179.9999, 0)),
});
const latLon = ([lon, lat]) => ({ lat, lon });

test('Mercator agrees with the EPSG:3857 metres of 45° N 90° E', () => {
  const { x, y } = toMercator({ lat: 45, lon: 90 });
  expect(x).toBe(0.75);
  expect((0.5 - y) * 2 * Math.PI * 6_378_137).toBeCloseTo(5_621_521.486, 2);
});

test.each([
  ['180° eastward', [179, -179], { west: 179, east: 181 }],
  ['180° westward', [-179, 179], { west: 179, east: 181 }],
  ['Greenwich', [1, -1], { west: -1, east: 1 }],
  ['the whole world and more', [0, 120, -120, 0, 120], { west: 0, east: 360 }],
])('bounds across %s', (_, lons, expected) => {
  const path = lons.map((lon, index) => ({ lat: index % 2 ? -1 : 1, lon }));
  expect(boundsOf(path)).toEqual({ ...expected, south: -1, north: 1 });
});

test('no points have no bounds, and one point is fitted at the closest zoom', () => {
  expect(boundsOf([])).toBeNull();
  expect(fitCamera({ fit: boundsOf([TAVEUNI]) }, PHONE).zoom).toBe(17);
});

test('a line and a circle cross 180° without a jump', () => {
  const line = lineFeature([TAVEUNI, { lat: -16.8, lon: -179.5 }]);
  expect(line.geometry.coordinates.map(([lon]) => lon)).toEqual([179.999, 180.5]);

  const [ring] = circleFeature(TAVEUNI, 500).geometry.coordinates;
  expect(ring.at(-1)).toEqual(ring[0]);
  for (const corner of ring) {
    expect(Math.abs(corner[0] - 180)).toBeLessThan(0.01);
    expect(distanceM(TAVEUNI, latLon(corner))).toBeCloseTo(500, 3);
  }
});

test('a fitted circle touches the padding and stays inside it, anywhere', () => {
  fc.assert(
    fc.property(place, between(200, 20_000), (center, radiusM) => {
      const view = { ...fitCamera({ fit: boundsAround(center, radiusM) }, PHONE), ...PHONE };
      const [north, east, south, west] = [0, 90, 180, 270].map((deg) =>
        toScreen(view, destination(center, deg, radiusM)),
      );
      expect(west.x).toBeCloseTo(32, 1);
      expect(east.x).toBeCloseTo(PHONE.width - 32, 1);
      expect(north.y + south.y).toBeCloseTo(PHONE.height, 1);
    }),
    SEEDED,
  );
});

test('a pixel and its position convert both ways on a turned chart', () => {
  fc.assert(
    fc.property(place, between(6, 20), between(0, 360), (center, zoom, bearing) => {
      const view = { center, zoom, bearingDeg: bearing, ...PHONE };
      const back = toScreen(view, fromScreen(view, { x: 20, y: 650 }));
      expect([back.x, back.y]).toEqual([expect.closeTo(20, 2), expect.closeTo(650, 2)]);
    }),
    SEEDED,
  );
});

test('with east up, east is at the top and the bounds are wider than tall', () => {
  const view = viewportOf({ center: TAVEUNI, zoom: 12, bearingDeg: 90 }, PHONE);
  expect(bearingDeg(TAVEUNI, fromScreen(view, { x: 195, y: 0 }))).toBeCloseTo(90, 1);
  const { west, south, east, north } = view.bounds;
  expect(west).toBeLessThan(180);
  expect(east).toBeGreaterThan(180);
  expect(east - west).toBeGreaterThan(north - south);
  expect(graticuleOf(view).lons).toContain(180);
});

test.each(['m', 'ft'])(
  'the scale bar in %s is a round length, and as long as it says',
  (lengthUnit) => {
    fc.assert(
      fc.property(place, between(6, 20), (center, zoom) => {
        const view = { center, zoom, bearingDeg: 0, width: 0, height: 0 };
        const { length, unit, widthPx } = getScaleBar(view, 120, lengthUnit);
        const spannedM = distanceM(center, fromScreen(view, { x: widthPx, y: 0 }));
        expect(spannedM / (length * { nm: 1852, m: 1, ft: 0.3048 }[unit])).toBeCloseTo(1, 1.6);
        expect(String(length)).toMatch(/^(0\.0*)?[125]0*$/);
        expect(widthPx).toBeGreaterThanOrEqual(48);
        expect(widthPx).toBeLessThanOrEqual(120);
      }),
      SEEDED,
    );
  },
);

test('every place is either in a saved cell or under exactly one blank', () => {
  const index = fc.tuple(fc.integer({ min: -3, max: 2 }), fc.integer({ min: -2, max: 1 }));
  const area = ({ west, south, east, north }) => (east - west) * (north - south);
  fc.assert(
    fc.property(fc.uniqueArray(index, { selector: String }), index, (saved, [column, row]) => {
      const cells = saved.map(([x, y]) => ({
        west: x * 60,
        east: x * 60 + 60,
        south: y * 30,
        north: y * 30 + 30,
      }));
      const all = [...cells, ...getComplementBounds(cells)];
      const [lon, lat] = [column * 60 + 1, row * 30 + 1];
      expect(
        all.filter((it) => it.west < lon && lon < it.east && it.south < lat && lat < it.north),
      ).toHaveLength(1);
      expect(all.reduce((sum, it) => sum + area(it), 0)).toBeCloseTo(720 * MAX_CHART_LAT);
    }),
    SEEDED,
  );
});

describe('the boat', () => {
  const boat = { position: TAVEUNI, live: true, hdgTrueDeg: 80, cogDeg: 90, sogKn: 6, accM: 12 };
  const part = (changes, role) =>
    boatFeatures({ ...boat, ...changes }).find(({ properties }) => properties.role === role);

  test.each([3, 6])('at %d kn has a vector as long as six minutes of sailing', (sogKn) => {
    const end = latLon(part({ sogKn }, 'vector').geometry.coordinates.at(-1));
    expect(distanceM(TAVEUNI, end)).toBeCloseTo(sogKn * 185.2, 3);
    expect(bearingDeg(TAVEUNI, end)).toBeCloseTo(90, 3);
    expect(end.lon).toBeGreaterThan(180);
  });

  test('points along her heading, or else her course, or else nowhere', () => {
    expect(part({}, 'hull').properties.trueDeg).toBe(80);
    expect(part({ hdgTrueDeg: null }, 'hull').properties.trueDeg).toBe(90);
    expect(part({ hdgTrueDeg: null, sogKn: 0.4 }, 'spot')).toBeDefined();
  });

  test('loses her vector below half a knot, and all but her place with a stale fix', () => {
    expect(part({ sogKn: 0.49 }, 'vector')).toBeUndefined();
    expect(part({ sogKn: 0.49 }, 'accuracy')).toBeDefined();
    expect(boatFeatures({ ...boat, live: false })).toMatchObject([
      { properties: { role: 'last' } },
    ]);
  });
});
