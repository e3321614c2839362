import { router } from 'expo-router';

import { distanceM } from '../../domain/geodesy';
import { getBoatAlarmCause, isLinkLost } from '../../domain/relay/remoteWatch';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { formatDistance } from '../../presentation/quantities';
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

/** How the watch stands, in either role. While all is well aboard it gives the distance. */
export function WatchChip() {
  const watchStatus = useWatchStatus();
  const isUnsaved = useAppStore('readiness', ({ issues }) => issues.includes('notSaved'));
  const isHealthy = watchStatus === 'armed' || watchStatus === 'watching';
  const status = isHealthy && isUnsaved ? 'not-saved' : watchStatus;
  const watch = useAppStore('anchor', (anchor) => anchor.watch);
  const distance = useAppStore('position', ({ fix, live }) =>
    status === 'armed' && watch && fix && live
      ? ` ${formatDistance(distanceM(watch, fix)).text}`
      : '',
  );
  if (!status) return null;

  const text = t(`anchor.chip.${status}`) + distance;
  return (
    <StatusChip
      {...LOOKS[status]}
      text={text}
      label={t('anchor.chip.label', { status: text })}
      onPress={() => router.navigate('/anchor')}
    />
  );
}
