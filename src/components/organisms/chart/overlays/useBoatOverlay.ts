import { useMemo } from 'react';

import { trueFromMagnetic } from '../../../../domain/angles';
import type { Overlay } from '../../../../domain/chart/overlay';
import { useAppStore } from '../../../../hooks/useAppStore';
import { useMotion } from '../../../../hooks/useMotion';
import { useChartPalette } from '../useChartPalette';
import { boatOverlay } from './boatOverlay';

/** This phone's own boat. A disturbed compass gives way to the course. */
export function useBoatOverlay(): Overlay {
  useMotion('digits');
  const palette = useChartPalette();
  const { fix, live, lastKnown } = useAppStore('position', (state) => state);
  const hdgTrueDeg = useAppStore('attitude', ({ hdgMagDeg, variationDeg, interference }) =>
    hdgMagDeg === null || variationDeg === null || interference
      ? null
      : trueFromMagnetic(hdgMagDeg, variationDeg),
  );
  const position = fix ?? lastKnown;
  return useMemo(
    () => boatOverlay(position && { ...fix, position, live, hdgTrueDeg }, palette),
    [fix, position, live, hdgTrueDeg, palette],
  );
}
