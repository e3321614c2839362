import { useMemo } from 'react';

import type { Bounds } from '../../../domain/chart/bounds';
import { viewportOf, type Viewport } from '../../../domain/chart/camera';
import { boundsFeature } from '../../../domain/chart/features';
import { boundsOutside } from '../../../domain/chart/uncharted';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import type { ChartEngine } from '../../../ports/chart';
import { UNCHARTED, unchartedLayers } from './style/baseLayers';
import { ceilingId } from './style/chartStyle';
import { useChartPalette } from './useChartPalette';

/** Saved areas this many screens across are uncovered, so that a pan finds them ready. */
const SCREENS = 3;

/**
 * With no tiles to be had, hatches whatever is not saved at this zoom. Left alone, the engine would
 * show bare land colour there, or enlarge an ocean chart into what looks like open water.
 */
export function UnchartedAreas({ Source, view }: Pick<ChartEngine, 'Source'> & { view: Viewport }) {
  const { chartCache } = useApp().services;
  const palette = useChartPalette();
  const { bounds } = viewportOf(view, {
    width: SCREENS * view.width,
    height: SCREENS * view.height,
  });
  // As text, so that a view that moves among the same saved areas changes nothing.
  const saved = useAppStore('chartCache', ({ reach }) =>
    reach === 'online'
      ? null
      : JSON.stringify(chartCache.savedBounds({ ...bounds, zoom: view.zoom })),
  );

  return useMemo(() => {
    const blanks = saved === null ? [] : boundsOutside(JSON.parse(saved) as Bounds[]);
    return (
      <Source
        id={UNCHARTED}
        data={{ type: 'FeatureCollection', features: blanks.map((blank) => boundsFeature(blank)) }}
        layers={unchartedLayers(palette)}
        tolerancePx={0}
        belowLayerId={ceilingId(UNCHARTED)}
      />
    );
  }, [Source, saved, palette]);
}
