import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { isPositionLive } from '../../domain/anchor/boatPosition';
import { distanceM } from '../../domain/geodesy';
import { getReportedAlarmSubject, isReportedAlarmResolved } from '../../domain/relay/remoteAlarms';
import { isLinkLost, type RemoteWatchState } from '../../domain/relay/remoteWatch';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppStorePair } from '../../hooks/useAppStorePair';
import { useUnits } from '../../hooks/useUnits';
import type { FormattedValue } from '../../presentation/quantities';
import { getBoatAlarmSubject, getSwingArea, isAnchorIdle } from '../../store/anchorStore';
import { hasWatcherJoined } from '../../store/pairingStore';
import { StatusChip } from '../molecules/StatusChip';
import { CAUSE_ICONS } from './causeIcons';

const CHIP_STYLES = {
  idle: { icon: 'shield-off-outline', tone: 'warning' },
  armed: { icon: 'anchor', tone: 'good' },
  watching: { icon: 'binoculars', tone: 'good' },
  'not-saved': { icon: 'alert-circle-outline', tone: 'warning' },
  alarm: { icon: 'bell-ring-outline', tone: 'warning' },
  dragging: { icon: CAUSE_ICONS.dragging, tone: 'danger' },
  sector: { icon: CAUSE_ICONS.dragging, tone: 'danger' },
  'no-fix': { icon: CAUSE_ICONS['no-fix'], tone: 'danger' },
  'link-lost': { icon: CAUSE_ICONS['link-lost'], tone: 'danger' },
} as const;

type WatchStatus = keyof typeof CHIP_STYLES;

function getRemoteStatus(remoteWatch: RemoteWatchState, monoMs: number): WatchStatus {
  if (isLinkLost(remoteWatch, monoMs)) return 'link-lost';
  if (isReportedAlarmResolved(remoteWatch, monoMs)) return 'alarm';
  const isIdle = remoteWatch.message.state === 'idle';
  return getReportedAlarmSubject(remoteWatch) ?? (isIdle ? 'idle' : 'watching');
}

function useWatchStatus(): WatchStatus | null {
  const boatStatus = useAppStore('anchor', (anchor) =>
    anchor.watch?.state === 'armed' ? 'armed' : getBoatAlarmSubject(anchor),
  );
  const hasIdleAnchor = useAppStore('anchor', isAnchorIdle);
  const hasWatcher = useAppStore('pairing', hasWatcherJoined);
  const remoteWatch = useAppStore('watcher', (watcher) => watcher.remoteWatch);
  const remoteStatus = useAppStore(
    'time',
    ({ monoMs }) => remoteWatch && getRemoteStatus(remoteWatch, monoMs),
  );
  return remoteStatus ?? boatStatus ?? (hasIdleAnchor || hasWatcher ? 'idle' : null);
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
  const distance = useAppStorePair('anchor', 'time', (anchor, { nowMs, monoMs }) => {
    const area = getSwingArea(anchor);
    const position = anchor.boatPosition;
    if (status !== 'armed' || !area || !position || !isPositionLive(position, nowMs, monoMs))
      return null;
    return formatDistanceAndRadius(
      formatDistance(distanceM(area, position)),
      formatDistance(area.radiusM),
    );
  });
  if (!status) return null;

  const statusText = t(`anchor.chip.${status}`);
  return (
    <StatusChip
      {...CHIP_STYLES[status]}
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
