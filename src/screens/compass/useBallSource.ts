import type { DirectionSource } from '../../domain/attitude/headingQuality';
import { useAppStore } from '../../hooks/useAppStore';
import { useArrowReference } from '../../hooks/useArrowReference';

/** Unlike an arrow, the ball shows a disturbed compass, under a warning, so that it can be checked. */
export function useBallSource(): DirectionSource {
  const hasHeading = useAppStore('attitude', (attitude) => attitude.hdgMagDeg !== null);
  const { source } = useArrowReference();
  return hasHeading ? 'compass' : source;
}
