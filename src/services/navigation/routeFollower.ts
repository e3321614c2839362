import type { FeedFix } from '../../domain/fix/fix';
import { distanceM } from '../../domain/geodesy';
import {
  advanceTarget,
  ARRIVAL_RADIUS_M,
  DEPARTURE_RADIUS_M,
  getTarget,
  isOnLastLeg,
  toLatLon,
  type ActiveRoute,
  type ArrivalKind,
} from '../../domain/navigation/activeRoute';
import { createArrivalDetector } from '../../domain/navigation/arrivalDetector';
import { createClosingSpeedEstimator } from '../../domain/navigation/closingSpeed';
import { formatTargetName } from '../../presentation/navigation';
import { hasActiveMob } from '../../store/mobStore';
import type { AlarmService } from '../alarm';
import { createEmitter } from '../emitter';
import type { FeatureContext } from '../featureContext';
import { createArrivalAlert } from './arrivalAlert';

/** Bearing and distance stay on show after the last point, until the boat is this far from it. */
const DISMISS_RADIUS_M = 500;

interface Arrival {
  timeMs: number;
  name: string;
  kind: ArrivalKind;
}

/** Advances the active route on good fixes, except during a MOB. */
export function createRouteFollower(context: FeatureContext, alarm: AlarmService) {
  const { stores, feed, logger, subscribeToSelector, addCleanup } = context;
  const { getState, setState } = stores.navigation;
  const arrivalAlert = createArrivalAlert(context, alarm);
  const arrivalEmitter = createEmitter<Arrival>(
    logger.createErrorHandler('position', 'handle arrival'),
  );
  let detectArrival = createArrivalDetector();
  let estimateClosingKn = createClosingSpeedEstimator();
  let isPaused = false;

  function resetHistory(previousArrival?: ArrivalKind): void {
    detectArrival = createArrivalDetector(previousArrival === 'passed');
    estimateClosingKn = createClosingSpeedEstimator();
  }

  function setActiveRoute(activeRoute: ActiveRoute | null): void {
    resetHistory();
    arrivalAlert.clearAlert();
    setState({ activeRoute, closingKn: null, isPastTarget: false });
  }

  function announceArrivals(arrivals: Arrival[], route: ActiveRoute): void {
    const last = arrivals.at(-1);
    if (!last) return;
    const nextName = route.finish ? null : formatTargetName(route);
    arrivalAlert.raiseAlert({ kind: 'arrival', arrivalKind: last.kind, name: last.name, nextName });
    arrivals.forEach(arrivalEmitter.emit);
  }

  /** One fix can reach several points that lie close together. */
  function advanceRoute(initialRoute: ActiveRoute, fix: FeedFix): void {
    const arrivals: Arrival[] = [];
    let route = initialRoute;
    let { arrival, isPastTarget } = detectArrival(route, fix);
    while (arrival && !route.finish) {
      arrivals.push({ timeMs: fix.timeMs, name: formatTargetName(route), kind: arrival });
      route = advanceTarget(route, arrival, fix);
      resetHistory(arrival);
      ({ arrival, isPastTarget } = detectArrival(route, fix));
    }
    const target = route.finish ? undefined : getTarget(route);
    setState({
      activeRoute: route,
      closingKn: target ? estimateClosingKn(fix, target) : null,
      isPastTarget: isPastTarget && !route.finish,
    });
    announceArrivals(arrivals, route);
  }

  function handleGoodFix(fix: FeedFix): void {
    let route = getState().activeRoute;
    const target = route && getTarget(route);
    if (!route || !target || isPaused) return;
    const rangeM = distanceM(fix, target);
    if (route.finish) {
      if (rangeM > DISMISS_RADIUS_M) setActiveRoute(null);
      return;
    }
    if (!route.origin) route = { ...route, origin: toLatLon(fix) };
    if (route.needsDeparture && rangeM > DEPARTURE_RADIUS_M) {
      route = { ...route, needsDeparture: false };
    }
    advanceRoute(route, fix);
  }

  /** With sparse fixes, a boat that starts at the first point has left it by the first good fix. */
  function handleUnconfirmedFix(fix: FeedFix): void {
    const route = getState().activeRoute;
    const target = route && getTarget(route);
    if (!route || !target || route.origin || isOnLastLeg(route) || isPaused) return;
    if (distanceM(fix, target) <= ARRIVAL_RADIUS_M) advanceRoute(route, fix);
  }

  function setPaused(isMobActive: boolean): void {
    isPaused = isMobActive;
    setActiveRoute(getState().activeRoute);
  }

  return {
    setActiveRoute,
    onArrival: arrivalEmitter.on,

    start(): void {
      arrivalAlert.start();
      subscribeToSelector(stores.mob, hasActiveMob, setPaused);
      addCleanup(feed.onGoodFix(handleGoodFix));
      addCleanup(feed.onFix((fix) => fix.quality === 'unconfirmed' && handleUnconfirmedFix(fix)));
    },
  };
}
