import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { CAUSE_ICONS } from '../../../components/organisms/causeIcons';
import {
  getReportedAlarmSubject,
  isReportedAlarmResolved,
} from '../../../domain/relay/remoteAlarms';
import {
  getLinkLossCause,
  getMessageAgeMs,
  isLate,
  isLinkLost,
  type RemoteWatchState,
} from '../../../domain/relay/remoteWatch';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatDuration, formatElapsed } from '../../../presentation/time';

interface Props {
  remoteWatch: RemoteWatchState;
}

function LinkWarning({ remoteWatch }: Props) {
  const { t } = useTranslation();
  const monoMs = useAppStore('time', (time) => time.monoMs);
  const isConnected = useAppStore('device', (device) => device.connected);
  const isRelayReachable = useAppStore('watcher', (watcher) => watcher.isRelayReachable);
  const isLost = isLinkLost(remoteWatch, monoMs);
  const snoozeMs = (remoteWatch.linkQuietUntilMs ?? monoMs) - monoMs;
  const sentences = [
    t(`alarm.linkLost.${getLinkLossCause(isRelayReachable, isConnected)}`, {
      duration: formatDuration(getMessageAgeMs(remoteWatch, monoMs) / 1000),
    }),
    !isLost && t('pairing.watching.late'),
    snoozeMs > 0 && t('pairing.watching.snoozed', { time: formatElapsed(snoozeMs / 1000) }),
  ];
  return (
    <Callout
      icon={CAUSE_ICONS['link-lost']}
      tone={isLost ? 'danger' : 'warning'}
      title={t(isLost ? 'alarm.title.link-lost' : 'pairing.watching.waiting')}
      body={sentences.filter(Boolean).join(' ')}
    />
  );
}

/** The boat's alarm state. While its messages are late, only an alarm is still shown. */
export function RemoteState({ remoteWatch }: Props) {
  const { t } = useTranslation();
  const isMessageLate = useAppStore('time', ({ monoMs }) => isLate(remoteWatch, monoMs));
  const isResolved = useAppStore('time', ({ monoMs }) =>
    isReportedAlarmResolved(remoteWatch, monoMs),
  );
  const { state } = remoteWatch.message;
  const subject = getReportedAlarmSubject(remoteWatch);
  const title =
    subject && t(isResolved ? `alarm.resolved.${subject}.title` : `alarm.title.${subject}`);

  if (isMessageLate) {
    return (
      <>
        {title && (
          <Callout
            tone="danger"
            icon="bell-ring-outline"
            title={t('alarm.lastReport', { title })}
          />
        )}
        <LinkWarning remoteWatch={remoteWatch} />
      </>
    );
  }
  if (title && state === 'alarm') {
    return (
      <Callout
        tone="danger"
        icon="bell-ring-outline"
        title={title}
        body={t('pairing.watching.alarm')}
      />
    );
  }
  if (title) {
    return (
      <Callout icon="bell-sleep-outline" title={title} body={t('pairing.watching.acknowledged')} />
    );
  }
  if (state === 'idle') {
    return (
      <Callout title={t('pairing.watching.idle.title')} body={t('pairing.watching.idle.body')} />
    );
  }
  return (
    <Callout
      tone="good"
      icon="shield-check-outline"
      title={t('pairing.watching.armed.title')}
      body={t('pairing.watching.armed.body')}
    />
  );
}
