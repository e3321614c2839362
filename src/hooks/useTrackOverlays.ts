import { useMemo } from 'react';

import { lineFeature } from '../domain/chart/features';
import type { Overlay, OverlayLayer } from '../domain/chart/overlay';
import { GOOD_ACCURACY_M } from '../domain/fix/fix';
import type { LatLon } from '../domain/geodesy';
import { useTheme } from '../theme';
import { CHART_PALETTES } from '../theme/chartPalette';
import { useAppStore } from './useAppStore';

const lineIfAny = (points: LatLon[] = []) => (points.length > 1 ? [lineFeature(points)] : []);

/**
 * The line of the track being recorded. It comes in three parts, so that the long one is sent to
 * the chart only once in 200 points, and a fix moves just the last leg, which ends at the boat.
 */
export function useTrackOverlays(): Overlay[] {
  const color = CHART_PALETTES[useTheme().name].track;
  const settled = useAppStore('tracks', ({ line }) => line?.settled);
  const recent = useAppStore('tracks', ({ line }) => line?.recent);
  const last = useAppStore('tracks', ({ line, underWay }) => underWay && line?.recent.at(-1));
  const boat = useAppStore('position', ({ fix }) =>
    last && (fix?.accM ?? 0) <= GOOD_ACCURACY_M ? fix : null,
  );

  const layers = useMemo((): OverlayLayer[] => [{ type: 'line', color, widthPx: 3 }], [color]);
  const older = useMemo(() => settled?.flatMap(lineIfAny) ?? [], [settled]);
  const newer = useMemo(() => lineIfAny(recent), [recent]);
  const leg = useMemo(() => lineIfAny(last && boat ? [last, boat] : []), [last, boat]);

  return useMemo(
    () =>
      Object.entries({ older, newer, leg }).map(([part, features]) => ({
        id: `track-${part}`,
        level: 'track',
        features,
        layers,
      })),
    [older, newer, leg, layers],
  );
}
