import { useTranslation } from 'react-i18next';

import { turnDeg } from '../domain/angles';
import { getBowDeg } from '../domain/attitude/bowDirection';
import { getArrowSource, isCompassUnusable } from '../domain/attitude/headingQuality';
import { getLiveCogDeg } from '../store/positionSelectors';
import { useAppStore } from './useAppStore';
import { useAppStorePair } from './useAppStorePair';

/**
 * What every arrow to a position is drawn against. Pass `source` to `useSmoothHeading`, and show
 * `warning` beside the arrow: it says why the compass is not in use.
 */
export function useArrowReference() {
  const { t } = useTranslation();
  const quality = useAppStore('attitude', (attitude) => attitude.headingQuality);
  const hasCog = useAppStore('position', (position) => getLiveCogDeg(position) !== null);
  const warning = isCompassUnusable(quality)
    ? t(`compass.arrow.${hasCog ? 'followsCog' : 'northUp'}`, {
        cause: t(`compass.arrow.cause.${quality}`),
      })
    : null;
  return { source: getArrowSource(quality, hasCog), warning };
}

/** The turn that points the boat at `bearingTrueDeg`, positive to starboard, or null if unknown. */
export function useTurnDeg(bearingTrueDeg: number | null): number | null {
  const bowDeg = useAppStorePair('attitude', 'position', (attitude, { fix, live }) =>
    getBowDeg(attitude, live ? fix : null),
  );
  return bowDeg === null || bearingTrueDeg === null ? null : turnDeg(bowDeg, bearingTrueDeg);
}
