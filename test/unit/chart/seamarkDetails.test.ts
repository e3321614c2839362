import { convertOsmFeature } from '../../../src/domain/seamarks/fromOsm';
import { setLanguage } from '../../../src/i18n';
import { CHART_PALETTES } from '../../../src/theme/chartPalette';
import { drawnParts } from '../../support/chartStyle';
import {
  convertMark,
  createOsmFeature,
  formatMarkCard,
  numberLights,
  prefixKeys,
} from '../../support/seamarks';

const GREEN_FLASH = { character: 'Fl', colour: 'green', period: '4' };
const UNLIT = 'Unlit: the light is out.';
const CONFLICT = 'The data for this mark conflicts. Check an official chart.';

const convertLight = (lightTags, seamarkTags = {}) =>
  convertMark(
    'light_minor',
    {},
    { ...prefixKeys('light', { ...GREEN_FLASH, ...lightTags }), ...seamarkTags },
  );

const convertLights = (...lights) =>
  convertMark(
    'light_minor',
    {},
    numberLights(...lights.map((tags) => ({ ...GREEN_FLASH, ...tags }))),
  );

function convertWithGeneralTags(type, attributes, generalTags) {
  const feature = createOsmFeature(type, attributes);
  Object.assign(feature.properties, generalTags);
  return convertOsmFeature(feature).features[0].properties;
}

const formatFirstLine = (mark, lengthUnit?) => formatMarkCard(mark, lengthUnit).details[0];

describe('units', () => {
  test.each([
    ["30'", 9.1],
    ['20 ft', 6.1],
    ['20FT.', 6.1],
    ['30′', 9.1],
    ['12\'6"', 3.8],
    ['7,5 m', 7.5],
    ['20;30 feet', 9.1],
    ['30 cubits', undefined],
    ['high', undefined],
  ])('a light height of %s is %s m', (height, expectedM) => {
    expect(convertLight({ height }).lightHeightM).toBe(expectedM);
  });

  test.each([
    ['6 NM', 6],
    ['6 nmi', 6],
    ['6M', 6],
    ['10 km', 5.4],
    ['10 mi', 8.7],
    ['1852 m', 1],
  ])('a light range of %s is %s nm', (range, expectedNm) => {
    expect(convertLight({ range }).lightRangeNm).toBe(expectedNm);
  });

  test.each([
    ['1.2', 'm', 'Depth 1.2 m'],
    ['1.29', 'm', 'Depth 1.2 m'],
    ['0', 'm', 'Depth 0 m'],
    ['3 ft', 'ft', 'Depth 3 ft'],
    ['2 fathoms', 'm', 'Depth 3.6 m'],
    ['4-2 m', 'm', 'Depth 2 m'],
    ['-0.8', 'm', 'Dries 0.8 m'],
  ])('a depth of %s in %s reads "%s"', (depth, lengthUnit, expected) => {
    expect(formatFirstLine(convertWithGeneralTags('rock', {}, { depth }), lengthUnit)).toBe(
      expected,
    );
  });

  test('the least of two mapped depths is used', () => {
    expect(convertWithGeneralTags('wreck', { depth: '9' }, { depth: '4' }).depthM).toBe(4);
  });

  test.each([
    ['bridge', { category: 'fixed', clearance_height: '11' }, 'Fixed · Clearance 11 m'],
    ['bridge', { clearance_height: "65'", clearance_width: '30' }, 'Clearance 19.8 m · Width 30 m'],
    [
      'bridge',
      { clearance_height_closed: '3', clearance_height_open: '40' },
      'Clearance 3 m · Clearance when open 40 m',
    ],
    [
      'cable_overhead',
      { vertical_clearance: '25', vertical_clearance_safe: '21' },
      'Clearance 21 m',
    ],
  ])('a %s with %j reads "%s"', (type, attributes, expected) => {
    expect(formatFirstLine(convertMark(type, attributes))).toBe(expected);
  });
});

describe('status', () => {
  test.each([
    { status: 'extinguished' },
    { status: 'Not in use' },
    { 'light:status': 'temporary;extinguished' },
    { 'light_minor:status': 'extinguished' },
  ])('a light with %j is unlit and says so', (tags) => {
    const mark = convertLight({ range: '5' }, tags);
    expect(mark).toMatchObject({ flare: undefined, light: undefined, lightRangeNm: undefined });
    expect(formatMarkCard(mark).warnings).toEqual([UNLIT]);
  });

  test('an extinguished sector leaves the others lit', () => {
    const mark = convertLights({}, { colour: 'red', status: 'extinguished' });
    expect(mark.light).toBe('Fl G 4s');
    expect(formatMarkCard(mark).warnings).toEqual(['Part of the light is out.']);
  });

  test('a floodlight does not replace an extinguished main light', () => {
    const mark = convertLights({ status: 'extinguished' }, { category: 'floodlight' });
    expect(mark).toMatchObject({ light: undefined, status: 'extinguished' });
  });

  test('an unnumbered status applies to numbered lights', () => {
    const tags = { ...numberLights(GREEN_FLASH), 'light:status': 'extinguished' };
    expect(convertMark('light_minor', {}, tags).light).toBeUndefined();
  });

  test('a light that shows only in fog says so', () => {
    expect(formatFirstLine(convertLight({ exhibition: 'fog' }))).toBe('Lit only in fog');
  });

  test.each([
    [{ period_start: '--0501', period_end: '--1015' }, 'Season: 1 May to 15 Oct'],
    [
      { 'buoy_lateral:period_start': '--11', 'buoy_lateral:period_end': '02-29' },
      'Season: November to 29 Feb',
    ],
    [{ period_start: '20240415' }, 'Season: from 15 Apr'],
    [{ period_end: 'first ice' }, 'Season: until first ice'],
    [{ status: 'permanent;private' }, 'Private'],
  ])('%j reads "%s"', (tags, expected) => {
    expect(formatFirstLine(convertMark('buoy_lateral', {}, tags))).toBe(expected);
  });
});

