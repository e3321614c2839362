import { useTranslation } from 'react-i18next';

import { isWatching } from '../../../domain/anchor/watch';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatDuration } from '../../../presentation/time';

const LOOKS = {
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
  const seen = useAppStore(
    'pairing',
    ({ lastRemoteSeen }) => status === 'silent' && lastRemoteSeen,
  );
  const age = useAppStore('time', ({ nowMs }) =>
    seen ? formatDuration((nowMs - Date.parse(seen)) / 1000) : '',
  );
  return {
    ...LOOKS[status],
    status,
    title: t(`pairing.status.${status}.title`),
    body:
      status === 'waiting' && !isArmed
        ? t('pairing.status.provisional')
        : t(`pairing.status.${status}.body`, { age }),
  };
}
