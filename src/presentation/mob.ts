import type { MobEvent } from '../domain/mob';
import type { LengthUnit } from '../domain/settings';
import { t } from '../i18n';
import type { PositionState } from '../store/positionStore';
import { formatDistance } from './quantities';
import { formatClock } from './time';

/** The values of the `point` and `time` placeholders in the MOB texts. */
export const formatMobEvent = ({ number, at }: MobEvent) => ({
  point: t('mob.point', { number }),
  time: formatClock(Date.parse(at)),
});

/** Why the MOB point may be wrong. */
export function formatPositionWarning(event: MobEvent, lengthUnit: LengthUnit): string | null {
  const { lat, approximate, errorM } = event;
  if (lat === null) return t('mob.noPosition', formatMobEvent(event));
  if (!approximate) return null;
  if (errorM === null) return t('mob.approximate.unconfirmed');
  return t('mob.approximate.error', { distance: formatDistance(errorM, lengthUnit).text });
}

/** Why the boat's own position may be wrong. */
export function formatFixWarning(
  { fix, live }: PositionState,
  hasRange: boolean,
  lengthUnit: LengthUnit,
): string | null {
  if (!live || !fix) return t(hasRange ? 'mob.noFix' : 'mob.noRange');
  if (fix.quality === 'good') return null;
  if (fix.quality === 'unconfirmed') return t('mob.unconfirmedFix');
  return t('mob.coarseFix', { distance: formatDistance(fix.accM, lengthUnit).text });
}
