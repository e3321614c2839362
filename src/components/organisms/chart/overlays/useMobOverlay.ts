import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { lineFeature, pointFeature } from '../../../../domain/chart/features';
import type { Overlay, OverlayLayer } from '../../../../domain/chart/overlay';
import { isActive, mobPosition } from '../../../../domain/mob';
import { useAppStore } from '../../../../hooks/useAppStore';
import { followedMob } from '../../../../store/mobStore';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { useChartPalette } from '../useChartPalette';

/** Draws points that have a `name`, and lines that have a `widthPx`. */
const mobLayers = ({ danger: color, halo: haloColor }: ChartPalette): OverlayLayer[] => [
  { type: 'line', widthPx: { get: 'widthPx' }, dash: [2, 1.2], color },
  { type: 'dot', radiusPx: 11, color: haloColor },
  { type: 'symbol', symbol: 'lifebuoy', color, haloColor },
  {
    type: 'label',
    text: { get: 'name' },
    sizePx: 14,
    belowPx: 25,
    always: true,
    color,
    haloColor,
  },
];

/** Each person in the water, with a line to the boat: a bold one for the person being steered to. */
export function useMobOverlay(): Overlay {
  const { t } = useTranslation();
  const palette = useChartPalette();
  const events = useAppStore('mob', (mob) => mob.events);
  const followed = useAppStore('mob', followedMob);
  const boat = useAppStore('position', ({ fix }) => followed && fix);

  const features = useMemo(
    () =>
      events.filter(isActive).flatMap((event) => {
        const spot = mobPosition(event);
        if (!spot) return [];
        const point = t('mob.point', { number: event.number });
        const name = event.approximate ? t('chart.approximate', { point }) : point;
        const widthPx = event === followed ? 3 : 1.5;
        return [
          pointFeature(spot, { name }),
          ...(boat ? [lineFeature([spot, boat], { widthPx })] : []),
        ];
      }),
    [events, followed, boat, t],
  );
  const layers = useMemo(() => mobLayers(palette), [palette]);
  return { id: 'mob', level: 'mob', features, layers };
}