describe('lights', () => {
  test('a directional light gives its bearing', () => {
    const mark = convertLight({ category: 'directional', orientation: '47.5' });
    expect(mark.light).toBe('Dir Fl G 4s');
    expect(formatMarkCard(mark).details.slice(0, 2)).toEqual([
      'Directional light',
      'Direction (true bearing from the sea): 047.5°',
    ]);
  });

  test('the orientation of a floodlight is not a direction to steer by', () => {
    expect(
      convertLight({ category: 'floodlight', orientation: '280' }).lightDirections,
    ).toBeUndefined();
  });

  test.each([
    ['vertical', '2F R (vert)'],
    ['leading;horizontal', '2F R (hor)'],
  ])('two fixed lights of the category %s are %s', (category, expected) => {
    expect(
      convertLight({ category, multiple: '2', character: 'F', colour: 'red', period: '' }).light,
    ).toBe(expected);
  });

  test.each([
    [
      [
        { colour: 'red', range: 9 },
        { colour: 'white', range: 18 },
      ],
      'Visible: white 18 nm, red 9 nm',
    ],
    [[{ colour: 'white;red', range: '8;6' }], 'Visible: white 8 nm, red 6 nm'],
    [[{ range: 12 }, { range: 4.5 }], 'Visible: green 4.5–12 nm'],
    [[{ range: 12 }, { colour: 'red' }], 'Visible: green 12 nm'],
    [[{ range: 5 }, { colour: 'red', range: 5 }], 'Visible 5 nm'],
  ])('the ranges of %j read "%s"', (lights, expected) => {
    expect(formatFirstLine(convertLights(...lights))).toBe(expected);
  });
});

describe('water levels', () => {
  test.each([
    ['rock', 'dry', 'Rock, always dry'],
    ['rock', 'Always dry', 'Rock, always dry'],
    ['rock', 'submerged', 'Rock, always under water'],
    ['wreck', 'part-submerged', 'Wreck, partly under water'],
    ['obstruction', 'covers', 'Obstruction, showing at low water'],
  ])('a %s that is %s reads "%s"', (type, level, expected) => {
    expect(formatMarkCard(convertMark(type, { water_level: level })).kind).toBe(expected);
  });

  test('a rock that is always dry is drawn as an islet', () => {
    const rock = convertMark('rock', { water_level: 'dry' });
    expect(drawnParts(rock, CHART_PALETTES.day).sign.image).toBe('islet');
  });

  test.each([
    { category: 'hull_showing', water_level: 'submerged' },
    { category: 'non-dangerous', water_level: 'awash' },
  ])('a wreck with %j is drawn as dangerous', (attributes) => {
    expect(convertMark('wreck', attributes)).toMatchObject({
      symbol: 'dangerousWreck',
      hasConflict: true,
    });
  });
});

describe('cardinal marks', () => {
  const EAST_COLOURS = 'black;yellow;black';
  const EAST_SIGNALS = {
    'topmark:shape': '2 cones base together',
    'light:character': 'Q',
    'light:group': '3',
  };

  test('topmark, colours and light outvote the category', () => {
    const mark = convertMark(
      'buoy_cardinal',
      { category: 'west', colour: EAST_COLOURS },
      EAST_SIGNALS,
    );
    expect(mark.topmark).toBe('east');
    expect(formatMarkCard(mark)).toMatchObject({
      kind: 'East cardinal buoy',
      warnings: [CONFLICT],
    });
  });

  test('outvoted colours are not drawn', () => {
    const mark = convertMark(
      'buoy_cardinal',
      { category: 'east', colour: 'yellow;black' },
      EAST_SIGNALS,
    );
    expect(mark).toMatchObject({ colour: 'black', pattern: 'band', hasConflict: true });
  });

  test('a tie goes to the category', () => {
    const mark = convertMark('buoy_cardinal', { category: 'west', colour: EAST_COLOURS });
    expect(mark).toMatchObject({ topmark: 'west', hasConflict: true });
  });

  test('a missing category is taken from the colours', () => {
    const mark = convertMark('beacon_cardinal', { colour: EAST_COLOURS });
    expect(mark).toMatchObject({ category: 'east', topmark: 'east', hasConflict: undefined });
  });

  test('a quick light whose group is not mapped is not a conflict', () => {
    const tags = { 'light:character': 'VQ', 'light:period': '10' };
    expect(convertMark('buoy_cardinal', { category: 'west' }, tags).hasConflict).toBeUndefined();
  });
});

test('a German card has a decimal comma in its range, but not in its light or sectors', () => {
  const mark = convertLight({
    period: '2.5',
    range: '4.5',
    sector_start: '47.5',
    sector_end: '90',
  });
  setLanguage('de');
  const details = formatMarkCard(mark).details.join('\n');
  setLanguage('en');
  expect(mark.light).toBe('Fl G 2.5s');
  expect(details).toMatch(/Tragweite 4,5.*G 047\.5°–090°/s);
});
