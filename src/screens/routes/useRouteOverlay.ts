import { useMemo } from 'react';

import { useChartPalette } from '../../components/organisms/chart/useChartPalette';
import { lineFeature, pointFeature } from '../../domain/chart/features';
import type { Overlay, OverlayLayer } from '../../domain/chart/overlay';
import { densifyPath } from '../../domain/navigation/leg';
import type { RoutePoint } from '../../domain/navigation/route';

/** With more points, numbered discs would hide the line. */
const MAX_NUMBERED_POINTS = 99;

export function useRouteOverlay(points: RoutePoint[], selectedIndex: number | null): Overlay {
  const { accent: color, halo: haloColor } = useChartPalette();
  const features = useMemo(() => {
    const selected = selectedIndex === null ? undefined : points[selectedIndex];
    const role = points.length <= MAX_NUMBERED_POINTS ? 'numbered' : 'plain';
    return [
      ...(points.length > 1 ? [lineFeature(densifyPath(points))] : []),
      ...(selected ? [pointFeature(selected, { role: 'selected' })] : []),
      ...points.map((point, index) => pointFeature(point, { role, number: String(index + 1) })),
    ];
  }, [points, selectedIndex]);
  const layers = useMemo(
    (): OverlayLayer[] => [
      { type: 'line', widthPx: 6, color: haloColor },
      { type: 'line', widthPx: 3, color },
      { type: 'dot', role: 'selected', radiusPx: 22, color, opacity: 0.3, haloColor: color },
      { type: 'dot', role: 'plain', radiusPx: 4, color, haloColor },
      { type: 'dot', role: 'numbered', radiusPx: 11, color, haloColor },
      { type: 'label', role: 'numbered', text: { get: 'number' }, sizePx: 13, color: haloColor },
    ],
    [color, haloColor],
  );
  return { id: 'route', level: 'anchor', features, layers, maxFallbackPoints: MAX_NUMBERED_POINTS };
}
