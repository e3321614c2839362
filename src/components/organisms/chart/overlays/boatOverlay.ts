import { boatFeatures, type BoatPlot } from '../../../../domain/chart/boat';
import type { Overlay, OverlayLayer } from '../../../../domain/chart/overlay';
import { t } from '../../../../i18n';
import type { ChartPalette } from '../../../../theme/chartPalette';

const drawBoat = ({ boat: color, halo: haloColor, ink, paints }: ChartPalette): OverlayLayer[] => [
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
    text: t('chart.lastPosition'),
    sizePx: 12,
    belowPx: 20,
    always: true,
    color: ink,
    haloColor,
  },
];

/** The same layers each time, so that a moving boat sends the engine nothing but its features. */
const layersByPalette = new WeakMap<ChartPalette, OverlayLayer[]>();

export function boatOverlay(boat: BoatPlot | null, palette: ChartPalette): Overlay {
  const layers = layersByPalette.get(palette) ?? drawBoat(palette);
  layersByPalette.set(palette, layers);
  return { id: 'boat', level: 'boat', features: boat ? boatFeatures(boat) : [], layers };
}
