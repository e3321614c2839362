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
import { splitIntoDays, formatForecastAge } from '../../../src/presentation/weather';
import {
  buildMarkFeatures,
  buildShadingFeatures,
  hasValuesInView,
} from '../../../src/screens/chart/weather/features';
import { BREEZE } from './fields';

const PHONE = { width: 390, height: 700 };
const FIJI = { lat: -17, lon: 179.99 };

const viewOf = ({ center = { lat: 37.8, lon: -122.4 }, zoom = 11, bearingDeg = 0 } = {}) =>
  viewportOf({ center, zoom, bearingDeg }, PHONE);

const OFFSHORE_VIEW = viewOf({ zoom: 7 });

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
  const [arrow] = buildMarkFeatures(sceneOf('wind', BREEZE, view), DEFAULT_SETTINGS, t);
  const tail = toScreen(view, placeOf(arrow));
  const head = toScreen(view, destination(placeOf(arrow), arrow.properties.downwindDeg, 100));
  expect(turnDeg(onScreenDeg, toDeg(Math.atan2(head.x - tail.x, tail.y - head.y)))).toBeCloseTo(0);
});

const getLabels = (scene, units = DEFAULT_SETTINGS) =>
  buildMarkFeatures(scene, units, t).filter(({ properties }) => properties.figure);

test('speeds follow the chosen unit, and name it', () => {
  const [label] = getLabels(sceneOf('wind', BREEZE), { ...DEFAULT_SETTINGS, speedUnit: 'km/h' });
  expect(label.properties.figure).toBe('19 km/h');
});

test('one wind arrow in four has a label', () => {
  const roles = buildMarkFeatures(sceneOf('wind', BREEZE), DEFAULT_SETTINGS, t).map(
    ({ properties }) => properties.role,
  );
  const countRole = (expected) => roles.filter((role) => role === expected).length;
  expect(countRole('speed') / countRole('arrow')).toBeCloseTo(0.25, 1);
});

test('a calm has no arrow', () => {
  const [calm] = buildMarkFeatures(
    sceneOf('wind', { ...BREEZE, eastwardKn: 0.2 }),
    DEFAULT_SETTINGS,
    t,
  );
  expect(calm.properties).toEqual({ role: 'figure', figure: '0 kn' });
});

test('no wave height is printed at harbour zoom, where land lies between sea nodes', () => {
  expect(getLabels(sceneOf('waves', { waveM: 2 }))).toEqual([]);
});

test('no wave height is printed beyond the last sea node', () => {
  const scene = sceneOf('waves', { waveM: 2 }, OFFSHORE_VIEW);
  const { lats, lons } = nodesOf(scene.forecast.area);
  for (const coastLon of lons.slice(5, -1)) {
    const heightsM = lats.flatMap(() => lons.map((lon) => (lon <= coastLon ? 2 : NaN)));
    scene.forecast.steps[0].waveM = packFrame(byQuantity(() => heightsM)).waveM;
    const labelLons = getLabels(scene).map((label) => placeOf(label).lon);
    expect(Math.max(...labelLons)).toBeLessThanOrEqual(coastLon);
  }
  expect(getLabels(scene).length).toBeGreaterThan(10);
});

test('null waves draw nothing, while a flat sea reads 0.0', () => {
  const inland = sceneOf('waves', BREEZE);
  expect([
    ...buildMarkFeatures(inland, DEFAULT_SETTINGS, t),
    ...buildShadingFeatures(inland, 'day'),
  ]).toEqual([]);
  expect(hasValuesInView(inland)).toBe(false);
  expect(
    buildMarkFeatures(sceneOf('waves', { waveM: 0 }, OFFSHORE_VIEW), DEFAULT_SETTINGS, t)[0]
      .properties.figure,
  ).toBe('0.0 m');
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
    const onScreen = buildMarkFeatures(sceneOf('wind', BREEZE, view), DEFAULT_SETTINGS, t)
      .filter(({ properties }) => properties.role === 'arrow')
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

test('formats forecast ages and local days', () => {
  expect([5, 52].map((hours) => formatForecastAge(hours * 3_600_000))).toEqual(['5 h', '2 d 4 h']);
  expect(splitIntoDays(+new Date(2026, 5, 20, 18), +new Date(2026, 5, 21, 18))).toEqual([
    { name: 'Sat', fraction: 0.25 },
    { name: 'Sun', fraction: 0.75 },
  ]);
});

test.each([
  ['waves', { waveM: 2 }, '6.6 ft'],
  ['temperature', { tempC: 20 }, '68.0 °F'],
])('the %s labels use US units', (layer, values, expected) => {
  expect(
    buildMarkFeatures(sceneOf(layer, values, OFFSHORE_VIEW), UNIT_PRESETS.us, t)[0].properties
      .figure,
  ).toBe(expected);
});
