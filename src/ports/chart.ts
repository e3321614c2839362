import type {
  LayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from '@mapbox/mapbox-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, ReactNode, Ref } from 'react';

import type { Camera } from '../domain/chart/camera';
import type { Point } from '../domain/chart/mercator';

/** Where an engine gets its tiles and glyphs. */
export interface ChartTiles {
  base: VectorSourceSpecification;
  seamarks: VectorSourceSpecification | null;
  glyphs: string;
}

export interface ChartImage {
  /** A PNG as a data URL. */
  url: string;
  /** Image pixels to a screen point. */
  scale: number;
  /** A signed distance field, which a layer can colour and outline. */
  sdf: boolean;
}

export interface SurfaceHandle {
  moveTo(camera: Camera, durationMs: number): void;
  /** What these layers have drawn within a square around a point on the screen. */
  featuresAt(pixel: Point, reachPx: number, layerIds: string[]): Promise<Feature[]>;
}

export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  chartStyle: StyleSpecification;
  images: Record<string, ChartImage>;
  initialCamera: Camera;
  /** Fingers can pan and zoom it. They never turn or tilt it. */
  interactive: boolean;
  /** Where the provider's own logo goes, from the bottom left corner, and its tint at night. */
  logo: { left: number; bottom: number; tint: string | null };
  /** The style has loaded, so the surface can be shown and moved. */
  onReady(): void;
  /** For every frame of a move. */
  onMove(camera: Camera, byHand: boolean): void;
  /** The camera is at rest, and all that could be loaded is drawn. */
  onDrawn?(): void;
  onPress(pixel: Point): void;
  onLongPress(pixel: Point): void;
  /** `Source` elements. */
  children: ReactNode;
}

export interface SourceProps {
  id: string;
  data: FeatureCollection;
  /** From the bottom up. */
  layers: LayerSpecification[];
  /** A layer of the style, which these go directly under. */
  belowLayerId: string;
  /** How far the engine may move a line to simplify it. */
  tolerancePx: number;
}

/** A renderer of the Mapbox style language. */
export interface ChartEngine {
  tiles: ChartTiles;
  /** The room that the provider's own logo takes, if it draws one. */
  logoWidthPx: number;
  Surface: ComponentType<SurfaceProps>;
  Source: ComponentType<SourceProps>;
}

export interface ChartPort {
  /** Loads the engine on first use. Null if it cannot run, as with no access token. */
  load(): Promise<ChartEngine | null>;
}
