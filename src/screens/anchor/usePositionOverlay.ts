import { useMemo } from 'react';

import {
  createBoatOverlay,
  useBoatLayers,
} from '../../components/organisms/chart/overlays/boatOverlay';
import type { Overlay } from '../../domain/chart/overlay';
import type { Swing } from '../../hooks/useSwing';

/** The boat as a dot with its accuracy, or as a last position. */
export function usePositionOverlay({ position, isLive }: Swing): Overlay {
  const layers = useBoatLayers();
  return useMemo(
    () => createBoatOverlay(position && { position, accM: position.accM, live: isLive }, layers),
    [position, isLive, layers],
  );
}
