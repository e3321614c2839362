import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { CAUSE_ICONS } from '../../../components/organisms/causeIcons';
import { isWatching } from '../../../domain/anchor/watch';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocationRemedy } from '../../../hooks/useLocationRemedy';
import { getBoatAlarmSubject } from '../../../store/anchorStore';
import { PairingWarning } from '../pairing/PairingWarning';
import { Readiness } from '../Readiness';

export function BoatWarnings() {
  const { t } = useTranslation();
  const { anchor, pairing } = useApp().services;
  const remedy = useLocationRemedy();
  const isArmed = useAppStore('anchor', ({ watch }) => isWatching(watch));
  const cause = useAppStore(
    'anchor',
    ({ watch }) => watch?.state === 'acknowledged' && watch.cause,
  );
  const subject = useAppStore('anchor', getBoatAlarmSubject);
  const isAnchorUncertain = useAppStore('anchor', (state) => state.isAnchorUncertain);
  const isWatcherUntold = useAppStore('alarm', ({ activeAlerts }) =>
    activeAlerts.some(({ kind }) => kind === 'watcher-not-told'),
  );

  return (
    <>
      {isArmed && remedy && <Callout tone="danger" {...remedy} />}
      {cause && subject && (
        <Callout
          tone="danger"
          icon={CAUSE_ICONS[cause]}
          title={t(`alarm.title.${subject}`)}
          body={t(`anchor.quiet.${cause}`)}
        />
      )}
      {isAnchorUncertain && (
        <Callout
          icon="map-marker-question-outline"
          title={t('anchor.uncertain.title')}
          body={t('anchor.uncertain.body')}
          action={{ label: t('anchor.uncertain.confirm'), onPress: anchor.confirmAnchorPoint }}
        />
      )}
      {isWatcherUntold && (
        <Callout
          icon="cloud-off-outline"
          title={t('pairing.notTold.title')}
          body={t('pairing.notTold.body')}
          action={{ label: t('pairing.notTold.dismiss'), onPress: pairing.dismissUnpairWarning }}
        />
      )}
      {isArmed && <Readiness />}
      {isArmed && <PairingWarning />}
    </>
  );
}
