import { clampZoom, type Camera, type Size, type Viewport } from '../domain/chart/camera';
import { courseUpDeg, isPan, WHOLE_OCEAN } from '../domain/chart/follow';
import { getTargetZoom } from '../domain/chart/targetZoom';
import { mobPosition } from '../domain/mob';
import type { ChartPick } from '../domain/seamarks/pick';
import { t } from '../i18n';
import type { Dispose } from '../ports/dispose';
import { followedMob } from '../store/mobStore';
import type { FeatureContext } from './featureContext';

/** Where the Chart tab looks, and what the user has picked on it. */
export function createChart({ stores, subscribeToSelector, notify }: FeatureContext) {
  const { getState, setState } = stores.chart;
  /** The chart's size while its zoom tracks the MOB point, and otherwise null. */
  let mobFitSize: Size | null = null;

  function steer(): void {
    const { fix, live } = stores.position.getState();
    const { orientation, upDeg } = getState();
    if (orientation === 'northUp' || !fix || !live) return;
    const nextUpDeg = courseUpDeg(upDeg, fix);
    if (nextUpDeg !== upDeg) setState({ upDeg: nextUpDeg });
  }

  function boat() {
    const { fix, lastKnown } = stores.position.getState();
    return fix ?? lastKnown;
  }

  const hasNowhereToLook = () => !(getState().pannedTo ?? boat());

  function updateMobFit(): void {
    if (!mobFitSize) return;
    const event = followedMob(stores.mob.getState());
    const point = event && mobPosition(event);
    const boatPosition = boat();
    if (!point || !boatPosition) return;
    const zoom = getTargetZoom(boatPosition, point, mobFitSize, getState().zoom);
    if (zoom !== getState().zoom) setState({ zoom });
  }

  return {
    /**
     * During a MOB, keeps the boat and the point on a chart of `size` until the user moves or zooms
     * it. If they have not, disposing restores their zoom.
     */
    fitToMob(size: Size): Dispose | undefined {
      if (!followedMob(stores.mob.getState())) return undefined;
      const previousZoom = getState().zoom;
      mobFitSize = size;
      setState({ pannedTo: null });
      updateMobFit();
      return () => {
        if (mobFitSize) setState({ zoom: previousZoom });
        mobFitSize = null;
      };
    },

    /** The user has finished a pan or a pinch. */
    noteHandMove(from: Camera, to: Viewport): void {
      mobFitSize = null;
      const staysOnBoat = !getState().pannedTo && !hasNowhereToLook() && !isPan(from, to);
      setState({ zoom: clampZoom(to.zoom), pannedTo: staysOnBoat ? null : to.center });
    },

    zoomBy(steps: number): void {
      mobFitSize = null;
      if (hasNowhereToLook()) setState({ pannedTo: WHOLE_OCEAN.center, zoom: WHOLE_OCEAN.zoom });
      setState(({ zoom }) => ({ zoom: clampZoom(Math.round(zoom + steps)) }));
    },

    /** Goes back to the boat, or else leaves the chart where she is now. */
    toggleFollowing(): void {
      mobFitSize = null;
      const here = boat();
      if (!here) return notify({ text: t('chart.noBoat') });
      setState({ pannedTo: getState().pannedTo ? null : { lat: here.lat, lon: here.lon } });
      steer();
    },

    toggleOrientation(): void {
      const wasNorthUp = getState().orientation === 'northUp';
      setState({ orientation: wasNorthUp ? 'courseUp' : 'northUp', upDeg: 0 });
      steer();
    },

    pick: (pick: ChartPick | null) => setState({ pick }),

    acceptNotice(): void {
      setState({ noticeRead: true });
      notify({ text: t('chart.notice.hint') });
    },

    start(): void {
      subscribeToSelector(stores.position, (position) => position.fix, updateMobFit);
      subscribeToSelector(stores.mob, followedMob, updateMobFit);
      // A chart that has been panned away lies still to be read.
      subscribeToSelector(
        stores.position,
        ({ fix, live }) => live && fix,
        () => getState().pannedTo ?? steer(),
      );
    },
  };
}
