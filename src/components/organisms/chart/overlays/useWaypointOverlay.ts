import { useMemo } from 'react';

import { pointFeature } from '../../../../domain/chart/features';
import type { Overlay, OverlayLayer } from '../../../../domain/chart/overlay';
import { useAppStore } from '../../../../hooks/useAppStore';
import { shortenName } from '../../../../presentation/navigation';
import { useChartPalette } from '../useChartPalette';

/** Every saved waypoint. It depends on neither the boat nor the view, so a fix re-sends none. */
export function useWaypointOverlay(): Overlay {
  const { accent: color, halo: haloColor } = useChartPalette();
  const waypoints = useAppStore('waypoints', ({ items }) => items);
  const features = useMemo(
    () => waypoints.map((waypoint) => pointFeature(waypoint, { name: shortenName(waypoint.name) })),
    [waypoints],
  );
  const layers = useMemo(
    (): OverlayLayer[] => [
      { type: 'dot', radiusPx: 6, color, haloColor },
      { type: 'dot', radiusPx: 2.5, color: haloColor },
      { type: 'label', text: { get: 'name' }, sizePx: 13, belowPx: 18, color, haloColor },
    ],
    [color, haloColor],
  );
  return { id: 'waypoints', level: 'track', features, layers, maxFallbackPoints: 60 };
}
