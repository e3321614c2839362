import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';

import { LoggingErrorBoundary } from '../../components/LoggingErrorBoundary';
import { useApp } from '../../hooks/useApp';
import { MaydayCard } from './MaydayCard';

/** Opens the Mayday card from a tab, under any alarm. The MOB screen replaces it. */
export function MaydayPortal({ onClose }: { onClose: () => void }) {
  const { mob } = useApp().stores;
  useEffect(
    () => mob.subscribe(({ showing }) => showing === 'screen' && onClose()),
    [mob, onClose],
  );
  return (
    <Portal>
      <LoggingErrorBoundary viewName="MaydayCard" fallback={null} onError={onClose}>
        <MaydayCard onClose={onClose} />
      </LoggingErrorBoundary>
    </Portal>
  );
}
