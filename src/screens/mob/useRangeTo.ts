import { bearingDeg, distanceM } from '../../domain/geodesy';
import { mobPosition, type MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';

/** From the boat's newest position to the point, or null while either is unknown. */
export function useRangeTo(event: MobEvent) {
  const boat = useAppStore('position', (position) => position.fix);
  const spot = mobPosition(event);
  return boat && spot && { distM: distanceM(boat, spot), trueDeg: bearingDeg(boat, spot) };
}
