import { useMemo } from 'react';

import { lineFeature } from '../domain/chart/features';
import type { Overlay, OverlayLayer } from '../domain/chart/overlay';
import type { LatLon } from '../domain/geodesy';
import { GAP_DASH } from '../domain/track/line';
import { useTheme } from '../theme';
import { CHART_PALETTES } from '../theme/chartPalette';
import { useAppStore } from './useAppStore';

const toLineFeatures = (points: LatLon[] = []) => (points.length > 1 ? [lineFeature(points)] : []);

/**
 * The line of the track being recorded. It comes in parts, so that the long one is sent to
 * the chart only once in 200 points, and a fix moves just the last leg, which ends at the boat.
 */
export function useTrackOverlays(): Overlay[] {
  const color = CHART_PALETTES[useTheme().name].track;
  const simplified = useAppStore('tracks', ({ line }) => line?.simplified);
  const recent = useAppStore('tracks', ({ line }) => line?.recent);
  const bridges = useAppStore('tracks', ({ line }) => line?.bridges);
  const lastPoint = useAppStore('tracks', ({ line, underWay }) => underWay && line?.recent.at(-1));
  const boatFix = useAppStore('position', ({ fix }) =>
    lastPoint && fix?.quality === 'good' ? fix : null,
  );

  const layers = useMemo((): OverlayLayer[] => [{ type: 'line', color, widthPx: 3 }], [color]);
  const older = useMemo(() => simplified?.flatMap(toLineFeatures) ?? [], [simplified]);
  const newer = useMemo(() => toLineFeatures(recent), [recent]);
  const leg = useMemo(
    () => toLineFeatures(lastPoint && boatFix ? [lastPoint, boatFix] : []),
    [lastPoint, boatFix],
  );

  const gaps = useMemo(
    (): Overlay => ({
      id: 'track-gaps',
      level: 'track',
      features: bridges?.flatMap(toLineFeatures) ?? [],
      layers: [{ type: 'line', color, widthPx: 2.5, dash: GAP_DASH }],
    }),
    [bridges, color],
  );

  return useMemo(
    () => [
      gaps,
      ...Object.entries({ older, newer, leg }).map(([part, features]): Overlay => ({
        id: `track-${part}`,
        level: 'track',
        features,
        layers,
      })),
    ],
    [gaps, older, newer, leg, layers],
  );
}
