import { pointFeature } from '../../../src/domain/chart/features';
import { convertOsmFeature } from '../../../src/domain/seamarks/fromOsm';
import { resolvePick } from '../../../src/domain/seamarks/pick';
import { formatMarkDetails, formatMarkKind } from '../../../src/presentation/seamarks';
import { convertMark, createOsmFeature, prefixKeys } from '../../support/seamarks';

const light = (tags, object = 'light') => prefixKeys(object, tags);

test.each([
  ['A', 'port', 'red'],
  ['A', 'starboard', 'green'],
  ['B', 'port', 'green'],
  ['B', 'starboard', 'red'],
])('in region %s a %s-hand pillar is %s', (_, category, colour) => {
  expect(convertMark('buoy_lateral', { category, colour, shape: 'pillar' })).toMatchObject({
    symbol: 'pillar',
    colour,
  });
});

test.each([
  ['buoy_lateral', 'port'],
  ['beacon_lateral', 'starboard'],
  ['buoy_safe_water', ''],
  ['buoy_special_purpose', ''],
])('a %s gets no topmark that is not mapped', (type, category) => {
  expect(convertMark(type, { category }).topmark).toBeUndefined();
});

test('a lateral colour that is not mapped is never guessed', () => {
  const can = convertMark('buoy_lateral', { category: 'port', shape: 'can' });
  expect(can).toMatchObject({ symbol: 'can', colour: 'grey', topmark: undefined });
});

test.each([
  ['port', 'triangle, point up'],
  ['starboard', 'board'],
])('a %s-hand beacon tagged with a %s has a conflict and no topmark', (category, shape) => {
  expect(convertMark('beacon_lateral', { category }, { 'topmark:shape': shape })).toMatchObject({
    topmark: undefined,
    hasConflict: true,
  });
});

test('a can with a mapped topmark shows it', () => {
  const can = convertMark(
    'buoy_lateral',
    { category: 'port', shape: 'can' },
    { 'topmark:shape': 'cylinder' },
  );
  expect(can.topmark).toBe('can');
});

test('where the main channel is to starboard, the junction mark is a banded port-hand one', () => {
  const junction = convertMark('buoy_lateral', {
    category: 'preferred_channel_starboard',
    colour: 'green;red;green',
  });
  expect(junction).toMatchObject({
    colour: 'green',
    secondColour: 'red',
    pattern: 'band',
  });
  expect(formatMarkKind(junction)).toBe('Junction buoy, main channel to starboard');
});

test.each([
  ['buoy_cardinal', 'north', 'north', 'black yellow foot', 'North cardinal buoy'],
  ['buoy_cardinal', 'east', 'east', 'black yellow band', 'East cardinal buoy'],
  ['beacon_cardinal', 'south', 'south', 'yellow black foot', 'South cardinal beacon'],
  ['buoy_cardinal', 'west', 'west', 'yellow black band', 'West cardinal buoy'],
  ['beacon_isolated_danger', '', 'twoSpheres', 'black red band', 'Isolated danger beacon'],
  ['buoy_safe_water', '', undefined, 'red white stripe', 'Safe water buoy'],
])(
  'a bare %s %s has the topmark %s and its IALA colours',
  (type, category, topmark, paint, words) => {
    const bare = convertMark(type, { category });
    expect(bare.topmark).toBe(topmark);
    expect(`${bare.colour} ${bare.secondColour} ${bare.pattern}`).toBe(paint);
    expect(formatMarkKind(bare)).toBe(words);
  },
);

test.each([
  ['light_major', {}, 'majorLight', 'Major light'],
  ['light_vessel', {}, 'float', 'Light vessel'],
  ['wreck', {}, 'dangerousWreck', 'Wreck'],
  ['wreck', { category: 'non-dangerous' }, 'wreck', 'Wreck'],
  ['wreck', { category: 'hull_showing' }, 'visibleWreck', 'Wreck, showing at low water'],
  ['rock', {}, 'rock', 'Rock'],
  ['rock', { water_level: 'awash' }, 'rockAwash', 'Rock, awash'],
  ['rock', { water_level: 'covers' }, 'dryingRock', 'Rock, showing at low water'],
  ['mooring', { category: 'buoy' }, 'mooringBuoy', 'Mooring buoy'],
  ['mooring', { category: 'dolphin' }, 'mooringPost', 'Mooring'],
  ['anchorage', {}, 'anchorage', 'Anchorage'],
  ['pilot_boarding', {}, 'plain', 'Pilot boarding'],
  ['constructor', { category: '__proto__' }, 'plain', 'Constructor'],
])('%s %j is drawn as %s', (type, own, symbol, words) => {
  expect(convertMark(type, own).symbol).toBe(symbol);
  expect(formatMarkKind(convertMark(type, own))).toBe(words);
});

test.each([
  ['Fl(2) R 6s', 'red', { character: 'Fl', group: '2', colour: 'red', period: '6.0' }],
  ['Fl G 2.5s', 'green', { character: ' Fl ', group: '1', colour: 'Green', period: '2,5 s' }],
  ['Fl(2+1) G 6s', 'green', { character: 'Fl', group: '(2+1)', colour: 'green', period: 6 }],
  ['Q(6)+LFl 15s', 'yellow', { character: 'Q+LFl', group: '6', colour: 'white', period: '15' }],
  ['Mo(A) 8s', 'yellow', { character: 'Mo(A)', group: 'A', colour: 'white', period: '8' }],
  ['2F R', 'red', { character: 'F', multiple: '2', colour: 'red' }],
  ['Al.Fl WR 10s', 'mixed', { character: 'Al.Fl', colour: 'red; white', period: '10' }],
])('the light %s', (character, flare, tags) => {
  expect(convertMark('light_minor', {}, light(tags))).toMatchObject({ light: character, flare });
});

