import type { Feature } from 'geojson';
import { memo, useMemo } from 'react';

import { draws, type Overlay } from '../../../domain/chart/overlay';
import type { ChartEngine } from '../../../ports/chart';
import { ceilingId } from './style/chartStyle';
import { overlayLayers } from './style/overlayLayers';

type Props = Overlay & Pick<ChartEngine, 'Source'>;

/** At the engines' own 0.375, an anchor circle shows corners. */
const USUAL_TOLERANCE_PX = 0.1;

const NOTHING: Feature[] = [];

/** Renders, and so reaches the engine, only when its own features or layers change. */
const OverlaySource = memo(function OverlaySource({ Source, id, level, features, layers }: Props) {
  const data = useMemo(() => ({ type: 'FeatureCollection' as const, features }), [features]);
  const styled = useMemo(() => overlayLayers(id, layers), [id, layers]);
  // Simplifying would open cracks between shaded areas that share an edge.
  const tolerancePx = level === 'shading' ? 0 : USUAL_TOLERANCE_PX;
  return (
    <Source
      id={id}
      tolerancePx={tolerancePx}
      data={data}
      layers={styled}
      belowLayerId={ceilingId(level)}
    />
  );
});

function OverlayPart({ labels, features, layers, ...source }: Props & { labels: boolean }) {
  const partLayers = useMemo(
    () => layers.filter(({ type }) => (type === 'label') === labels),
    [layers, labels],
  );
  const partFeatures = useMemo(
    () => features.filter((feature) => partLayers.some((layer) => draws(layer, feature))),
    [features, partLayers],
  );
  if (partLayers.length === 0) return null;
  // Remove an empty label source: a tile that was waiting for glyphs could still draw its old label.
  if (labels && partFeatures.length === 0) return null;
  return (
    <OverlaySource
      {...source}
      layers={partLayers}
      features={partFeatures.length > 0 ? partFeatures : NOTHING}
    />
  );
}

/**
 * Labels get a source of their own. An engine may hold back all of a source until its glyphs come,
 * and a MOB marker must show on a phone that has never had them.
 */
export const EngineOverlay = memo(function EngineOverlay({ id, ...overlay }: Props) {
  return (
    <>
      <OverlayPart {...overlay} id={`overlay-${id}`} labels={false} />
      <OverlayPart {...overlay} id={`overlay-${id}-labels`} labels />
    </>
  );
});
