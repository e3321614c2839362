import { distanceM, type LatLon } from '../../domain/geodesy';
import type { FeatureContext } from '../featureContext';

/** A boat this far outside its circle has left the anchorage. */
const DEPARTURE_MARGIN_M = 200;

/** Calls `onDeparture` when the boat has left an anchor that is not armed. */
export function startDepartureMonitor(
  { stores, feed, addCleanup }: FeatureContext,
  onDeparture: () => void,
): void {
  /** No good fix has been near the anchor point since it was set. */
  let isApproaching = false;

  function isFarFromAnchor(position: LatLon): boolean {
    const { watch } = stores.anchor.getState();
    return watch !== null && distanceM(watch, position) > watch.radiusM + DEPARTURE_MARGIN_M;
  }

  function checkDeparture(position: LatLon): void {
    if (stores.anchor.getState().watch?.state !== 'idle') return;
    if (!isFarFromAnchor(position)) isApproaching = false;
    else if (!isApproaching) onDeparture();
  }

  addCleanup(
    stores.anchor.subscribe(({ watch }, previous) => {
      if (watch?.lat === previous.watch?.lat && watch?.lon === previous.watch?.lon) return;
      const { fix } = stores.position.getState();
      isApproaching = fix?.quality !== 'good' || isFarFromAnchor(fix);
    }),
  );
  addCleanup(feed.onGoodFix(checkDeparture));
}
