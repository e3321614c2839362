import { readFileSync } from 'node:fs';

import * as z from 'zod/mini';

import { loadMarkLayers, matchesRecipe } from '../../../dev/tiles/markLayers';
import recipe from '../../../scripts/seamarks/recipe.json';
import images from '../../../src/components/organisms/chart/symbols/images.json';
import { seamarkSchema, sectorSchema, zoneSchema } from '../../../src/domain/seamarks/seamark';
import { CHART_PALETTES } from '../../../src/theme/chartPalette';
import { drawnParts } from '../../support/chartStyle';
import { formatMarkCard } from '../../support/seamarks';

const createEnum = (values) => z.enum(values.split(' '));
const colour = z.optional(createEnum('white black red green blue yellow orange grey'));
const text = z.optional(z.string());

/** The reader of release 1.0, which has an image for exactly these values. Never change it. */
const RELEASE_1_0_SCHEMA = z.object({
  kind: createEnum(
    'lateral cardinal isolatedDanger safeWater special light wreck rock obstruction mooring anchorage other',
  ),
  type: z.string(),
  category: text,
  name: text,
  minZoom: z.number(),
  symbol: createEnum(
    'can cone sphere pillar spar barrel float stake tower majorLight minorLight wreck dangerousWreck ' +
      'visibleWreck rock rockAwash dryingRock obstruction mooringBuoy mooringPost anchorage plain',
  ),
  colour,
  secondColour: colour,
  pattern: z.optional(createEnum('foot band stripe')),
  topmark: z.optional(
    createEnum('can coneUp coneDown north east south west sphere twoSpheres saltire cross diamond'),
  ),
  topmarkColour: colour,
  flare: z.optional(createEnum('red green yellow mixed')),
  colours: text,
  light: text,
  lightHeightM: z.optional(z.number()),
  lightRangeNm: z.optional(z.number()),
  sectors: text,
  fogSignal: text,
  racon: text,
  note: text,
});

const readFixture = (version) =>
  readFileSync(`test/fixtures/stored/${version}/tilesets/seamarks.ldgeojson`, 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

const selectLayer = (layer, features) =>
  features.filter(({ properties }) => matchesRecipe(layer, 14, properties));

test('the layer that release 1.0 reads holds every mark and nothing else', async () => {
  const { seamarks_v1: source } = await loadMarkLayers();
  const readableMarks = source.filter(
    ({ geometry, properties }) =>
      geometry.type === 'Point' && RELEASE_1_0_SCHEMA.safeParse(properties).success,
  );
  expect(selectLayer('seamarks_v1', source)).toEqual(readableMarks);
  expect(readableMarks.length).toBeGreaterThan(70);
});

test('the marks layer keeps the filter of recipes published with release 1.0', () => {
  expect(recipe.layers.seamarks_v1.features).toEqual({
    filter: ['>=', ['zoom'], ['get', 'minZoom']],
  });
});

test('each converted feature is in exactly one layer', async () => {
  const { seamarks_v1: source } = await loadMarkLayers();
  const selected = Object.keys(recipe.layers).flatMap((layer) => selectLayer(layer, source));
  expect([selected.length, new Set(selected).size]).toEqual([source.length, source.length]);
});

describe('a tileset of release 1.0', () => {
  const marks = readFixture('v1').map(({ properties }) => properties);

  test('is read in full', () => {
    expect(marks.map((properties) => seamarkSchema.parse(properties))).toEqual(marks);
    expect(marks).toHaveLength(4);
  });

  test('draws from bundled images', () => {
    const names = marks
      .flatMap((mark) => Object.values(drawnParts(mark, CHART_PALETTES.day)))
      .flatMap((part) => part.image ?? []);
    expect(names).toEqual(expect.arrayContaining(marks.map(({ symbol }) => symbol)));
    expect(Object.keys(images)).toEqual(expect.arrayContaining(names));
  });

  test('gives the same card', () => {
    expect(formatMarkCard(marks[2]).details.slice(0, 2)).toEqual([
      'Height 11 m · Visible 9 nm',
      'Sectors (true bearings from the sea):\nG 250°–285°, W 285°–295°, R 295°–330°',
    ]);
  });
});

test.each([
  ['seamarks_v1', seamarkSchema],
  ['zones_v1', zoneSchema],
  ['sectors_v1', sectorSchema],
])('the layer %s of release 1.1 is read in full', (layer, schema) => {
  const features = selectLayer(layer, readFixture('v1.1'));
  expect(features.length).toBeGreaterThan(2);
  for (const { properties } of features)
    expect({ ...schema.parse(properties), minZoom: properties.minZoom }).toEqual(properties);
});
