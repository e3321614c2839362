import type { Feature } from 'geojson';
import { useMemo } from 'react';

import { useChartPalette } from '../../../components/organisms/chart/useChartPalette';
import type { Viewport } from '../../../domain/chart/camera';
import { lineFeature, pointFeature } from '../../../domain/chart/features';
import { fromMercator } from '../../../domain/chart/mercator';
import type { Overlay, OverlayLayer } from '../../../domain/chart/overlay';
import type { DetailedLine } from '../../../domain/track/detailedLine';
import {
  getLineWindow,
  placeArrows,
  selectPolylines,
  type LineWindow,
} from '../../../domain/track/lineWindow';
import { useAppStore } from '../../../hooks/useAppStore';

const EMPTY_WINDOW: LineWindow = { x: 0, y: 0, zoom: 0, halfSidePx: 0 };

function createFeatures(line: DetailedLine, window: LineWindow): Feature[] {
  const polylines = selectPolylines(line, window);
  const arrows = placeArrows(polylines, window);
  return [
    ...polylines.map((points) => lineFeature(points.map(fromMercator))),
    ...arrows.map((arrow) => pointFeature(arrow, { trueDeg: arrow.trueDeg })),
  ];
}

/** The part of the shown track around the view. It is sent again only when that window changes. */
export function useShownTrackOverlay(view: Viewport | null): Overlay {
  const { shownTrack: color, halo: haloColor } = useChartPalette();
  const line = useAppStore('shownTrack', (state) => state.line);
  const { x, y, zoom, halfSidePx } =
    line && view
      ? getLineWindow(view.center, view.zoom, Math.hypot(view.width, view.height))
      : EMPTY_WINDOW;
  const features = useMemo(
    () => (line ? createFeatures(line, { x, y, zoom, halfSidePx }) : []),
    [line, x, y, zoom, halfSidePx],
  );
  const layers = useMemo(
    (): OverlayLayer[] => [
      { type: 'line', widthPx: 5, color: haloColor },
      { type: 'line', widthPx: 2.5, color },
      { type: 'symbol', symbol: 'arrow', trueDeg: { get: 'trueDeg' }, scale: 1.15, color },
    ],
    [color, haloColor],
  );
  return { id: 'shown-track', level: 'track', features, layers, maxFallbackPoints: 60 };
}
