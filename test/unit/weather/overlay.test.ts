import fc from 'fast-check';

import { toDeg, turnDeg } from '../../../src/domain/angles';
import { toScreen, viewportOf } from '../../../src/domain/chart/camera';
import { destination } from '../../../src/domain/geodesy';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { areaFor, encloses, MAX_AREA_NODES, nodesOf } from '../../../src/domain/weather/area';
import { bandsOf, ringArea } from '../../../src/domain/weather/bands';
import { canvasFor } from '../../../src/domain/weather/canvas';
import { openForecast } from '../../../src/domain/weather/forecast';
import { byQuantity } from '../../../src/domain/weather/frame';
import { isobarsOf, pressureCentres } from '../../../src/domain/weather/isobars';
import { packFrame } from '../../../src/domain/weather/wire';
import { t } from '../../../src/i18n';
import { UNIT_PRESETS } from '../../../src/presentation/unitPresets';
import { splitIntoDays, formatForecastAge, formatWind } from '../../../src/presentation/weather';
import {
  markFeatures,
  shadingFeatures,
  showsAnything,
} from '../../../src/screens/chart/weather/features';
import { BREEZE } from './fields';

const PHONE = { width: 390, height: 700 };
const FIJI = { lat: -17, lon: 179.99 };

const viewOf = ({ center = { lat: 37.8, lon: -122.4 }, zoom = 11, bearingDeg = 0 } = {}) =>
  viewportOf({ center, zoom, bearingDeg }, PHONE);

/** A scene of the same weather everywhere. */
function sceneOf(layer, values, view = viewOf()) {
  const area = areaFor(view.bounds);
  const frame = byQuantity((each) => new Float32Array(area.rows * area.cols).fill(values[each]));
  const steps = [{ validTime: new Date(0).toISOString(), ...packFrame(frame) }];
  return { layer, forecast: openForecast({ area, steps }, 0), canvas: canvasFor(view), timeMs: 0 };
}

const placeOf = ({ geometry }) => ({ lon: geometry.coordinates[0], lat: geometry.coordinates[1] });

test.each([
  ['north-up, to the right', 0, 90],
  ['course-up heading east, to the top', 90, 0],
  ['course-up heading into it, to the bottom', 270, 180],
])('a west wind flies downwind: %s', (_, bearingDeg, onScreenDeg) => {
  const view = viewOf({ bearingDeg });
  const [arrow] = markFeatures(sceneOf('wind', BREEZE, view), DEFAULT_SETTINGS, t);
  const tail = toScreen(view, placeOf(arrow));
  const head = toScreen(view, destination(placeOf(arrow), arrow.properties.downwindDeg, 100));
  expect(turnDeg(onScreenDeg, toDeg(Math.atan2(head.x - tail.x, tail.y - head.y)))).toBeCloseTo(0);
});

test('speeds follow the chosen unit, and a calm has no arrow', () => {
  expect(
    markFeatures(sceneOf('wind', BREEZE), { ...DEFAULT_SETTINGS, speedUnit: 'km/h' }, t)[0]
      .properties.figure,
  ).toBe('19');
  const [calm] = markFeatures(sceneOf('wind', { ...BREEZE, eastwardKn: 0.2 }), DEFAULT_SETTINGS, t);
  expect(calm.properties).toEqual({ role: 'figure', figure: '0' });
});

test('null waves draw nothing, while a flat sea reads 0.0', () => {
  const inland = sceneOf('waves', BREEZE);
  expect([...markFeatures(inland, DEFAULT_SETTINGS, t), ...shadingFeatures(inland, 'day')]).toEqual(
    [],
  );
  expect(showsAnything(inland)).toBe(false);
  expect(
    markFeatures(sceneOf('waves', { waveM: 0 }), DEFAULT_SETTINGS, t)[0].properties.figure,
  ).toBe('waves 0.0 m');
});

const cameras = fc.record({
  center: fc.oneof(
    fc.constant(FIJI),
    fc.record({
      lat: fc.double({ min: -60, max: 60, noNaN: true }),
      lon: fc.integer({ min: -180, max: 179 }),
    }),
  ),
  zoom: fc.integer({ min: 20, max: 200 }).map((tenths) => tenths / 10),
  bearingDeg: fc.integer({ min: 0, max: 359 }),
});

test('a screen holds about as many arrows at any zoom, place and rotation', () => {
  const even = fc.property(cameras, (camera) => {
    const view = viewOf(camera);
    const onScreen = markFeatures(sceneOf('wind', BREEZE, view), DEFAULT_SETTINGS, t)
      .map((arrow) => toScreen(view, placeOf(arrow)))
      .filter(({ x, y }) => x >= 0 && x < PHONE.width && y >= 0 && y < PHONE.height);
    return onScreen.length >= 45 && onScreen.length <= 91;
  });
  fc.assert(even, { seed: 6 });
});

