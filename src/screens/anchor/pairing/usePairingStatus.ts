import { useTranslation } from 'react-i18next';

import { isWatching } from '../../../domain/anchor/watch';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatDuration } from '../../../presentation/time';
import { hasWatcherJoined } from '../../../store/pairingStore';

const STATUS_STYLES = {
  waiting: { icon: 'cellphone-link', tone: 'primary' },
  listening: { icon: 'cellphone-check', tone: 'good' },
  silent: { icon: 'cellphone-off', tone: 'warning' },
  unreachable: { icon: 'cloud-off-outline', tone: 'warning' },
  refused: { icon: 'alert-outline', tone: 'danger' },
} as const;

/** Whether a watcher would hear this boat's alarm, in words. */
export function usePairingStatus() {
  const { t } = useTranslation();
  const status = useAppStore('pairing', (pairing) => pairing.status);
  const isArmed = useAppStore('anchor', ({ watch }) => isWatching(watch));
  const lastSeenAt = useAppStore(
    'pairing',
    ({ lastRemoteSeen }) => status === 'silent' && lastRemoteSeen,
  );
  const age = useAppStore('time', ({ nowMs }) =>
    lastSeenAt ? formatDuration((nowMs - Date.parse(lastSeenAt)) / 1000) : '',
  );
  // After a restart, the status is unknown until the relay's first response.
  const isChecking = useAppStore('pairing', hasWatcherJoined) && status === 'waiting';
  const body =
    status === 'waiting' && !isArmed
      ? t('pairing.status.provisional')
      : t(`pairing.status.${status}.body`, { age });
  return {
    ...STATUS_STYLES[status],
    status,
    title: t(isChecking ? 'pairing.join.checking' : `pairing.status.${status}.title`),
    body: isChecking ? undefined : body,
  };
}
