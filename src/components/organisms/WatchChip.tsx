import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getReportedAlarmSubject } from '../../domain/relay/remoteAlarms';
import { isLinkLost } from '../../domain/relay/remoteWatch';
import { useAppStore } from '../../hooks/useAppStore';
import { useBoatSwing } from '../../hooks/useSwing';
import { useUnits } from '../../hooks/useUnits';
import type { FormattedValue } from '../../presentation/quantities';
import { isAnchorIdle } from '../../store/anchorStore';
import { StatusChip } from '../molecules/StatusChip';
import { CAUSE_ICONS } from './causeIcons';

const LOOKS = {
  idle: { icon: 'shield-off-outline', tone: 'warning' },
  armed: { icon: 'anchor', tone: 'good' },
  watching: { icon: 'binoculars', tone: 'good' },
  'not-saved': { icon: 'alert-circle-outline', tone: 'warning' },
  dragging: { icon: CAUSE_ICONS.dragging, tone: 'danger' },
  sector: { icon: CAUSE_ICONS.dragging, tone: 'danger' },
  'no-fix': { icon: CAUSE_ICONS['no-fix'], tone: 'danger' },
  'link-lost': { icon: CAUSE_ICONS['link-lost'], tone: 'danger' },
} as const;

function useWatchStatus(): keyof typeof LOOKS | null {
  const boatStatus = useAppStore('anchor', ({ watch, isSectorAlarm }) => {
    if (watch?.cause === 'dragging' && isSectorAlarm) return 'sector';
    return watch?.state === 'armed' ? 'armed' : watch?.cause;
  });
  const hasIdleAnchor = useAppStore('anchor', isAnchorIdle);
  const hasWatcher = useAppStore('pairing', ({ lastRemoteSeen }) => lastRemoteSeen !== null);
  const remoteWatch = useAppStore('watcher', (watcher) => watcher.remoteWatch);
  const isLost = useAppStore(
    'time',
    ({ monoMs }) => remoteWatch && isLinkLost(remoteWatch, monoMs),
  );

  if (isLost) return 'link-lost';
  if (remoteWatch) {
    const isIdle = remoteWatch.message.state === 'idle';
    return getReportedAlarmSubject(remoteWatch) ?? (isIdle ? 'idle' : 'watching');
  }
  return boatStatus ?? (hasIdleAnchor || hasWatcher ? 'idle' : null);
}

/** `25 / 55 m`. The distance has its own unit only where that differs from the radius's. */
function formatDistanceAndRadius(distance: FormattedValue, radius: FormattedValue): string {
  return `${distance.unit === radius.unit ? distance.digits : distance.text} / ${radius.text}`;
}

/** The status of the watch, in either role. On an armed boat it is the distance and the radius. */
export function WatchChip() {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const watchStatus = useWatchStatus();
  const isUnsaved = useAppStore('readiness', ({ issues }) => issues.includes('notSaved'));
  const isHealthy = watchStatus === 'armed' || watchStatus === 'watching';
  const status = isHealthy && isUnsaved ? 'not-saved' : watchStatus;
  const { area, distM, isLive } = useBoatSwing();
  const distance =
    status === 'armed' && area && isLive
      ? formatDistanceAndRadius(formatDistance(distM), formatDistance(area.radiusM))
      : null;
  if (!status) return null;

  const statusText = t(`anchor.chip.${status}`);
  return (
    <StatusChip
      {...LOOKS[status]}
      text={distance ?? statusText}
      label={
        distance
          ? t('anchor.chip.armedLabel', { distance })
          : t('anchor.chip.label', { status: statusText })
      }
      onPress={() => router.navigate('/anchor')}
    />
  );
}
