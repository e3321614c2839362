import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { convertSeamarks } from '../../../scripts/seamarks/convert';
import recipe from '../../../scripts/seamarks/recipe.json';
import { createFeatureSplitter } from '../../../scripts/seamarks/splitFeatures';
import { BODIES, seamarkSchema, SIGNS } from '../../../src/domain/seamarks/seamark';
import { SEAMARK_TILESET } from '../../../src/domain/seamarks/tileset';

const feature = (properties, type = 'Point', coordinates = [10, 55]) => ({
  type: 'Feature',
  bbox: [10, 55, 10, 55],
  geometry: { type, coordinates },
  properties,
});
const NAME = 'Æbelø "N" }] \\ ⚓';
const FEATURES = [
  feature({ 'seamark:type': 'rock', name: NAME }),
  feature({ amenity: 'pub' }),
  feature({ 'seamark:type': 'fairway' }, 'LineString', [
    [10, 55],
    [11, 55],
  ]),
  feature({ 'seamark:type': 'platform' }),
];
const collection = { type: 'FeatureCollection', bbox: [0, 0, 20, 60], features: FEATURES, crs: {} };
const COMPACT = JSON.stringify(collection);

let directory;
const path = (name) => join(directory, name);
const written = () =>
  readFileSync(path('out'), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line).properties);

function convert(content) {
  writeFileSync(path('in'), content);
  return convertSeamarks(path('in'), path('out'));
}

beforeEach(() => void (directory = mkdtempSync(join(tmpdir(), 'seamarks-'))));
afterEach(() => rmSync(directory, { recursive: true }));

test.each([
  ['on one line', COMPACT],
  [
    'as Windows saves it',
    `\uFEFF${JSON.stringify(collection, null, '\t').replaceAll('\n', '\r\n')}`,
  ],
  ['one feature a line', FEATURES.map((it) => `${JSON.stringify(it)}\n\n`).join('')],
  ['as a GeoJSON text sequence', FEATURES.map((it) => `\x1e${JSON.stringify(it)}\n`).join('')],
])('an extract %s converts, and the report says what was skipped and why', async (_, text) => {
  expect((await convert(text)).split('\n').map((line) => line.trim())).toEqual([
    'Converted: 2',
    '1  rock',
    '1  platform (plain symbol)',
    'Skipped: 2',
    '1  no seamark:type tag; first at feature 2',
    '1  fairway: a line or area of a type that the chart does not draw; first at feature 3',
  ]);
  expect(written()).toMatchObject([{ name: NAME, symbol: 'rock' }, { symbol: 'plain' }]);
});

test('it makes no difference where the chunks end', () => {
  for (let size = 1; size < 40; size += 1) {
    const { push } = createFeatureSplitter();
    expect(COMPACT.match(new RegExp(`.{1,${size}}`, 'g')).flatMap(push)).toEqual(FEATURES);
  }
});

test.each([
  [/cut short on line 1/, COMPACT.slice(0, -40)],
  [/osmium export/, '<?xml version="1.0"?><osm/>'],
  [/line 3 is not valid JSON/, `{"features": [\n${JSON.stringify(FEATURES[0])},\n{"type": oops}]}`],
  [/no sea marks[^]*export GeoJSON/, '{"version": 0.6, "elements": [{"type": "node"}]}'],
  [/no sea marks/, ''],
  [/UTF-8/, Buffer.from(`\uFEFF${COMPACT}`, 'utf16le')],
  [/PBF, run `osmium export`/, Buffer.from('\0\0\0\x0d\n\tOSMHeader\x18\x9c', 'latin1')],
])('a bad extract is refused with %s, and the earlier output stays', async (message, content) => {
  writeFileSync(path('out'), 'earlier');
  await expect(convert(content)).rejects.toThrow(message);
  expect(readFileSync(path('out'), 'utf8')).toBe('earlier');
  expect(readdirSync(directory).sort()).toEqual(['in', 'out']);
});

test('an endless object is refused, and the input is never overwritten', async () => {
  await expect(convert(`{"note": "${'x'.repeat(17e6)}`)).rejects.toThrow('over 16 MB');
  await expect(convertSeamarks(path('in'), path('in'))).rejects.toThrow('would overwrite');
});

test('a missing output directory is named', async () => {
  writeFileSync(path('in'), COMPACT);
  await expect(convertSeamarks(path('in'), path('missing/out'))).rejects.toThrow(
    `the output directory ${path('missing')} does not exist`,
  );
});

test('a closed way that osmium exports as a line and as an area is converted once', async () => {
  const ring = [
    [10, 55],
    [11, 55],
    [11, 56],
    [10, 55],
  ];
  const features = [
    { type: 'LineString', coordinates: ring },
    { type: 'MultiPolygon', coordinates: [[[ring[1], ring[0], ring[2], ring[1]]]] },
  ].map((geometry) => ({ ...feature({ 'seamark:type': 'light_major' }), geometry }));
  expect(await convert(JSON.stringify({ features }))).toContain('light_major: a second copy');
  expect(written()).toHaveLength(1);
});

test('the synthetic marks cover every symbol', async () => {
  expect(await convertSeamarks('dev/tiles/marks.geojson', path('out'))).toContain('Skipped: 0');
  const symbols = written().flatMap(
    (properties) => seamarkSchema.safeParse(properties).data?.symbol ?? [],
  );
  expect(new Set(symbols)).toEqual(new Set([...BODIES, ...SIGNS]));
});

test('the recipe makes the layers and zooms that the app reads', () => {
  const { layers, minZoom, maxZoom } = SEAMARK_TILESET;
  expect(Object.keys(recipe.layers)).toEqual(Object.values(layers));
  for (const layer of Object.values(recipe.layers))
    expect(layer).toMatchObject({ minzoom: minZoom, maxzoom: maxZoom });
});
