import type { BoatPosition } from '../../domain/anchor/boatPosition';
import { storeDeadline } from '../../domain/anchor/deadline';
import { extendTrail } from '../../domain/anchor/trail';
import { isWatching, type AnchorWatch } from '../../domain/anchor/watch';
import { getZone } from '../../domain/anchor/zone';
import { STALE_AFTER_MS, type FeedFix } from '../../domain/fix/fix';
import { distanceM, type LatLon } from '../../domain/geodesy';
import { roundToLengthUnit } from '../../domain/units';
import type { ClockPort } from '../../ports/clock';
import { getExactRadiusM, getSwingArea } from '../../store/anchorStore';
import type { FeatureContext } from '../featureContext';
import { subscribeToCoarseExcursions } from './coarseExcursions';

export const createBoatPosition = (
  { lat, lon, accM, monoMs }: FeedFix,
  clock: ClockPort,
): BoatPosition => ({ lat, lon, accM, monoMs, wallMs: storeDeadline(monoMs, clock) });

/** Keeps the anchor store's `boatPosition`, trail and greatest distance free of wild fixes. */
export function startPositionTracker(context: FeatureContext): void {
  const { adapters, stores, feed, addCleanup } = context;
  const { clock } = adapters;
  const { getState, setState } = stores.anchor;

  /** The same `watch` unless it is armed and `position` is the farthest yet. */
  function extendMaxDistance(watch: AnchorWatch, position: LatLon): AnchorWatch {
    const { lengthUnit } = stores.settings.getState();
    const distM = roundToLengthUnit(distanceM(watch, position), lengthUnit);
    return isWatching(watch) && distM > watch.maxDistM ? { ...watch, maxDistM: distM } : watch;
  }

  function handleCoarseExcursion(fix: FeedFix): void {
    const { watch } = getState();
    if (watch) setState({ watch: extendMaxDistance(watch, fix) });
  }

  function handleGoodFix(fix: FeedFix): void {
    const { watch, trail } = getState();
    if (!watch) return;
    const boatPosition = createBoatPosition(fix, clock);
    const isSwinging = isWatching(watch) || distanceM(watch, fix) <= getExactRadiusM(getState());
    setState({
      boatPosition,
      watch: extendMaxDistance(watch, fix),
      trail: isSwinging ? extendTrail(trail, boatPosition) : trail,
    });
  }

  /** A coarse fix has no jump filter, so one that lies outside counts only once the alarm has rung. */
  function handleCoarseFix(fix: FeedFix): void {
    const area = getSwingArea(getState());
    const zone = area && getZone(area, fix);
    if (zone === 'inside' || (zone && getState().watch?.cause === 'dragging')) {
      setState({ boatPosition: createBoatPosition(fix, clock) });
    }
  }

  const { savedPosition, recentTrail } = getState();
  setState({
    trail: recentTrail,
    // It is from an earlier process, so it is stale whatever the wall clock says.
    boatPosition: savedPosition && {
      ...savedPosition,
      monoMs: clock.monoMs() - 2 * STALE_AFTER_MS,
    },
  });
  addCleanup(feed.onGoodFix(handleGoodFix));
  addCleanup(feed.onFix((fix) => fix.quality === 'coarse' && handleCoarseFix(fix)));
  addCleanup(subscribeToCoarseExcursions(context, handleCoarseExcursion));
}
