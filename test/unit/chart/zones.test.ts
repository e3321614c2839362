import { featureFilter } from '@mapbox/mapbox-gl-style-spec';

import { chartStyle } from '../../../src/components/organisms/chart/style/chartStyle';
import { MARK_LAYER_IDS } from '../../../src/components/organisms/chart/style/seamarkLayers';
import { bearingDeg, distanceM } from '../../../src/domain/geodesy';
import { hasPickCard, resolvePick } from '../../../src/domain/seamarks/pick';
import { formatPick } from '../../../src/presentation/seamarks';
import { CHART_PALETTES } from '../../../src/theme/chartPalette';
import { TILES } from '../../support/chartStyle';
import { convertFeatures, MARK_POSITION, numberLights } from '../../support/seamarks';

// prettier-ignore
const COUNTERCLOCKWISE_RING = [[0, 50], [1, 50], [1, 51], [0, 50]];
const AREA = { type: 'Polygon', coordinates: [COUNTERCLOCKWISE_RING] };
const CLOSED_LINE = { type: 'LineString', coordinates: COUNTERCLOCKWISE_RING.toReversed() };
const LINE = { type: 'LineString', coordinates: COUNTERCLOCKWISE_RING.slice(1).toReversed() };

const convertZone = (type, geometry, attributes = {}) =>
  convertFeatures(type, attributes, {}, geometry);
const filterParts = (features, part) =>
  features.filter(({ properties }) => properties.part === part);

const getLayerIds = ({ properties }) =>
  chartStyle(TILES, CHART_PALETTES.day)
    .layers.filter((layer) => layer['source-layer'] === 'zones_v1')
    .filter(({ filter }) => featureFilter(filter).filter({ zoom: 14 }, { type: 0, properties }))
    .map(({ id }) => id);

const NO_ANCHORING = convertZone('restricted_area', AREA, { restriction: 'no_anchoring' });
const CABLE = convertZone('cable_submarine', LINE, { category: 'power' });

describe.each([
  ['cable_submarine', {}, LINE, 'zone-cable'],
  ['cable_area', {}, AREA, 'zone-pattern-cable'],
  ['pipeline_submarine', {}, LINE, 'zone-pipeline-dots'],
  ['pipeline_area', {}, AREA, 'zone-pattern-pipeline'],
  ['separation_lane', {}, LINE, 'zone-arrow'],
  ['separation_line', {}, LINE, 'zone-traffic'],
  ['separation_zone', {}, AREA, 'zone-tint'],
  ['separation_boundary', {}, LINE, 'zone-limit'],
  ['inshore_traffic_zone', {}, AREA, 'zone-limit'],
  ['restricted_area', {}, LINE, 'zone-limit'],
  ['restricted_area', {}, CLOSED_LINE, 'zone-pattern-restricted'],
  [
    'restricted_area',
    { restriction: 'no_fishing; No anchoring' },
    AREA,
    'zone-pattern-noAnchoring',
  ],
  ['restricted_area', { restriction: 'no_anchoring;no_entry' }, AREA, 'zone-pattern-restricted'],
  ['marine_farm', { restriction: 'no_entry' }, AREA, 'zone-pattern-restricted'],
  ['anchorage', {}, AREA, 'zone-pattern-anchorage'],
  ['anchorage', { restriction: 'no_anchoring' }, AREA, 'zone-pattern-noAnchoring'],
])('%s %j', (type, attributes, geometry, layerId) => {
  const parts = convertZone(type, geometry, attributes).filter(({ properties }) => properties.part);

  test(`is drawn by ${layerId}`, () => {
    expect(parts.flatMap(getLayerIds)).toContain(layerId);
  });

  test('has each part in one tappable layer', () => {
    const counts = parts.map(
      (part) => getLayerIds(part).filter((id) => MARK_LAYER_IDS.includes(id)).length,
    );
    expect(new Set(counts)).toEqual(new Set([1]));
  });
});

test('a traffic lane keeps its direction', () => {
  expect(convertZone('separation_lane', LINE)[0].geometry.coordinates).toEqual([LINE.coordinates]);
});

test('a boundary is wound with its area on the left', () => {
  const [boundary] = filterParts(convertZone('restricted_area', CLOSED_LINE), 'boundary');
  expect(boundary.geometry.coordinates).toEqual([COUNTERCLOCKWISE_RING]);
});

