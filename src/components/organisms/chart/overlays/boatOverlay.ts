import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { boatFeatures, type BoatPlot } from '../../../../domain/chart/boat';
import type { Overlay, OverlayLayer } from '../../../../domain/chart/overlay';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { useChartPalette } from '../useChartPalette';

const createBoatLayers = (
  { boat: color, halo: haloColor, ink, paints }: ChartPalette,
  lastPositionLabel: string,
): OverlayLayer[] => [
  { type: 'fill', role: 'accuracy', color, opacity: 0.12 },
  { type: 'line', role: 'accuracy', color, widthPx: 1, opacity: 0.5 },
  { type: 'line', role: 'vector', color: haloColor, widthPx: 4, opacity: 0.6 },
  { type: 'line', role: 'vector', color, widthPx: 2 },
  { type: 'dot', role: 'minute', color, radiusPx: 2.8 },
  {
    type: 'symbol',
    role: 'hull',
    symbol: 'boat',
    scale: 1.2,
    trueDeg: { get: 'trueDeg' },
    color,
    haloColor,
  },
  { type: 'dot', role: 'hull', color: haloColor, radiusPx: 2 },
  { type: 'dot', role: 'spot', color, radiusPx: 8, haloColor },
  { type: 'dot', role: 'last', color: paints.grey, radiusPx: 7, haloColor: ink },
  {
    type: 'label',
    role: 'last',
    text: lastPositionLabel,
    sizePx: 12,
    belowPx: 20,
    always: true,
    color: ink,
    haloColor,
  },
];

/** Memoized, so that a moving boat sends the engine nothing but its features. */
export function useBoatLayers(): OverlayLayer[] {
  const { t } = useTranslation();
  const palette = useChartPalette();
  return useMemo(() => createBoatLayers(palette, t('chart.lastPosition')), [palette, t]);
}

export function createBoatOverlay(boat: BoatPlot | null, layers: OverlayLayer[]): Overlay {
  return { id: 'boat', level: 'boat', features: boat ? boatFeatures(boat) : [], layers };
}
