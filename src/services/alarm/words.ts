import { t } from '../../i18n';
import { showDistance } from '../../presentation/quantities';
import type { Ringing } from '../../store/alarmStore';

/** What an alarm says, on its screen and in its notification. */
export function alarmWords({ source, cause, distM }: Ringing) {
  const distance = distM === null ? null : showDistance(distM).text;
  const wording = cause === 'dragging' ? 'alarm.distance' : 'alarm.lastDistance';
  return {
    title: t(`alarm.title.${cause}`),
    detail: cause === 'link-lost' ? t('alarm.linkLost') : t(`alarm.${source}.${cause}`),
    distance: distance === null ? null : t(wording, { distance }),
  };
}
