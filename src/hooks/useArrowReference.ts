import { useTranslation } from 'react-i18next';

import { turnDeg } from '../domain/angles';
import {
  getArrowSource,
  getTrustedHeadingDeg,
  isCompassUnusable,
} from '../domain/attitude/headingQuality';
import { getLiveCogDeg } from '../store/positionSelectors';
import { useAppStore } from './useAppStore';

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

/**
 * The turn that points the boat at `bearingTrueDeg`, positive to starboard, or null if unknown.
 * COG is preferred to the heading of a phone that was never levelled, which may be in a hand.
 */
export function useTurnDeg(bearingTrueDeg: number | null): number | null {
  const headingDeg = useAppStore('attitude', getTrustedHeadingDeg);
  const isLevelled = useAppStore('attitude', ({ mount }) => mount !== null);
  const cogDeg = useAppStore('position', getLiveCogDeg);
  const boatDeg = isLevelled ? (headingDeg ?? cogDeg) : (cogDeg ?? headingDeg);
  return boatDeg === null || bearingTrueDeg === null ? null : turnDeg(boatDeg, bearingTrueDeg);
}
