import { bearingDeg, distanceM } from '../../domain/geodesy';
import { mobPosition, type MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';

/** Nearer than this, a bearing is only the receiver's noise. */
const ALONGSIDE_M = 2;

/** From the boat's newest position to the point, or null while either is unknown. */
export function useRangeTo(event: MobEvent) {
  const { fix, fixWallMs, live } = useAppStore('position', (position) => position);
  const point = mobPosition(event);
  if (!fix || fixWallMs === null || !point) return null;
  // The point is advanced from a fix before the press, so from that fix it would lie ahead.
  if (fixWallMs <= event.pressWallMs) return live ? { distM: 0, trueDeg: null } : null;
  const distM = distanceM(fix, point);
  return { distM, trueDeg: distM < ALONGSIDE_M ? null : bearingDeg(fix, point) };
}
