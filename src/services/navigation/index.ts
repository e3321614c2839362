import { shallow } from 'zustand/vanilla/shallow';

import {
  hasSameProgress,
  isOnLastLeg,
  selectTarget,
  toLatLon,
  type ActiveRoute,
} from '../../domain/navigation/activeRoute';
import {
  createRoutePoint,
  type Route,
  type RoutePoint,
  type RoutePointDraft,
} from '../../domain/navigation/route';
import { createTargetMapper } from '../../domain/navigation/targetMapper';
import { NAVIGATION_DIRECTORY } from '../../domain/navigation/waypoint';
import { t } from '../../i18n';
import { hasActiveMob } from '../../store/mobStore';
import { navigationRecordSchema } from '../../store/navigationStore';
import { getGoodFix } from '../../store/positionSelectors';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import { createRouteFollower } from './routeFollower';

/** Guides the boat to a position or along a route. */
export function createNavigation(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, persistence, backgroundTasks, subscribeToSelector } = context;
  const { getState, setState } = persistence.persistStore(stores.navigation, {
    key: `${NAVIGATION_DIRECTORY}/active.json`,
    version: 1,
    schema: navigationRecordSchema,
    storage: { get: adapters.files.read, set: adapters.files.write },
  });
  const follower = createRouteFollower(context, alarm);
  let mapTarget = createTargetMapper();

  function startNavigation(source: Pick<ActiveRoute, 'sourceId' | 'routeName' | 'points'>): void {
    const fix = getGoodFix(stores.position.getState());
    const previous = getState().activeRoute;
    mapTarget = createTargetMapper();
    context.withdrawNotice(t('navigation.stopped'));
    follower.setActiveRoute({
      ...source,
      targetIndex: 0,
      origin: fix && toLatLon(fix),
      needsDeparture: false,
      finish: null,
    });
    if (previous && previous.targetIndex > 0) offerUndo(t('navigation.replaced'), previous);
    if (hasActiveMob(stores.mob.getState())) context.notify({ text: t('navigation.paused') });
  }

  function offerUndo(text: string, previous: ActiveRoute): void {
    if (previous.finish) return;
    context.notify({ text, action: { label: t('common.undo'), run: () => resumeRoute(previous) } });
  }

  function resumeRoute(route: ActiveRoute): void {
    follower.setActiveRoute(route);
    syncWithSource();
  }

  function stopNavigation(): void {
    const previous = getState().activeRoute;
    follower.setActiveRoute(null);
    if (previous) offerUndo(t('navigation.stopped'), previous);
  }

  function changeTarget(route: ActiveRoute, targetIndex: number): void {
    follower.setActiveRoute(selectTarget(route, targetIndex, stores.position.getState().fix));
  }

  function applySourceEdit(route: ActiveRoute, routeName: string | null, points: RoutePoint[]) {
    const hasSamePoints =
      points.length === route.points.length &&
      points.every((point, index) => shallow(point, route.points[index]));
    if (hasSamePoints && routeName === route.routeName) return;
    if (points.length === 0) return follower.setActiveRoute(null);

    const targetIndex = mapTarget(route, points);
    const edited = { ...route, routeName, points, targetIndex };
    // An edit elsewhere must reset neither the ETA nor the approach to the target.
    if (hasSameProgress(route, edited)) setState({ activeRoute: edited });
    else if (route.finish) stopNavigation();
    else changeTarget(edited, targetIndex);
  }

  function syncWithSource(): void {
    const { activeRoute } = getState();
    if (!activeRoute?.sourceId) return;
    const isSource = ({ id }: { id: string }) => id === activeRoute.sourceId;
    const route = stores.routes.getState().items.find(isSource);
    const waypoint = stores.waypoints.getState().items.find(isSource);
    if (route) applySourceEdit(activeRoute, route.name, route.points);
    else if (waypoint) applySourceEdit(activeRoute, null, [createRoutePoint(waypoint)]);
  }

  return {
    /** `id` is that of a saved waypoint. */
    goTo(point: RoutePointDraft & { id?: string }): void {
      const points = [createRoutePoint(point)];
      startNavigation({ sourceId: point.id ?? null, routeName: null, points });
    },

    followRoute({ id, name, points }: Route): void {
      if (points.length > 0) startNavigation({ sourceId: id, routeName: name, points });
    },

    /** Offers Undo in a toast. */
    stopNavigation,

    /** After the last point, it ends the route. */
    selectNextPoint(): void {
      const route = getState().activeRoute;
      if (route && !isOnLastLeg(route)) changeTarget(route, route.targetIndex + 1);
      else stopNavigation();
    },

    /** On a finished route, it resumes the last leg. */
    selectPreviousPoint(): void {
      const route = getState().activeRoute;
      if (route) changeTarget(route, Math.max(0, route.targetIndex - (route.finish ? 0 : 1)));
    },

    acceptNotice: (): void => setState({ hasReadNotice: true }),
    onArrival: follower.onArrival,

    start(): void {
      follower.start();
      subscribeToSelector(stores.routes, ({ items }) => items, syncWithSource);
      subscribeToSelector(stores.waypoints, ({ items }) => items, syncWithSource);
      subscribeToSelector(
        stores.navigation,
        ({ activeRoute }) => activeRoute !== null && !activeRoute.finish,
        (isActive) => backgroundTasks.setActive('navigation', isActive),
      );
    },
  };
}
