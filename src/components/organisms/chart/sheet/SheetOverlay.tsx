import type { Feature, Geometry, Position } from 'geojson';
import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { isWithinBounds, lonNear } from '../../../../domain/chart/bounds';
import { project, type Viewport } from '../../../../domain/chart/camera';
import type { Point } from '../../../../domain/chart/mercator';
import {
  draws,
  type Overlay,
  type OverlayLayer,
  type PerFeature,
} from '../../../../domain/chart/overlay';
import { disc, HALO_WIDTH } from '../symbols/drawing';
import { OVERLAY_DRAWINGS } from '../symbols/drawings';
import { Inked } from '../symbols/Inked';
import { SheetText } from './SheetText';

/** A geometry as lists of positions: one for each point, line or ring. */
function runsOf(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    case 'GeometryCollection':
      return [];
  }
}

/** Moves a run as a whole to the view's side of 180°, so that it is never torn apart. */
function projectRun(view: Viewport, run: Position[]): Point[] {
  const [middleLon = 0] = run[Math.floor(run.length / 2)] ?? [];
  const shift = lonNear(middleLon, view.center.lon) - middleLon;
  return run.map(([lon = 0, lat = 0]) => project(view, { lat, lon: lon + shift }));
}

const pathOf = (runs: Point[][]): string =>
  runs
    .map((run) => `M${run.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');

function drawFeature(layer: OverlayLayer, { geometry, properties }: Feature, view: Viewport) {
  const read = <Value extends string | number>(given: PerFeature<Value>): Value =>
    typeof given === 'object' ? properties?.[given.get] : given;
  const runs = runsOf(geometry).flatMap((run) => (run.length > 0 ? [projectRun(view, run)] : []));
  const color = read(layer.color);

  if (layer.type === 'fill') return <Path d={pathOf(runs)} fill={color} fillRule="evenodd" />;
  if (layer.type === 'line') {
    const width = read(layer.widthPx);
    return (
      <Path
        d={pathOf(runs)}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinejoin="round"
        strokeLinecap={layer.dash ? 'butt' : 'round'}
        strokeDasharray={layer.dash?.map((widths) => widths * width)}
      />
    );
  }

  const rim = layer.haloColor ? { color: layer.haloColor, width: HALO_WIDTH } : undefined;
  return runs.map((run, index) => {
    const { x = 0, y = 0 } = run[Math.floor(run.length / 2)] ?? {};
    if (layer.type === 'dot')
      return (
        <Inked
          key={index}
          drawing={{ fill: disc(x, y, read(layer.radiusPx)) }}
          color={color}
          rim={rim}
        />
      );
    if (layer.type === 'label')
      return (
        <SheetText
          key={index}
          x={x}
          y={y + (layer.belowPx ?? 0)}
          size={layer.sizePx}
          color={color}
          haloColor={layer.haloColor}
          anchor="middle"
        >
          {String(read(layer.text))}
        </SheetText>
      );
    const turn = layer.trueDeg === undefined ? 0 : read(layer.trueDeg) - view.bearingDeg;
    return (
      <G
        key={index}
        transform={`translate(${x} ${y}) rotate(${turn}) scale(${read(layer.scale ?? 1)})`}
      >
        <Inked drawing={OVERLAY_DRAWINGS[layer.symbol]} color={color} rim={rim} />
      </G>
    );
  });
}

type Props = Pick<Overlay, 'features' | 'layers' | 'maxFallbackPoints'> & { view: Viewport };

function selectFeatures({ features, view, maxFallbackPoints }: Props): Feature[] {
  if (maxFallbackPoints === undefined) return features;
  let pointCount = 0;
  return features.filter(({ geometry }) => {
    if (geometry.type !== 'Point') return true;
    if (pointCount >= maxFallbackPoints) return false;
    const [lon = 0, lat = 0] = geometry.coordinates;
    const isInSight = isWithinBounds({ lat, lon }, view.bounds);
    if (isInSight) pointCount += 1;
    return isInSight;
  });
}

export const SheetOverlay = memo(function SheetOverlay(props: Props) {
  const { layers, view } = props;
  const features = selectFeatures(props);
  return layers.map((layer, layerIndex) => (
    <G key={layerIndex} fillOpacity={layer.opacity} strokeOpacity={layer.opacity}>
      {features.map(
        (feature, index) =>
          draws(layer, feature) && <G key={index}>{drawFeature(layer, feature, view)}</G>,
      )}
    </G>
  ));
});
