import type { Feature } from 'geojson';

/** From the bottom up. Water lies over `land`, the coastline over `shading`, sea marks over `track`. */
export const OVERLAY_LEVELS = [
  'land',
  'shading',
  'weather',
  'track',
  'anchor',
  'mob',
  'boat',
] as const;

export type OverlayLevel = (typeof OVERLAY_LEVELS)[number];

/** One value for the whole layer, or the name of a property that each feature carries. */
export type PerFeature<Value> = Value | { get: string };

/** Each is about 24 pixels across, centred on its position, and points up. */
export type OverlaySymbol = 'boat' | 'arrow' | 'anchor' | 'lifebuoy' | 'crosshair' | 'tide';

interface LayerBase {
  /** Draws only the features whose `role` property is this. */
  role?: string;
  color: PerFeature<string>;
  opacity?: number;
}

/** Polygons. */
interface FillLayer extends LayerBase {
  type: 'fill';
}

/** Lines, and the edges of polygons. */
interface LineLayer extends LayerBase {
  type: 'line';
  widthPx: PerFeature<number>;
  /** Dash and gap, in line widths. */
  dash?: [number, number];
}

/** Points. */
interface DotLayer extends LayerBase {
  type: 'dot';
  radiusPx: PerFeature<number>;
  haloColor?: string;
}

/** Points. */
interface SymbolLayer extends LayerBase {
  type: 'symbol';
  symbol: OverlaySymbol;
  /** The true direction that it points in, however the chart is turned. Upright if absent. */
  trueDeg?: PerFeature<number>;
  scale?: PerFeature<number>;
  haloColor?: string;
}

/** Points, or lines with `alongLine`. A label gives way where it would cover another. */
interface LabelLayer extends LayerBase {
  type: 'label';
  text: PerFeature<string>;
  sizePx: number;
  /** How far below its position the middle of the text is; negative is above. */
  belowPx?: number;
  alongLine?: boolean;
  /** Never gives way. */
  always?: boolean;
  haloColor?: string;
}

export type OverlayLayer = FillLayer | LineLayer | DotLayer | SymbolLayer | LabelLayer;

/**
 * Something drawn on the chart. Keep `features` and `layers` the same objects until they change:
 * only what has changed is sent to the chart engine.
 */
export interface Overlay {
  id: string;
  level: OverlayLevel;
  features: Feature[];
  /** From the bottom up. */
  layers: OverlayLayer[];
  /** The fallback chart makes a view of each point, so it draws only this many of those in sight. */
  maxFallbackPoints?: number;
}

/** The types of geometry that a layer draws, with their `Multi` forms. */
export function shapesOf(layer: OverlayLayer): string[] {
  const onLine = layer.type === 'label' && layer.alongLine;
  const shapes = { fill: ['Polygon'], line: ['LineString', 'Polygon'] };
  const simple =
    layer.type === 'fill' || layer.type === 'line'
      ? shapes[layer.type]
      : [onLine ? 'LineString' : 'Point'];
  return simple.flatMap((shape) => [shape, `Multi${shape}`]);
}

export const draws = (layer: OverlayLayer, { geometry, properties }: Feature): boolean =>
  (!layer.role || layer.role === properties?.role) && shapesOf(layer).includes(geometry.type);
