import { useTranslation } from 'react-i18next';

import { getZone, type SwingArea } from '../../../domain/anchor/zone';
import { distanceM } from '../../../domain/geodesy';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';

/** Why a watch on `area` would ring with the boat where it is. Null if it would not. */
export function useOutsideWarning(area: SwingArea | null): { title: string; body: string } | null {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const boat = useAppStore('anchor', (anchor) => anchor.boatPosition);
  if (!area || !boat) return null;

  const zone = getZone(area, { ...boat, accM: null });
  if (zone === 'sector') return { title: t('alarm.title.sector'), body: t('anchor.sector.rings') };
  if (zone !== 'outside') return null;
  return {
    title: t('anchor.outside.title'),
    body: t('anchor.outside.body', {
      distance: formatDistance(distanceM(area, boat)).text,
      radius: formatDistance(area.radiusM).text,
    }),
  };
}
