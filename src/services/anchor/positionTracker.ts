import type { BoatPosition } from '../../domain/anchor/boatPosition';
import { storeDeadline } from '../../domain/anchor/deadline';
import { extendTrail } from '../../domain/anchor/trail';
import { isWatching } from '../../domain/anchor/watch';
import { getZone } from '../../domain/anchor/zone';
import { STALE_AFTER_MS, type FeedFix } from '../../domain/fix/fix';
import { distanceM } from '../../domain/geodesy';
import { roundToLengthUnit } from '../../domain/units';
import type { ClockPort } from '../../ports/clock';
import { getExactRadiusM, getSwingArea } from '../../store/anchorStore';
import type { FeatureContext } from '../featureContext';

export const createBoatPosition = (
  { lat, lon, accM, monoMs }: FeedFix,
  clock: ClockPort,
): BoatPosition => ({ lat, lon, accM, monoMs, wallMs: storeDeadline(monoMs, clock) });

/** Keeps the anchor store's `boatPosition`, trail and greatest distance free of wild fixes. */
export function startPositionTracker({ adapters, stores, feed, addCleanup }: FeatureContext): void {
  const { clock } = adapters;
  const { getState, setState } = stores.anchor;

  function handleGoodFix(fix: FeedFix): void {
    const { watch, trail } = getState();
    if (!watch) return;
    const boatPosition = createBoatPosition(fix, clock);
    const distM = roundToLengthUnit(distanceM(watch, fix), stores.settings.getState().lengthUnit);
    const isNewMax = isWatching(watch) && distM > watch.maxDistM;
    const isSwinging = isWatching(watch) || distM <= getExactRadiusM(getState());
    setState({
      boatPosition,
      watch: isNewMax ? { ...watch, maxDistM: distM } : watch,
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
}
