import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { CAUSE_ICONS } from '../../../components/organisms/causeIcons';
import {
  getBoatAlarmCause,
  isLinkLost,
  type RemoteWatchState,
} from '../../../domain/relay/remoteWatch';
import type { BoatMessage } from '../../../domain/relay/wire';
import { useAppStore } from '../../../hooks/useAppStore';

function getCalloutProps(message: BoatMessage, t: TFunction): ComponentProps<typeof Callout> {
  const cause = getBoatAlarmCause(message);
  if (cause) {
    const title = t(`alarm.title.${cause}`);
    return message.state === 'alarm'
      ? { title, tone: 'danger', icon: 'bell-ring-outline', body: t('pairing.watching.alarm') }
      : { title, icon: 'bell-sleep-outline', body: t('pairing.watching.acknowledged') };
  }
  const state = message.state === 'idle' ? 'idle' : 'armed';
  return {
    title: t(`pairing.watching.${state}.title`),
    body: t(`pairing.watching.${state}.body`),
    ...(state === 'armed' && { tone: 'good', icon: 'shield-check-outline' }),
  };
}

/** The boat's alarm state, unless its last word is too old to go by. */
export function RemoteState({
  remoteWatch,
  late,
}: {
  remoteWatch: RemoteWatchState;
  late: boolean;
}) {
  const { t } = useTranslation();
  const lost = useAppStore('time', ({ monoMs }) => isLinkLost(remoteWatch, monoMs));
  const connected = useAppStore('device', (device) => device.connected);

  if (!late) return <Callout {...getCalloutProps(remoteWatch.message, t)} />;
  return (
    <Callout
      icon={CAUSE_ICONS['link-lost']}
      tone={lost ? 'danger' : 'warning'}
      title={t(lost ? 'alarm.title.link-lost' : 'pairing.watching.waiting')}
      body={t(`pairing.watching.${connected ? (lost ? 'lost' : 'late') : 'offline'}`)}
    />
  );
}
