import type { Feature } from 'geojson';
import { useMemo } from 'react';

import { useChartPalette } from '../../../components/organisms/chart/useChartPalette';
import { lineFeature, pointFeature } from '../../../domain/chart/features';
import type { Overlay, OverlayLayer } from '../../../domain/chart/overlay';
import { getActiveLeg, type ActiveRoute } from '../../../domain/navigation/activeRoute';
import { densifyPath } from '../../../domain/navigation/leg';
import { useActiveRoute } from '../../../hooks/useGuidance';

function createFeatures(route: ActiveRoute): Feature[] {
  const leg = route.finish ? null : getActiveLeg(route);
  const remaining = route.points.slice(route.targetIndex);
  return [
    ...(leg ? [lineFeature(densifyPath([leg.from, leg.to]), { role: 'leg' })] : []),
    ...(remaining.length > 1 ? [lineFeature(densifyPath(remaining), { role: 'later' })] : []),
    ...remaining.map((point, index) => pointFeature(point, { role: index ? 'later' : 'target' })),
  ];
}

/** The active leg, its target, and the legs after it. */
export function useActiveRouteOverlay(): Overlay {
  const { accent: color, halo: haloColor } = useChartPalette();
  const route = useActiveRoute();
  const features = useMemo(() => (route ? createFeatures(route) : []), [route]);
  const layers = useMemo(
    (): OverlayLayer[] => [
      { type: 'line', role: 'later', widthPx: 2, color },
      { type: 'line', role: 'leg', widthPx: 7, color: haloColor },
      { type: 'line', role: 'leg', widthPx: 4, color },
      { type: 'dot', role: 'target', radiusPx: 16, color, opacity: 0.25, haloColor: color },
      { type: 'dot', radiusPx: 4.5, color, haloColor },
    ],
    [color, haloColor],
  );
  return { id: 'active-route', level: 'track', features, layers, maxFallbackPoints: 60 };
}
