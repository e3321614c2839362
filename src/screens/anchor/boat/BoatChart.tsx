import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/dialogs/ConfirmSheet';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { useBoatOverlay } from '../../../components/organisms/chart/overlays/useBoatOverlay';
import { isWatching } from '../../../domain/anchor/watch';
import { distanceM, type LatLon } from '../../../domain/geodesy';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { getExactRadiusM } from '../../../store/anchorStore';
import { SwingChart } from '../SwingChart';

/** Until an anchor is set, the circle goes along with the boat to show the room she would need. */
export function BoatChart({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const { placeAnchor } = useApp().services.anchor;
  const watch = useAppStore('anchor', (anchor) => anchor.watch);
  const radiusM = useAppStore('anchor', getExactRadiusM);
  const trail = useAppStore('anchor', (anchor) => anchor.trail);
  const boat = useAppStore('position', (position) => position.fix);
  const boatOverlay = useBoatOverlay();
  // A stray touch must not move the circle of a running watch, so there a drag asks first.
  const [proposed, setProposed] = useState<LatLon | null>(null);
  const center = proposed ?? watch ?? boat;

  if (!center) {
    return (
      <EmptyState
        icon="crosshairs-question"
        title={t('anchor.waiting.title')}
        body={t('anchor.waiting.body')}
      />
    );
  }
  return (
    <>
      <SwingChart
        circle={{ lat: center.lat, lon: center.lon, radiusM }}
        state={watch?.state ?? 'idle'}
        trail={trail}
        boat={boat}
        boatOverlays={[boatOverlay]}
        onMoveAnchor={isWatching(watch) ? setProposed : placeAnchor}
      >
        {children}
      </SwingChart>
      {proposed && watch && (
        <ConfirmSheet
          title={t('anchor.move.title')}
          body={t('anchor.move.body', {
            distance: formatDistance(distanceM(watch, proposed)).text,
          })}
          confirmLabel={t('anchor.move.confirm')}
          onConfirm={() => placeAnchor(proposed)}
          onClose={() => setProposed(null)}
        />
      )}
    </>
  );
}
