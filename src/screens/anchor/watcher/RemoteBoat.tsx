import { Callout } from '../../../components/molecules/Callout';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { boatOverlay } from '../../../components/organisms/chart/overlays/boatOverlay';
import { useChartPalette } from '../../../components/organisms/chart/useChartPalette';
import { isLate, type Lookout } from '../../../domain/relay/lookout';
import { hasLiveFix } from '../../../domain/relay/message';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocationRemedy } from '../../../hooks/useLocationRemedy';
import { t } from '../../../i18n';
import { Readiness } from '../Readiness';
import { SwingChart } from '../SwingChart';
import { SwingLayout } from '../SwingLayout';
import { RemoteFigures } from './RemoteFigures';
import { RemoteState } from './RemoteState';

export function RemoteBoat({ lookout }: { lookout: Lookout }) {
  const { message } = lookout;
  const { pos, anchor = pos, radius, state } = message;
  const palette = useChartPalette();
  const location = useLocationRemedy();
  const trail = useAppStore('watcher', (watcher) => watcher.trail);
  const needsScreenOn = useAppStore('watcher', (watcher) => watcher.needsScreenOn);
  const late = useAppStore('time', ({ monoMs }) => isLate(lookout, monoMs));
  const boat = pos && { position: pos, accM: pos.accM, live: !late && hasLiveFix(message) };

  const top = (
    <>
      <RemoteState lookout={lookout} late={late} />
      {needsScreenOn && (
        <Callout
          icon="cellphone-lock"
          title={t('pairing.screenOn.title')}
          body={t('pairing.screenOn.body')}
          action={location?.action}
        />
      )}
      <Readiness role="watcher" />
    </>
  );
  const chart = anchor ? (
    <SwingChart
      circle={{ lat: anchor.lat, lon: anchor.lon, radiusM: radius }}
      // A stale 'armed' message uses the neutral 'idle' colour instead of green.
      state={late && state === 'armed' ? 'idle' : state}
      trail={trail}
      boat={pos}
      boatOverlays={[boatOverlay(boat, palette)]}
    />
  ) : (
    <EmptyState icon="crosshairs-question" title={t('pairing.watching.noPosition')} />
  );
  return (
    <SwingLayout top={top} chart={chart}>
      <RemoteFigures lookout={lookout} late={late} />
    </SwingLayout>
  );
}
