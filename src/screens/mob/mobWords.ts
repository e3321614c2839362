import type { MobEvent } from '../../domain/mob';
import { t } from '../../i18n';
import { clockText } from '../../presentation/time';

/** What the catalogue's sentences say of a point. */
export const mobWords = ({ number, at }: MobEvent) => ({
  point: t('mob.point', { number }),
  time: clockText(Date.parse(at)),
});
