import type { Viewport } from '../domain/chart/camera';
import { distanceM, type LatLon } from '../domain/geodesy';
import { findTouchedIndex } from '../domain/navigation/search';
import { createWaypointPick, type ChartPick } from '../domain/seamarks/pick';
import { useTheme } from '../theme';
import { useApp } from './useApp';

/** Returns a function that picks the waypoint under a tap, unless another sea mark is nearer. */
export function useWaypointSnap(view: Viewport | null) {
  const { stores } = useApp();
  const { target } = useTheme();
  return (pick: ChartPick, touched: LatLon): ChartPick => {
    const { items } = stores.waypoints.getState();
    const waypoint = view && items[findTouchedIndex(items, touched, view, target / 2)];
    if (!waypoint) return pick;
    const waypointPick = createWaypointPick(waypoint, pick);
    const isOtherMark = pick.mark !== waypointPick.mark;
    const isMarkNearer = distanceM(touched, pick.position) < distanceM(touched, waypoint);
    return isOtherMark && isMarkNearer ? pick : waypointPick;
  };
}
