import { useMemo } from 'react';

import { getTrustedHeadingDeg } from '../../../../domain/attitude/headingQuality';
import type { Overlay } from '../../../../domain/chart/overlay';
import { useAppStore } from '../../../../hooks/useAppStore';
import { useMotion } from '../../../../hooks/useMotion';
import { createBoatOverlay, useBoatLayers } from './boatOverlay';

/** This phone's own boat. An unreliable heading gives way to the course. */
export function useBoatOverlay(): Overlay {
  useMotion('digits');
  const boatLayers = useBoatLayers();
  const { fix, live, lastKnown } = useAppStore('position', (state) => state);
  const hdgTrueDeg = useAppStore('attitude', getTrustedHeadingDeg);
  const position = fix ?? lastKnown;
  // An unconfirmed fix may be far outside the accuracy that it states.
  const accM = fix?.quality === 'unconfirmed' ? null : fix?.accM;
  return useMemo(
    () => createBoatOverlay(position && { ...fix, position, live, hdgTrueDeg, accM }, boatLayers),
    [fix, position, live, hdgTrueDeg, accM, boatLayers],
  );
}
