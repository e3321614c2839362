import type { MobEvent } from '../../domain/mob';
import { t } from '../../i18n';
import { formatClock } from '../../presentation/time';

/** What the catalogue's sentences say of a point. */
export const mobWords = ({ number, at }: MobEvent) => ({
  point: t('mob.point', { number }),
  time: formatClock(Date.parse(at)),
});