test('the sectors of a light make one character, and the card lists their limits', () => {
  const sector = (number, colour, start, end, range) =>
    light(
      { character: 'Oc', period: 6, colour, sector_start: start, sector_end: end, range },
      `light:${number}`,
    );
  const sectored = convertMark(
    'landmark',
    {},
    {
      ...sector(1, 'green', 350, 5.5, 12),
      ...sector(2, 'white', 5.5, 20, 16),
      ...sector(3, 'red', 20, 90, 12),
    },
  );
  expect(sectored).toMatchObject({ kind: 'light', light: 'Oc WRG 6s', minZoom: 6 });
  expect(formatMarkDetails(sectored, 'm')).toEqual([
    'Visible: white 16 nm, red 12 nm, green 12 nm',
    'Sectors (true bearings from the sea):\nG 350°–005.5°, W 005.5°–020°, R 020°–090°',
  ]);
});

describe('numbered lights', () => {
  const RED_FLASH = { character: 'Fl', colour: 'red', period: 3 };
  const FIXED_YELLOW = { character: 'F', colour: 'yellow' };
  const convertLights = (tagsByObject) =>
    convertMark(
      'light_minor',
      {},
      Object.assign(
        {},
        ...Object.entries(tagsByObject).map(([object, tags]) => light(tags, object)),
      ),
    );

  test.each([{ category: 'floodlight' }, { category: 'air_obstruction' }, { exhibition: 'day' }])(
    'an auxiliary light with %j changes neither the character nor the flare',
    (tags) => {
      expect(
        convertLights({ 'light:1': RED_FLASH, 'light:2': { ...FIXED_YELLOW, ...tags } }),
      ).toMatchObject({ light: 'Fl R 3s', flare: 'red' });
    },
  );

  test('a mark whose only light is auxiliary is still lit', () => {
    expect(convertLights({ light: { ...FIXED_YELLOW, category: 'floodlight' } }).light).toBe('F Y');
  });

  test('a gap in the numbering loses no light', () => {
    const greenFlash = { ...RED_FLASH, colour: 'green' };
    expect(convertLights({ 'light:2': RED_FLASH, 'light:10': greenFlash }).light).toBe('Fl RG 3s');
  });

  test('sectors without a character take that of the unnumbered light', () => {
    const sectorLight = convertLights({
      light: { character: 'Oc', period: 5 },
      'light:1': { colour: 'green' },
      'light:2': { colour: 'white' },
    });
    expect(sectorLight.light).toBe('Oc WG 5s');
  });

  test('an obscured sector is not listed as lit', () => {
    const sectorLight = convertLights({
      'light:1': { ...RED_FLASH, sector_start: 10, sector_end: 90 },
      'light:2': { ...RED_FLASH, sector_start: 90, sector_end: 120, visibility: 'obscured' },
    });
    expect(sectorLight.sectors).toBe('R 010°–090°, Obscd 090°–120°');
  });
});

test('an anchorage mapped as an area becomes its middle, also across 180°', () => {
  const ring = [
    [179, -17],
    [-178, -17],
    [-178, -16],
    [179, -17],
  ];
  const { features } = convertOsmFeature(
    createOsmFeature('anchorage', {}, {}, { type: 'MultiPolygon', coordinates: [[ring]] }),
  );
  expect(features[0].geometry).toEqual({ type: 'Point', coordinates: [-179.5, -16.5] });
});

test.each([
  ['notAFeature', null],
  ['notASeamark', { type: 'Feature', properties: null }],
  [
    'notDrawn',
    createOsmFeature(
      'fairway',
      {},
      {},
      {
        type: 'LineString',
        coordinates: [
          [0, 0],
          [1, 1],
        ],
      },
    ),
  ],
  [
    'badGeometry',
    createOsmFeature('cable_submarine', {}, {}, { type: 'LineString', coordinates: [] }),
  ],
  [
    'badGeometry',
    createOsmFeature('restricted_area', {}, {}, { type: 'Polygon', coordinates: [] }),
  ],
  ['badGeometry', createOsmFeature('rock', {}, {}, null)],
  ['badGeometry', createOsmFeature('rock', {}, {}, { type: 'Point', coordinates: [37.8, -122.4] })],
])('it skips with the reason %s', (skipped, feature) => {
  expect(convertOsmFeature(feature)).toMatchObject({ skipped });
});

test('a finger over two marks picks the nearer, and over none picks the place', () => {
  const touched = { lat: 50, lon: 179.9999 };
  const drawn = (name, lon) => pointFeature({ lat: 50, lon }, convertMark('rock', {}, { name }));
  const pick = resolvePick(touched, [drawn('Far', 179.999), drawn('Near', 180.0001)]);
  expect(pick).toMatchObject({
    mark: { name: 'Near' },
    position: { lon: expect.closeTo(-179.9999, 6) },
  });
  expect(resolvePick(touched, [pointFeature(touched)])).toEqual({ position: touched, mark: null });
});

test.each([
  ['m', 'Height 12.5 m'],
  ['ft', 'Height 41 ft'],
])('the card gives the height of a light in %s', (lengthUnit, expected) => {
  const tower = convertMark('light_minor', {}, light({ character: 'Fl', height: '12.5' }));
  expect(formatMarkDetails(tower, lengthUnit)).toEqual([expected]);
});
