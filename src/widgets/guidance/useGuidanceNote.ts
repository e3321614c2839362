import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useActiveRoute, useGuidanceValue } from '../../hooks/useGuidance';
import { useFixStatus } from '../useFixStatus';

/** The most urgent of: a poor fix, the arrival, the offer of Next, and the side to steer. */
export function useGuidanceNote(): { note: string | null; warn?: boolean } {
  const { t } = useTranslation();
  const { card } = useFixStatus();
  const finish = useActiveRoute()?.finish;
  const isPastTarget = useAppStore('navigation', (navigation) => navigation.isPastTarget);
  const steer = useGuidanceValue((guidance) => guidance.steer);
  if (card.note) return card;
  if (finish) return { note: t(`navigation.finish.${finish}`) };
  if (isPastTarget) return { note: t('navigation.pastTarget'), warn: true };
  return { note: steer && t(`navigation.steer.${steer}`) };
}
