import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { EmptyState } from '../../../components/molecules/EmptyState';
import type { RemoteWatchState } from '../../../domain/relay/remoteWatch';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocationRemedy } from '../../../hooks/useLocationRemedy';
import { useRemoteSwing } from '../../../hooks/useSwing';
import { Readiness } from '../Readiness';
import { SwingChart } from '../SwingChart';
import { SwingLayout } from '../SwingLayout';
import { usePositionOverlay } from '../usePositionOverlay';
import { RemoteDetails, RemoteFigures } from './RemoteFigures';
import { RemoteState } from './RemoteState';

export function RemoteBoat({ remoteWatch }: { remoteWatch: RemoteWatchState }) {
  const { t } = useTranslation();
  const swing = useRemoteSwing(remoteWatch);
  const { position, state, trail } = swing;
  const boatOverlay = usePositionOverlay(swing);
  const locationRemedy = useLocationRemedy();
  const needsScreenOn = useAppStore('watcher', (watcher) => watcher.needsScreenOn);
  const area = swing.area ?? (position && { ...position, radiusM: remoteWatch.message.radius });

  const top = (
    <>
      <RemoteFigures remoteWatch={remoteWatch} swing={swing} />
      <RemoteState remoteWatch={remoteWatch} />
      {needsScreenOn && (
        <Callout
          icon="cellphone-lock"
          title={t('pairing.screenOn.title')}
          body={t('pairing.screenOn.body')}
          action={locationRemedy?.action}
        />
      )}
      <Readiness />
    </>
  );
  const chart = area ? (
    <SwingChart area={area} state={state} trail={trail} boat={position} boatOverlay={boatOverlay} />
  ) : (
    <EmptyState icon="crosshairs-question" title={t('pairing.watching.noPosition')} />
  );
  return (
    <SwingLayout top={top} chart={chart}>
      {position && <RemoteDetails swing={swing} position={position} />}
    </SwingLayout>
  );
}
