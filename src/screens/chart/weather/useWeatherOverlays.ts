import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Viewport } from '../../../domain/chart/camera';
import { boundsFeature, pointFeature } from '../../../domain/chart/features';
import type { Overlay, OverlayLayer } from '../../../domain/chart/overlay';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useInView } from '../../../hooks/useInView';
import { useUnits } from '../../../hooks/useUnits';
import { useTheme } from '../../../theme';
import { CHART_PALETTES, type ChartPalette } from '../../../theme/chartPalette';
import { buildMarkFeatures, PILOTAGE_ZOOM, buildShadingFeatures } from './features';
import { useWeatherScene } from './useWeatherScene';

const SHADING_LAYERS: OverlayLayer[] = [{ type: 'fill', color: { get: 'shade' } }];

const WORLD_FEATURES = [boundsFeature({ west: -180, south: -85, east: 180, north: 85 })];

/** In pilotage, weather steps back behind the sea marks. */
function createMarkLayers(palette: ChartPalette, pilotage: boolean): OverlayLayer[] {
  const { halo: haloColor, accent } = palette;
  const color = pilotage ? palette.waterName : palette.ink;
  const figures = { type: 'label', text: { get: 'figure' }, sizePx: 13, color, haloColor } as const;
  return [
    { type: 'line', role: 'isobar', color, widthPx: 1.25, opacity: 0.7 },
    { ...figures, role: 'isobar', alongLine: true },
    { ...figures, role: 'centre', text: { get: 'letter' }, sizePx: 24, belowPx: -6, always: true },
    { ...figures, role: 'centre', belowPx: 13, always: true },
    {
      type: 'symbol',
      role: 'arrow',
      symbol: 'arrow',
      trueDeg: { get: 'downwindDeg' },
      scale: { get: 'scale' },
      color,
      opacity: pilotage ? 0.65 : 0.8,
    },
    { ...figures, role: 'speed', belowPx: 23 },
    { ...figures, role: 'figure' },
    { type: 'symbol', role: 'point', symbol: 'crosshair', color: accent, haloColor },
  ];
}

/** The chosen weather layer, for a chart that shows this view. */
export function useWeatherOverlays(viewport: Viewport | null): Overlay[] {
  const { t } = useTranslation();
  const { weather } = useApp().services;
  const theme = useTheme().name;
  const units = useUnits();
  const point = useAppStore('weather', (state) => state.point);
  const scene = useWeatherScene();
  const pilotage = scene !== null && scene.canvas.zoom >= PILOTAGE_ZOOM;
  const layers = useMemo(
    () => createMarkLayers(CHART_PALETTES[theme], pilotage),
    [theme, pilotage],
  );

  const landOverlay = useMemo((): Overlay => {
    const color = CHART_PALETTES[theme].shadedLand;
    return {
      id: 'shadedLand',
      level: 'land',
      features: WORLD_FEATURES,
      layers: [{ type: 'fill', color }],
    };
  }, [theme]);

  useInView(weather.keepCurrent);
  useEffect(() => void (viewport && weather.setViewport(viewport)), [weather, viewport]);

  return useMemo((): Overlay[] => {
    if (!scene) return [];
    const shading = buildShadingFeatures(scene, theme);
    const features = buildMarkFeatures(scene, units, t);
    if (point && point !== 'boat') features.push(pointFeature(point, { role: 'point' }));
    return [
      ...(shading.length > 0 ? [landOverlay] : []),
      { id: 'weatherShading', level: 'shading', features: shading, layers: SHADING_LAYERS },
      { id: 'weather', level: 'weather', features, layers },
    ];
  }, [scene, theme, units, point, layers, landOverlay, t]);
}
