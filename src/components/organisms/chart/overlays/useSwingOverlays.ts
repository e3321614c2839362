import { useMemo } from 'react';

import { getExactRadiusM } from '../../../../store/anchorStore';
import { useChartPalette } from '../useChartPalette';
import { trailBetween, type TrailPoint } from '../../../../domain/anchor/trail';
import type { SwingCircle, WatchState } from '../../../../domain/anchor/watch';
import { circleFeature, lineFeature, pointFeature } from '../../../../domain/chart/features';
import type { Overlay } from '../../../../domain/chart/overlay';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { useAppStore } from '../../../../hooks/useAppStore';

const MINUTE_MS = 60_000;

/** The trail fades in steps, by its age in minutes. */
const FADES = [
  { role: 'night', from: 120, to: Infinity, opacity: 0.2 },
  { role: 'hours', from: 20, to: 120, opacity: 0.35 },
  { role: 'lately', from: 5, to: 20, opacity: 0.6 },
  { role: 'now', from: -Infinity, to: 5, opacity: 1 },
];

function circleOverlay(circle: SwingCircle, state: WatchState, palette: ChartPalette): Overlay {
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
      circleFeature(circle, circle.radiusM, { role: 'circle' }),
      pointFeature(circle, { role: 'anchor' }),
    ],
    layers: [
      { type: 'fill', role: 'circle', color, opacity: state === 'idle' ? 0.05 : 0.12 },
      state === 'idle'
        ? { type: 'line', role: 'circle', color, widthPx: 1.5, dash: [4, 3] }
        : { type: 'line', role: 'circle', color, widthPx: 2.5 },
      { type: 'symbol', role: 'anchor', symbol: 'anchor', color, haloColor: palette.halo },
    ],
  };
}

const trailOverlay = (trail: TrailPoint[], monoMs: number, palette: ChartPalette): Overlay => ({
  id: 'swing-trail',
  level: 'track',
  features: FADES.flatMap(({ role, from, to }) => {
    const part = trailBetween(trail, monoMs, from * MINUTE_MS, to * MINUTE_MS);
    return part.length > 1 ? lineFeature(part, { role }) : [];
  }),
  layers: FADES.map(({ role, opacity }) => ({
    type: 'line',
    role,
    color: palette.boat,
    widthPx: 2,
    opacity,
  })),
});

export interface Swing {
  circle: SwingCircle | null;
  /** The circle is dashed while idle, and in the colour of danger once it has rung. */
  state: WatchState;
  trail?: TrailPoint[];
}

/** An anchor with its circle and the boat's fading trail, for any chart. */
export function useSwingOverlays({ circle, state, trail }: Swing): Overlay[] {
  const palette = useChartPalette();
  const minute = useAppStore('time', ({ monoMs }) => Math.floor(monoMs / MINUTE_MS));
  const { lat, lon, radiusM } = circle ?? { lat: 0, lon: 0, radiusM: null };
  const ring = useMemo(
    () => (radiusM === null ? [] : [circleOverlay({ lat, lon, radiusM }, state, palette)]),
    [lat, lon, radiusM, state, palette],
  );
  const wake = useMemo(
    () => (trail?.length ? [trailOverlay(trail, minute * MINUTE_MS, palette)] : []),
    [trail, minute, palette],
  );
  return useMemo(() => [...wake, ...ring], [wake, ring]);
}

/** This boat's own. */
export function useAnchorOverlays(): Overlay[] {
  const watch = useAppStore('anchor', (anchor) => anchor.watch);
  const trail = useAppStore('anchor', (anchor) => anchor.trail);
  const radiusM = useAppStore('anchor', getExactRadiusM);
  const circle = watch && { lat: watch.lat, lon: watch.lon, radiusM };
  return useSwingOverlays({ circle, state: watch?.state ?? 'idle', trail });
}
