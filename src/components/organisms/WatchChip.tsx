import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { distanceM } from '../../domain/geodesy';
import { getBoatAlarmCause, isLinkLost } from '../../domain/relay/remoteWatch';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import type { FormattedValue } from '../../presentation/quantities';
import { getExactRadiusM } from '../../store/anchorStore';
import { StatusChip } from '../molecules/StatusChip';
import { CAUSE_ICONS } from './causeIcons';

const LOOKS = {
  idle: { icon: 'shield-off-outline', tone: 'warning' },
  armed: { icon: 'anchor', tone: 'good' },
  watching: { icon: 'binoculars', tone: 'good' },
  'not-saved': { icon: 'alert-circle-outline', tone: 'warning' },
  dragging: { icon: CAUSE_ICONS.dragging, tone: 'danger' },
  'no-fix': { icon: CAUSE_ICONS['no-fix'], tone: 'danger' },
  'link-lost': { icon: CAUSE_ICONS['link-lost'], tone: 'danger' },
} as const;

function useWatchStatus(): keyof typeof LOOKS | null {
  const state = useAppStore('anchor', ({ watch }) => watch?.state);
  const cause = useAppStore('anchor', ({ watch }) => watch?.cause);
  const paired = useAppStore('pairing', ({ pairCode }) => pairCode !== null);
  const remoteWatch = useAppStore('watcher', (watcher) => watcher.remoteWatch);
  const lost = useAppStore('time', ({ monoMs }) => remoteWatch && isLinkLost(remoteWatch, monoMs));

  if (lost) return 'link-lost';
  if (remoteWatch)
    return (
      getBoatAlarmCause(remoteWatch.message) ??
      (remoteWatch.message.state === 'idle' ? 'idle' : 'watching')
    );
  if (state === 'armed') return state;
  return cause ?? (paired ? 'idle' : null);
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
  const watch = useAppStore('anchor', (anchor) => anchor.watch);
  const radius = formatDistance(useAppStore('anchor', getExactRadiusM));
  const distance = useAppStore('position', ({ fix, live }) =>
    status === 'armed' && watch && fix && live
      ? formatDistanceAndRadius(formatDistance(distanceM(watch, fix)), radius)
      : null,
  );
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
