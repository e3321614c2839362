import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { convertSeamarks } from '../../scripts/seamarks/convert';
import images from '../../src/components/organisms/chart/symbols/images.json';
import { CHART_PALETTES } from '../../src/theme/chartPalette';
import { drawnParts } from '../support/chartStyle';
import { referencePath } from './data';

const EXTRACT = referencePath('seamarks', 'sf-bay-osm-lit-marks.geojson');
const { day } = CHART_PALETTES;

let marks;

beforeAll(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'seamarks-'));
  await convertSeamarks(EXTRACT, join(folder, 'out'));
  const lines = readFileSync(join(folder, 'out'), 'utf8').trimEnd().split('\n');
  rmSync(folder, { recursive: true });
  marks = JSON.parse(readFileSync(EXTRACT, 'utf8')).features.map((osm, index) => {
    const { geometry, properties } = JSON.parse(lines[index]);
    const tag = (key) => osm.properties[`seamark:${key}`];
    return {
      osm,
      geometry,
      tag,
      own: (key) => tag(`${tag('type')}:${key}`),
      drawn: drawnParts(properties, day),
    };
  });
});

test('all 81 lit marks of San Francisco Bay keep their place and draw from bundled images', () => {
  expect(marks).toHaveLength(81);
  for (const { osm, geometry, tag, drawn } of marks) {
    expect(geometry).toEqual(osm.geometry);
    expect(drawn.body.image).toMatch(
      tag('type').startsWith('buoy') ? /^pillar$/ : /^(stake|tower)$/,
    );
    for (const { image } of Object.values(drawn).filter((part) => part.image))
      expect(images).toHaveProperty(image);
  }
});

test('the lateral marks follow region B: red to starboard, green to port', () => {
  const getColours = (category) =>
    marks
      .filter(({ own }) => own('category') === category)
      .map(({ drawn }) => [drawn.body.color, drawn.pattern?.color]);
  const { red, green } = day.paints;
  expect(getColours('starboard')).toEqual(Array(36).fill([red, undefined]));
  expect(getColours('port')).toEqual(Array(28).fill([green, undefined]));
  expect(getColours('preferred_channel_starboard')).toEqual([[green, red]]);
});

test('each mark shows its mapped topmark or daymark, and no other', () => {
  const IMAGES = {
    square: 'top-can',
    'triangle, point up': 'top-coneUp',
    rhombus: 'top-diamond',
    sphere: 'top-sphere',
  };
  expect(marks.map(({ drawn }) => drawn.topmark?.image)).toEqual(
    marks.map(({ tag }) => IMAGES[tag('topmark:shape') ?? tag('daymark:shape')]),
  );
});

test('the sea buoy is drawn as safe water', () => {
  expect(marks.find(({ tag }) => tag('name') === 'SF').drawn).toMatchObject({
    label: 'SF\nMo(A) 8s',
    body: { color: day.paints.red },
    pattern: { image: 'pillar-stripe', color: day.paints.white },
    topmark: { image: 'top-sphere' },
  });
});

test('each label reads back as the mapped light, beside a flare of its colour', () => {
  const COLOURS = { R: 'red', G: 'green', Y: 'yellow' };
  for (const { tag, drawn } of marks) {
    const [, character, group, letter, period] = /^(\w+)(?:\((.+)\))? (?:(\w) )?([\d.]+)s$/m.exec(
      drawn.label,
    );
    expect([character, group, COLOURS[letter] ?? 'white', Number(period)]).toEqual([
      tag('light:character'),
      tag('light:group'),
      tag('light:colour'),
      Number(tag('light:period')),
    ]);
    expect(drawn.flare.color).toBe(day.flares[COLOURS[letter] ?? 'yellow']);
  }
});
