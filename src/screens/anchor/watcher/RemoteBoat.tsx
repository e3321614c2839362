import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { EmptyState } from '../../../components/molecules/EmptyState';
import {
  createBoatOverlay,
  useBoatLayers,
} from '../../../components/organisms/chart/overlays/boatOverlay';
import { isLate, type RemoteWatchState } from '../../../domain/relay/remoteWatch';
import { hasLiveFix } from '../../../domain/relay/message';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocationRemedy } from '../../../hooks/useLocationRemedy';
import { Readiness } from '../Readiness';
import { SwingChart } from '../SwingChart';
import { SwingLayout } from '../SwingLayout';
import { RemoteFigures } from './RemoteFigures';
import { RemoteState } from './RemoteState';

export function RemoteBoat({ remoteWatch }: { remoteWatch: RemoteWatchState }) {
  const { t } = useTranslation();
  const { message } = remoteWatch;
  const { pos, anchor = pos, radius, state } = message;
  const boatLayers = useBoatLayers();
  const location = useLocationRemedy();
  const trail = useAppStore('watcher', (watcher) => watcher.trail);
  const needsScreenOn = useAppStore('watcher', (watcher) => watcher.needsScreenOn);
  const late = useAppStore('time', ({ monoMs }) => isLate(remoteWatch, monoMs));
  const boat = pos && { position: pos, accM: pos.accM, live: !late && hasLiveFix(message) };

  const top = (
    <>
      <RemoteState remoteWatch={remoteWatch} late={late} />
      {needsScreenOn && (
        <Callout
          icon="cellphone-lock"
          title={t('pairing.screenOn.title')}
          body={t('pairing.screenOn.body')}
          action={location?.action}
        />
      )}
      <Readiness />
    </>
  );
  const chart = anchor ? (
    <SwingChart
      circle={{ lat: anchor.lat, lon: anchor.lon, radiusM: radius }}
      // A stale 'armed' message uses the neutral 'idle' colour instead of green.
      state={late && state === 'armed' ? 'idle' : state}
      trail={trail}
      boat={pos}
      boatOverlays={[createBoatOverlay(boat, boatLayers)]}
    />
  ) : (
    <EmptyState icon="crosshairs-question" title={t('pairing.watching.noPosition')} />
  );
  return (
    <SwingLayout top={top} chart={chart}>
      <RemoteFigures remoteWatch={remoteWatch} late={late} />
    </SwingLayout>
  );
}
