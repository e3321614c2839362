import type { LayerSpecification, StyleSpecification } from '@mapbox/mapbox-gl-style-spec';

import type { OverlayLevel } from '../../../../domain/chart/overlay';
import type { ChartTiles } from '../../../../ports/chart';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { nameLayers, shoreLayers, UNCHARTED, waterLayer } from './baseLayers';
import { createSeamarkLayers } from './seamarkLayers';
import { createSectorLayers } from './sectorLayers';
import { createZoneLayers } from './zoneLayers';

type Level = OverlayLevel | typeof UNCHARTED;

/** The hidden layer that a level's overlays go under, in whatever order they come and go. */
export const ceilingId = (level: Level): string => `ceiling-${level}`;

const ceiling = (level: Level): LayerSpecification => ({
  id: ceilingId(level),
  type: 'background',
  layout: { visibility: 'none' },
});

/** Themes differ only in paint, so all of them draw from the same tiles, glyphs and images. */
export const chartStyle = (
  { base, seamarks, glyphs }: ChartTiles,
  palette: ChartPalette,
): StyleSpecification => ({
  version: 8,
  glyphs,
  // A fade from Day would light up the cockpit after Red has been chosen.
  transition: { duration: 0, delay: 0 },
  sources: { base, ...(seamarks && { seamarks }) },
  layers: [
    // The tiles hold water, and land is whatever they leave bare.
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    ceiling('land'),
    waterLayer(palette),
    ceiling(UNCHARTED),
    ceiling('shading'),
    ...shoreLayers(palette),
    ...(seamarks ? [...createZoneLayers(palette), ...createSectorLayers(palette)] : []),
    ...nameLayers(palette),
    ceiling('weather'),
    ceiling('track'),
    ...(seamarks ? createSeamarkLayers(palette) : []),
    ceiling('anchor'),
    ceiling('mob'),
    ceiling('boat'),
  ],
});