test('a cable that forms a loop encloses no area', () => {
  expect(convertZone('cable_submarine', AREA)).toMatchObject([{ properties: { part: 'line' } }]);
});

test('an anchorage where anchoring is forbidden has no anchor symbol', () => {
  expect(convertFeatures('anchorage', { restriction: 'no_anchoring' })[0].properties.symbol).toBe(
    'plain',
  );
});

describe('sectors', () => {
  const createSector = (colour, start, end, tags = {}) => ({
    character: 'Fl',
    colour,
    sector_start: start,
    sector_end: end,
    ...tags,
  });
  const convertLights = (...lights) => convertFeatures('light_minor', {}, numberLights(...lights));
  const getBearingToLight = ([lon, lat]) =>
    Math.round(10 * bearingDeg({ lat, lon }, MARK_POSITION)) / 10;
  const getDistanceToLightM = ([lon, lat]) => Math.round(distanceM({ lat, lon }, MARK_POSITION));

  test('an arc lies where the light bears between its limits, also across north', () => {
    const [arc] = filterParts(convertLights(createSector('red', 354, 12)), 'arc');
    expect(arc.properties.sectorColour).toBe('red');
    expect(arc.geometry.coordinates.map(getBearingToLight)).toEqual([354, 0, 6, 12]);
  });

  test('adjacent sectors share one ray', () => {
    const [rays] = filterParts(
      convertLights(createSector('red', 10, 200.5), createSector('white', 200.5, 240)),
      'rays',
    );
    expect(rays.geometry.coordinates.map(([, end]) => getBearingToLight(end))).toEqual([
      10, 200.5, 240,
    ]);
  });

  test('a directional light has one ray, no longer than its range', () => {
    const [rays] = filterParts(
      convertLights({ character: 'F', orientation: 47.5, range: 1 }),
      'rays',
    );
    const [[, end]] = rays.geometry.coordinates;
    expect([getBearingToLight(end), getDistanceToLightM(end)]).toEqual([47.5, 1852]);
  });

  test('overlapping arcs have different radii', () => {
    const arcs = filterParts(
      convertLights(createSector('white', 0, 180), createSector('red', 20, 40)),
      'arc',
    );
    const [innerM, outerM] = arcs.map(({ geometry }) =>
      getDistanceToLightM(geometry.coordinates[0]),
    );
    expect(outerM).toBeGreaterThan(1.2 * innerM);
  });

  test.each([
    ['an obscured sector', createSector('red', 10, 90, { visibility: 'obscured' })],
    ['an extinguished sector', createSector('red', 10, 90, { status: 'extinguished' })],
    ['an all-round light', createSector('red', 0, 360)],
    ['a limit that is no bearing', createSector('red', 10, 3600)],
  ])('%s has no arc', (_, light) => {
    expect(filterParts(convertLights(light), 'arc')).toEqual([]);
  });

  test('a tap on an arc picks its light', () => {
    const features = convertLights(createSector('red', 10, 90));
    const pick = resolvePick({ lat: 50.76, lon: -1.31 }, filterParts(features, 'arc'));
    expect(pick).toEqual({ position: MARK_POSITION, mark: features[0].properties });
  });
});

describe('a tap', () => {
  test('prefers a mark to a line', () => {
    expect(resolvePick(MARK_POSITION, [...CABLE, ...convertFeatures('rock')]).mark.kind).toBe(
      'rock',
    );
  });

  test('lists a line before the area around it, each once', () => {
    const pick = resolvePick(MARK_POSITION, [
      ...filterParts(NO_ANCHORING, 'interior'),
      ...CABLE,
      ...CABLE,
    ]);
    expect(formatPick(pick, 'm')).toMatchObject({
      kind: 'Submarine cable',
      details: ['Power', 'Also here: No-anchoring area', 'No anchoring'],
    });
  });

  test.each([
    ['interior', false, true],
    ['interior', true, false],
    ['boundary', true, true],
  ])(
    'on the %s of an area, with isWeatherShown=%s, has a card: %s',
    (part, isWeatherShown, expected) => {
      const pick = resolvePick(MARK_POSITION, filterParts(NO_ANCHORING, part));
      expect(hasPickCard(pick, isWeatherShown)).toBe(expected);
    },
  );
});
