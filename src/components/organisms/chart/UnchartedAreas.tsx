import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bounds } from '../../../domain/chart/bounds';
import { viewportOf, type Viewport } from '../../../domain/chart/camera';
import { boundsFeature } from '../../../domain/chart/features';
import type { OverlayLayer } from '../../../domain/chart/overlay';
import { getComplementBounds, createOutlineFeatures } from '../../../domain/chart/uncharted';
import { BANDS, type ViewedArea } from '../../../domain/chartCache/cells';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import type { ChartEngine } from '../../../ports/chart';
import { EngineOverlay } from './EngineOverlay';
import { UNCHARTED, unchartedLayers } from './style/baseLayers';
import { ceilingId } from './style/chartStyle';
import { useChartPalette } from './useChartPalette';

/** Saved areas are looked up across this many screen widths, so that a pan finds them unhatched. */
const LOOKUP_SCREENS = 3;

/** The saved cells of `area`, or null while tiles arrive promptly. The array changes only when its content does. */
function useSavedBounds(area: ViewedArea | null): Bounds[] | null {
  const { chartCache } = useApp().services;
  const json = useAppStore('chartCache', ({ reachability, isServerSlow }) => {
    const mayLackTiles = reachability !== 'online' || isServerSlow;
    return JSON.stringify(area && mayLackTiles ? chartCache.listSavedBounds(area) : null);
  });
  return useMemo(() => JSON.parse(json) as Bounds[] | null, [json]);
}

/**
 * While tiles cannot be loaded, hatches whatever is not saved at this zoom, and outlines what is saved
 * at a closer one. Otherwise the engine would show land colour there, or enlarge an ocean tile into
 * what looks like open water. While the server is only slow, the hatching lies under the water, so
 * that it hides no tile that does arrive.
 */
export function UnchartedAreas({ Source, view }: Pick<ChartEngine, 'Source'> & { view: Viewport }) {
  const { t } = useTranslation();
  const palette = useChartPalette();
  const { bounds } = viewportOf(view, {
    width: LOOKUP_SCREENS * view.width,
    height: LOOKUP_SCREENS * view.height,
  });
  const isOnline = useAppStore('chartCache', ({ reachability }) => reachability === 'online');
  const hatchLevel = useAppStore('chartCache', ({ isServerSlow }) =>
    isOnline && isServerSlow ? 'land' : UNCHARTED,
  );
  const closerZoom = BANDS.coastal.minZoom;
  const drawnCells = useSavedBounds({ ...bounds, zoom: view.zoom });
  const closerCells = useSavedBounds(
    !isOnline && view.zoom < closerZoom ? { ...bounds, zoom: closerZoom } : null,
  );

  const hatching = useMemo(() => {
    const blanks = drawnCells ? getComplementBounds(drawnCells) : [];
    return (
      <Source
        id={UNCHARTED}
        data={{ type: 'FeatureCollection', features: blanks.map((blank) => boundsFeature(blank)) }}
        layers={unchartedLayers(palette)}
        tolerancePx={0}
        belowLayerId={ceilingId(hatchLevel)}
      />
    );
  }, [Source, drawnCells, palette, hatchLevel]);
  const features = useMemo(
    () => createOutlineFeatures(closerCells ?? [], drawnCells ?? []),
    [closerCells, drawnCells],
  );
  const layers = useMemo(
    (): OverlayLayer[] => [
      { type: 'line', widthPx: 2, color: palette.ink },
      {
        type: 'label',
        text: t('offline.savedCloser'),
        sizePx: 14,
        color: palette.ink,
        haloColor: palette.halo,
      },
    ],
    [palette, t],
  );

  return (
    <>
      {hatching}
      {features.length > 0 && (
        <EngineOverlay
          Source={Source}
          id="saved-areas"
          level="weather"
          features={features}
          layers={layers}
        />
      )}
    </>
  );
}
