import { clampZoom, type Camera, type Size } from '../domain/chart/camera';
import {
  getChartCamera,
  getBoatShiftPx,
  getCourseUpDeg,
  isPan,
  isSameZoom,
  type ChartGesture,
} from '../domain/chart/follow';
import { getTargetZoom } from '../domain/chart/targetZoom';
import type { ChartLayout } from '../domain/chart/uncoveredPoint';
import { mobPosition } from '../domain/mob';
import type { Waypoint } from '../domain/navigation/waypoint';
import { createWaypointPick, type ChartPick } from '../domain/seamarks/pick';
import { t } from '../i18n';
import type { Dispose } from '../ports/dispose';
import { followedMob } from '../store/mobStore';
import type { FeatureContext } from './featureContext';

/** Fitted to a smaller area than this, the MOB marker would overlap the boat. */
const MIN_MOB_FIT_PX = 300;

/** Where the Chart tab looks, and what the user has picked on it. */
export function createChart({ stores, subscribeToSelector, notify }: FeatureContext) {
  const { getState, setState } = stores.chart;
  /** The chart's size while its zoom tracks the MOB point, and otherwise null. */
  let mobFitSize: Size | null = null;
  let layout: ChartLayout = { width: 0, height: 0, coveredRects: [] };
  let activeGesture: ChartGesture | null = null;

  function updateCourseUp(): void {
    const { fix, live } = stores.position.getState();
    const { orientation, upDeg } = getState();
    if (orientation === 'northUp' || !fix || !live) return;
    const nextUpDeg = getCourseUpDeg(upDeg, fix);
    if (nextUpDeg !== upDeg) setState({ upDeg: nextUpDeg });
  }

  function getBoatPosition() {
    const { fix, lastKnown } = stores.position.getState();
    return fix ?? lastKnown;
  }

  const hasCenter = () => Boolean(getState().pannedTo ?? getBoatPosition());

  function updateMobFit(): void {
    if (!mobFitSize) return;
    const event = followedMob(stores.mob.getState());
    const point = event && mobPosition(event);
    const boatPosition = getBoatPosition();
    if (!point || !boatPosition) return;
    const { x, y } = getState().boatShiftPx;
    const sizeAroundBoat = {
      width: Math.max(MIN_MOB_FIT_PX, mobFitSize.width - 2 * Math.abs(x)),
      height: Math.max(MIN_MOB_FIT_PX, mobFitSize.height - 2 * Math.abs(y)),
    };
    const zoom = getTargetZoom(boatPosition, point, sizeAroundBoat, getState().zoom);
    if (zoom !== getState().zoom) setState({ zoom });
  }

  function updateBoatShift(): void {
    const { orientation, boatShiftPx } = getState();
    const { x, y } = getBoatShiftPx(orientation, layout);
    if (x === boatShiftPx.x && y === boatShiftPx.y) return;
    setState({ boatShiftPx: { x, y } });
    updateMobFit();
  }

  function applyGesture(from: Camera, to: Camera & Size): void {
    activeGesture = null;
    mobFitSize = null;
    const zoom = clampZoom(to.zoom);
    const isDrag = isSameZoom(from, to) && isPan(from, to);
    if (!hasCenter() && !isDrag) {
      setState({ noPositionCamera: { center: to.center, zoom, bearingDeg: 0 } });
      return;
    }
    const keepsFollowing = !getState().pannedTo && !isPan(from, to);
    setState({ zoom, pannedTo: keepsFollowing ? null : to.center });
  }

  /** A button acts on the chart as the user sees it, so an unfinished gesture is applied first. */
  function runCameraCommand(command: () => void): void {
    if (activeGesture) applyGesture(activeGesture.from, activeGesture.to);
    command();
    setState(({ cameraCommandCount }) => ({ cameraCommandCount: cameraCommandCount + 1 }));
  }

  function zoomBy(steps: number): void {
    mobFitSize = null;
    const { zoom, noPositionCamera } = getState();
    const addSteps = (fromZoom: number) => clampZoom(Math.round(fromZoom + steps));
    if (hasCenter()) setState({ zoom: addSteps(zoom) });
    else
      setState({
        noPositionCamera: { ...noPositionCamera, zoom: addSteps(noPositionCamera.zoom) },
      });
  }

  function toggleFollowing(): void {
    mobFitSize = null;
    const boatPosition = getBoatPosition();
    if (!boatPosition) return notify({ text: t('chart.noBoat') });
    const { center } = getChartCamera(getState(), boatPosition, layout.height);
    setState({ pannedTo: getState().pannedTo ? null : center });
    updateCourseUp();
  }

  function toggleOrientation(): void {
    const wasNorthUp = getState().orientation === 'northUp';
    setState({ orientation: wasNorthUp ? 'courseUp' : 'northUp', upDeg: null });
    updateCourseUp();
    updateBoatShift();
  }

  const pickWaypoint = (waypoint: Waypoint): void =>
    setState(({ pick }) => ({ pick: createWaypointPick(waypoint, pick) }));

  function updateWaypointPick(waypoints: Waypoint[]): void {
    const picked = getState().pick?.waypoint;
    if (!picked) return;
    const current = waypoints.find(({ id }) => id === picked.id);
    if (!current) setState({ pick: null });
    else if (current !== picked) pickWaypoint(current);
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

    setLayout(nextLayout: ChartLayout): void {
      layout = nextLayout;
      updateBoatShift();
    },

    setActiveGesture(gesture: ChartGesture | null): void {
      activeGesture = gesture;
    },

    /** The user has finished a pan or a pinch. */
    applyGesture,
    zoomBy: (steps: number) => runCameraCommand(() => zoomBy(steps)),
    /** Goes back to the boat, or else leaves the chart where it is now. */
    toggleFollowing: () => runCameraCommand(toggleFollowing),
    toggleOrientation: () => runCameraCommand(toggleOrientation),

    pick: (pick: ChartPick | null) => setState({ pick }),
    pickWaypoint,

    /** Centres the chart on `waypoint` and opens its card. */
    showWaypoint(waypoint: Waypoint): void {
      const pick = createWaypointPick(waypoint, null);
      setState({ pick, pannedTo: pick.position });
    },

    /** Closes any card and follows the boat, if its position is known. */
    showBoat(): void {
      setState(getBoatPosition() ? { pick: null, pannedTo: null } : { pick: null });
    },

    acceptNotice(): void {
      setState({ noticeRead: true });
      notify({ text: t('chart.notice.hint') });
    },

    start(): void {
      if (!getState().pannedTo) setState({ upDeg: null });
      subscribeToSelector(stores.position, (position) => position.fix, updateMobFit);
      subscribeToSelector(stores.mob, followedMob, updateMobFit);
      subscribeToSelector(stores.waypoints, ({ items }) => items, updateWaypointPick);
      // A panned chart rotates to the first course only, and then stays still to be read.
      subscribeToSelector(
        stores.position,
        ({ fix, live }) => live && fix,
        () => {
          const { pannedTo, upDeg } = getState();
          if (!pannedTo || upDeg === null) updateCourseUp();
        },
      );
    },
  };
}
