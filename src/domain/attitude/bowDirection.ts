import { trueFromMagnetic } from '../angles';
import type { Fix } from '../fix/fix';
import { matchesCog, MAX_DRIFT_KN } from './cogComparison';
import type { Mount } from './frame';
import { getTrustedHeadingDeg, isCompassUnusable, type QualifiedHeading } from './headingQuality';

/**
 * The true direction from which a turn to port or starboard is counted. A phone that is not in a
 * levelled mount may be in a hand, and a slow boat may be drifting, so it is null if such a heading
 * and COG disagree.
 */
export function getBowDeg(
  attitude: QualifiedHeading & { mount: Mount | null },
  liveFix: Pick<Fix, 'sogKn' | 'cogDeg'> | null,
): number | null {
  const { hdgMagDeg, headingQuality, variationDeg, mount } = attitude;
  const trustedDeg = getTrustedHeadingDeg(attitude);
  if (!liveFix || liveFix.cogDeg === null || (mount && trustedDeg !== null)) return trustedDeg;

  const { sogKn, cogDeg } = liveFix;
  const hasCompass =
    hdgMagDeg !== null && variationDeg !== null && !isCompassUnusable(headingQuality);
  if (!hasCompass || (sogKn ?? 0) > MAX_DRIFT_KN) return cogDeg;
  return matchesCog(trueFromMagnetic(hdgMagDeg, variationDeg), cogDeg)
    ? (trustedDeg ?? cogDeg)
    : null;
}
