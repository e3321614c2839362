import { useMemo } from 'react';

import { useChartPalette } from '../../components/organisms/chart/useChartPalette';
import { lineFeature, pointFeature } from '../../domain/chart/features';
import type { Overlay, OverlayLayer } from '../../domain/chart/overlay';
import { useAppStore } from '../../hooks/useAppStore';

/** Marks what the card is about, and joins it to the boat. It lies under the sea marks. */
export function usePickOverlay(): Overlay {
  const { accent: color, halo: haloColor } = useChartPalette();
  const pick = useAppStore('chart', (chart) => chart.pick);
  const boat = useAppStore('position', ({ fix }) => pick && fix);

  const features = useMemo(() => {
    if (!pick) return [];
    const spot = pointFeature(pick.position, { role: pick.mark ? 'mark' : 'place' });
    return boat ? [lineFeature([pick.position, boat]), spot] : [spot];
  }, [pick, boat]);
  const layers = useMemo(
    (): OverlayLayer[] => [
      { type: 'line', widthPx: 1.8, dash: [3, 2], color },
      { type: 'dot', role: 'mark', radiusPx: 19, color, opacity: 0.25, haloColor: color },
      { type: 'symbol', role: 'place', symbol: 'crosshair', color, haloColor },
    ],
    [color, haloColor],
  );
  return { id: 'pick', level: 'track', features, layers };
}