test('the area asked for holds any view, within the cap and the globe', () => {
  const holds = fc.property(cameras, fc.integer({ min: 300, max: 2400 }), (camera, width) => {
    const { bounds } = viewportOf(camera, { width, height: 820 });
    const area = areaFor(bounds);
    expect(encloses(area, bounds)).toBe(true);
    expect([area.rows % 1, area.cols % 1]).toEqual([0, 0]);
    expect(area.rows * area.cols).toBeLessThanOrEqual(MAX_AREA_NODES);
    expect(Math.max(...nodesOf(area).lats.map(Math.abs))).toBeLessThanOrEqual(90);
  });
  fc.assert(holds, { seed: 6, numRuns: 300 });
});

const MESH = { lats: [4, 3, 2, 1, 0], lons: [0, 1, 2, 3, 4] };
const fieldOn = (valueAt) =>
  Float32Array.from(MESH.lats.flatMap((lat) => MESH.lons.map((lon) => valueAt(lat, lon))));

const areaOf = ([ring]) => ringArea(ring);

test('bands cover a slope once, with no gap or overlap, each within its values', () => {
  const slope = fc.integer({ min: -12, max: 12 }).map((quarters) => quarters / 4);
  const tiles = fc.property(slope, slope, (north, east) => {
    const valueAt = (lat, lon) => lat * north + lon * east;
    const bands = [...bandsOf(fieldOn(valueAt), MESH)];
    const total = bands.flatMap(([, polygons]) => polygons.map(areaOf)).reduce((a, b) => a + b);
    expect(total).toBeCloseTo(16);
    return bands.every(([band, polygons]) =>
      polygons.flat(2).every(([lon, lat]) => Math.abs(valueAt(lat, lon) - band - 0.5) < 0.57),
    );
  });
  fc.assert(tiles, { seed: 6 });
});

test('bands cover a rough field once too, with its saddles and plateaus', () => {
  const rough = fc.array(fc.integer({ min: 0, max: 8 }), { minLength: 25, maxLength: 25 });
  const tiles = fc.property(rough, (values) => {
    const field = Float32Array.from(values, (value) => value / 2);
    const polygons = [...bandsOf(field, MESH).values()].flat();
    expect(polygons.reduce((sum, each) => sum + areaOf(each), 0)).toBeCloseTo(16);
  });
  fc.assert(tiles, { seed: 6 });
});

test('isobars lie at their pressure, and stop at the edge of the data', () => {
  const field = fieldOn((lat, lon) => (lat === 4 ? NaN : 1009 + 2 * lon));
  const isobars = isobarsOf(field, MESH, 4);
  expect(isobars.map(({ hpa, lines }) => [hpa, lines.length])).toEqual([
    [1012, 1],
    [1016, 1],
  ]);
  for (const { hpa, lines } of isobars) {
    const lats = lines[0].map(([, lat]) => lat);
    expect([Math.min(...lats), Math.max(...lats)]).toEqual([0, 3]);
    for (const [lon] of lines[0]) expect(1009 + 2 * lon).toBeCloseTo(hpa);
  }
});

test('a low is marked, and the isobar round it is closed', () => {
  const low = fieldOn((lat, lon) => 997 + 2 * Math.hypot(lat - 2, lon - 2));
  const [{ lines }] = isobarsOf(low, MESH, 4);
  expect(pressureCentres(low, MESH)).toEqual([{ lat: 2, lon: 2, hpa: 997, kind: 'low' }]);
  expect(lines).toHaveLength(1);
  expect(lines[0][0]).toEqual(lines[0].at(-1));
});

test('words: where the wind comes from, ages, and local days', () => {
  const winds = [270, 355, 12].map((deg) => formatWind(10, deg));
  expect(winds).toEqual(['Wind from W', 'Wind from N', 'Wind from NNE']);
  expect([5, 52].map((hours) => formatForecastAge(hours * 3_600_000))).toEqual(['5 h', '2 d 4 h']);
  expect(splitIntoDays(+new Date(2026, 5, 20, 18), +new Date(2026, 5, 21, 18))).toEqual([
    { name: 'Sat', fraction: 0.25 },
    { name: 'Sun', fraction: 0.75 },
  ]);
});

test.each([
  ['waves', { waveM: 2 }, 'waves 6.6 ft'],
  ['temperature', { tempC: 20 }, '68.0°'],
])('the %s labels use US units', (layer, values, expected) => {
  expect(markFeatures(sceneOf(layer, values), UNIT_PRESETS.us, t)[0].properties.figure).toBe(
    expected,
  );
});
