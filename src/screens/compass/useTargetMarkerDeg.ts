import { magneticFromTrue } from '../../domain/angles';
import { useAppStore } from '../../hooks/useAppStore';
import { useArrowReference } from '../../hooks/useArrowReference';
import { useGuidanceValue } from '../../hooks/useGuidance';
import { getFixStatus } from '../../store/positionSelectors';
import { useBallSource } from './useBallSource';

/**
 * The reading of the ball that leads to the target, in whole degrees. Null without a good fix, and
 * while the ball shows a compass that must not be steered by.
 */
export function useTargetMarkerDeg(): number | null {
  const hasGoodFix = useAppStore('position', getFixStatus) === 'good';
  const isBallTrusted = useBallSource() === useArrowReference().source;
  const headingRef = useAppStore('settings', (settings) => settings.headingRef);
  const variationDeg = useAppStore('attitude', (attitude) => attitude.variationDeg);
  return useGuidanceValue(({ bearingDeg }) => {
    if (bearingDeg === null || variationDeg === null || !hasGoodFix || !isBallTrusted) return null;
    return Math.round(
      headingRef === 'true' ? bearingDeg : magneticFromTrue(bearingDeg, variationDeg),
    );
  });
}
