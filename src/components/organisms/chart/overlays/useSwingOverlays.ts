import { useMemo } from 'react';

import { getSectorOutline } from '../../../../domain/anchor/sector';
import { sliceTrail, type TrailPoint } from '../../../../domain/anchor/trail';
import type { WatchState } from '../../../../domain/anchor/watch';
import type { SwingArea } from '../../../../domain/anchor/zone';
import {
  circleFeature,
  createPolygonFeature,
  lineFeature,
  pointFeature,
} from '../../../../domain/chart/features';
import type { Overlay } from '../../../../domain/chart/overlay';
import { useAppStore } from '../../../../hooks/useAppStore';
import { useSwingArea, type Swing } from '../../../../hooks/useSwing';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { useChartPalette } from '../useChartPalette';

const MINUTE_MS = 60_000;

/** The trail fades in steps, by its age in minutes. */
const TRAIL_STEPS = [
  { role: 'oldest', minAgeMin: 120, maxAgeMin: Infinity, opacity: 0.2 },
  { role: 'older', minAgeMin: 20, maxAgeMin: 120, opacity: 0.35 },
  { role: 'recent', minAgeMin: 5, maxAgeMin: 20, opacity: 0.6 },
  { role: 'newest', minAgeMin: -Infinity, maxAgeMin: 5, opacity: 1 },
];

function createAreaOverlay(area: SwingArea, state: WatchState, palette: ChartPalette): Overlay {
  const { radiusM, sector } = area;
  const color = {
    idle: palette.ink,
    armed: palette.anchor,
    alarm: palette.danger,
    acknowledged: palette.danger,
  }[state];
  return {
    id: 'swing-circle',
    level: 'anchor',
    features: [
      circleFeature(area, radiusM, { role: 'circle' }),
      pointFeature(area, { role: 'anchor' }),
      ...(sector
        ? [createPolygonFeature(getSectorOutline(area, radiusM, sector), { role: 'sector' })]
        : []),
    ],
    layers: [
      { type: 'fill', role: 'circle', color, opacity: state === 'idle' ? 0.05 : 0.12 },
      { type: 'fill', role: 'sector', color: palette.danger, opacity: 0.3 },
      { type: 'line', role: 'sector', color: palette.danger, widthPx: 2 },
      state === 'idle'
        ? { type: 'line', role: 'circle', color, widthPx: 1.5, dash: [4, 3] }
        : { type: 'line', role: 'circle', color, widthPx: 2.5 },
      { type: 'symbol', role: 'anchor', symbol: 'anchor', color, haloColor: palette.halo },
    ],
  };
}

const createTrailOverlay = (
  trail: TrailPoint[],
  nowMs: number,
  palette: ChartPalette,
): Overlay => ({
  id: 'swing-trail',
  level: 'track',
  features: TRAIL_STEPS.flatMap(({ role, minAgeMin, maxAgeMin }) => {
    const part = sliceTrail(trail, nowMs, minAgeMin * MINUTE_MS, maxAgeMin * MINUTE_MS);
    return part.length > 1 ? lineFeature(part, { role }) : [];
  }),
  layers: TRAIL_STEPS.map(({ role, opacity }) => ({
    type: 'line',
    role,
    color: palette.boat,
    widthPx: 2,
    opacity,
  })),
});

/**
 * An anchor with its circle, its sector and the boat's trail, for any chart. The circle is dashed
 * while idle. The trail fades with its age at `referenceMs`, which defaults to now.
 */
export function useSwingOverlays(
  { area, state, trail }: Pick<Swing, 'area' | 'state' | 'trail'>,
  referenceMs?: number,
): Overlay[] {
  const palette = useChartPalette();
  const minute = useAppStore('time', ({ nowMs }) => Math.floor((referenceMs ?? nowMs) / MINUTE_MS));
  const { lat, lon, radiusM, sector } = area ?? { lat: 0, lon: 0, radiusM: null };
  const areaOverlays = useMemo(
    () =>
      radiusM === null ? [] : [createAreaOverlay({ lat, lon, radiusM, sector }, state, palette)],
    [lat, lon, radiusM, sector, state, palette],
  );
  const trailOverlays = useMemo(
    () => (trail.length > 0 ? [createTrailOverlay(trail, minute * MINUTE_MS, palette)] : []),
    [trail, minute, palette],
  );
  return useMemo(() => [...trailOverlays, ...areaOverlays], [trailOverlays, areaOverlays]);
}

/** This boat's own. */
export function useAnchorOverlays(): Overlay[] {
  const area = useSwingArea();
  const state = useAppStore('anchor', ({ watch }) => watch?.state ?? 'idle');
  const trail = useAppStore('anchor', (anchor) => anchor.trail);
  return useSwingOverlays({ area, state, trail });
}
