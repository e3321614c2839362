import { bearingDeg, distanceM } from '../../domain/geodesy';
import { mobPosition, type MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';

/** Nearer than this, a bearing is only the receiver's noise. */
const ALONGSIDE_M = 2;

/** From the boat's newest position to the point, or null while either is unknown. */
export function useRangeTo(event: MobEvent) {
  const boat = useAppStore('position', (position) => position.fix);
  const spot = mobPosition(event);
  if (!boat || !spot) return null;
  const distM = distanceM(boat, spot);
  return { distM, trueDeg: distM < ALONGSIDE_M ? null : bearingDeg(boat, spot) };
}
