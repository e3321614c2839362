import { memo, useMemo } from 'react';

import type { Overlay } from '../../../domain/chart/overlay';
import type { ChartEngine } from '../../../ports/chart';
import { ceilingId } from './style/chartStyle';
import { overlayLayers } from './style/overlayLayers';

type Props = Overlay & Pick<ChartEngine, 'Source'>;

/** Renders, and so reaches the engine, only when its own features or layers change. */
export const EngineOverlay = memo(function EngineOverlay({
  Source,
  id,
  level,
  features,
  layers,
}: Props) {
  const sourceId = `overlay-${id}`;
  const data = useMemo(() => ({ type: 'FeatureCollection' as const, features }), [features]);
  const styled = useMemo(() => overlayLayers(sourceId, layers), [sourceId, layers]);
  return <Source id={sourceId} data={data} layers={styled} belowLayerId={ceilingId(level)} />;
});
