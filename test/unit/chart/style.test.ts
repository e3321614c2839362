import { validate } from '@mapbox/mapbox-gl-style-spec';
import { PNG } from 'pngjs';

import { CATALOGUE } from '../../../scripts/chartSymbols/catalogue';
import { renderSymbol } from '../../../scripts/chartSymbols/render';
import { unchartedLayers } from '../../../src/components/organisms/chart/style/baseLayers';
import { ceilingId, chartStyle } from '../../../src/components/organisms/chart/style/chartStyle';
import { overlayLayers } from '../../../src/components/organisms/chart/style/overlayLayers';
import images from '../../../src/components/organisms/chart/symbols/images.json';
import {
  getZonePatternImage,
  ZONE_PATTERNS,
} from '../../../src/components/organisms/chart/symbols/zoneDrawings';
import { OVERLAY_LEVELS } from '../../../src/domain/chart/overlay';
import { PACK_FONTS } from '../../../src/domain/chartCache/packStyle';
import { CHART_PALETTES, hatchImage } from '../../../src/theme/chartPalette';
import { drawnParts, TILES } from '../../support/chartStyle';
import { convertMark } from '../../support/seamarks';

const color = { get: 'color' };
const EVERY_KIND_OF_LAYER = [
  { type: 'fill', color, role: 'zone', opacity: 0.2 },
  { type: 'line', color, widthPx: { get: 'width' }, dash: [2, 1] },
  { type: 'dot', color: 'red', radiusPx: 3, haloColor: 'white' },
  { type: 'symbol', color, symbol: 'arrow', trueDeg: { get: 'deg' }, scale: { get: 'scale' } },
  { type: 'label', color, text: { get: 'text' }, sizePx: 12, belowPx: 6, alongLine: true },
  { type: 'label', color, text: 'Words', sizePx: 12, always: true },
];

function fullStyle(palette) {
  const style = chartStyle(TILES, palette);
  const empty = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
  return {
    ...style,
    sources: { ...style.sources, uncharted: empty, overlay: empty },
    layers: [
      ...style.layers,
      ...unchartedLayers(palette),
      ...overlayLayers('overlay', EVERY_KIND_OF_LAYER),
    ],
  };
}

test.each(Object.entries(CHART_PALETTES))(
  'the %s layers meet the style specification',
  (_, palette) => {
    expect(validate(fullStyle(palette))).toEqual([]);
    expect(validate(chartStyle({ ...TILES, seamarks: null }, palette))).toEqual([]);
  },
);

test('the themes differ only in paint, and use only the fonts that packs hold', () => {
  const [day, ...others] = Object.values(CHART_PALETTES).map((palette) => {
    const style = fullStyle(palette);
    return { ...style, layers: style.layers.map((layer) => ({ ...layer, paint: null })) };
  });
  expect(others).toEqual([day, day]);
  for (const { layout } of day.layers.filter((layer) => layer.layout?.['text-field']))
    expect(Object.values(PACK_FONTS)).toContainEqual(layout['text-font']);
});

test('overlays stack in the same order on the chart as on the plotting sheet', () => {
  const ids = chartStyle(TILES, CHART_PALETTES.day).layers.map(({ id }) => id);
  const ceilings = OVERLAY_LEVELS.map(ceilingId);
  expect(ids.filter((id) => ceilings.includes(id))).toEqual(ceilings);
});

test('the base layers use the layer names of Mapbox Streets v8', () => {
  const { layers } = chartStyle(TILES, CHART_PALETTES.day);
  const names = layers
    .filter(({ source }) => source === 'base')
    .map((layer) => layer['source-layer']);
  expect(new Set(names)).toEqual(
    new Set(['water', 'road', 'structure', 'building', 'natural_label', 'place_label']),
  );
});

test('the land overlay level is between the background and the water', () => {
  const ids = chartStyle(TILES, CHART_PALETTES.day).layers.map(({ id }) => id);
  expect(ids.slice(0, 3)).toEqual(['land', ceilingId('land'), 'water']);
});

test('no colour in Red has green or blue above 80', () => {
  const colours = JSON.stringify(CHART_PALETTES.red).match(/#\w{6}/g);
  const glaring = colours.filter((hex) => Math.max(...Buffer.from(hex.slice(3), 'hex')) > 80);
  expect(colours.length).toBeGreaterThan(20);
  expect(glaring).toEqual([]);
});

test.each(Object.entries(CHART_PALETTES))(
  'in %s, flares and hatching show against the water',
  (_, palette) => {
    const channels = (hex) => [...Buffer.from(hex.slice(1), 'hex')];
    const apart = (hex) =>
      Math.max(...channels(hex).map((value, at) => Math.abs(value - channels(palette.water)[at])));
    expect(
      [...Object.values(palette.flares), palette.hatch].filter((hex) => apart(hex) < 32),
    ).toEqual([]);
  },
);

test('cardinal and isolated danger marks differ from each other by shape alone', () => {
  const kinds = [
    ...['north', 'east', 'south', 'west'].map((category) => ['cardinal', category]),
    ['isolated_danger'],
  ];
  const outlines = ['buoy', 'beacon'].flatMap((form) =>
    kinds.map(([kind, category]) => {
      const mark = convertMark(`${form}_${kind}`, { category });
      const { body, topmark } = drawnParts(mark, CHART_PALETTES.red);
      return images[body.image].url + images[topmark.image].url;
    }),
  );
  expect(new Set(outlines).size).toBe(10);
});

describe('at the 1 nm scale, which is zoom 11', () => {
  const litBuoy = convertMark('buoy_lateral', {}, { 'light:colour': 'red' });
  const drawBuoy = (zoom) => drawnParts(litBuoy, CHART_PALETTES.day, zoom);

  test('flares are not drawn', () => {
    expect([11, 12].map((zoom) => 'flare' in drawBuoy(zoom))).toEqual([false, true]);
  });

  test('symbols are under half their full size', () => {
    expect(drawBuoy(11).body.size).toBeLessThan(drawBuoy(13).body.size / 2);
  });
});

test('the bundled images are those of the drawings; if not, run `npm run chart-symbols`', () => {
  const pixels = ({ url }) => PNG.sync.read(Buffer.from(url.split(',')[1], 'base64')).data;
  expect(Object.keys(images)).toEqual([
    ...Object.values(CHART_PALETTES).map(hatchImage),
    ...Object.values(CHART_PALETTES).flatMap((palette) =>
      Object.keys(ZONE_PATTERNS).map((name) => getZonePatternImage(name, palette)),
    ),
    ...Object.keys(CATALOGUE),
  ]);
  const stale = Object.keys(CATALOGUE).filter((name) => {
    const [bundled, fresh] = [images[name], renderSymbol(CATALOGUE[name])].map(pixels);
    // Processors round an edge sample differently.
    return (
      bundled.length !== fresh.length || fresh.some((value, at) => (value - bundled[at]) ** 2 > 64)
    );
  });
  expect(stale).toEqual([]);
});
