import { v4 as uuid } from 'uuid';

import type { GroundTackle } from '../../domain/anchor/radius';
import {
  applyAcknowledge,
  applyFix,
  applyCircleChange,
  applyTick,
  createArmedState,
} from '../../domain/anchor/rule';
import { extendTrail } from '../../domain/anchor/trail';
import {
  anchorWatchSchema,
  exactRadiusSchema,
  isWatching,
  type Role,
} from '../../domain/anchor/watch';
import { wrap180 } from '../../domain/angles';
import { GOOD_ACCURACY_M, type FeedFix } from '../../domain/fix/fix';
import { distanceM, type LatLon } from '../../domain/geodesy';
import { roundToLengthUnit } from '../../domain/units';
import { getExactRadiusM } from '../../store/anchorStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import { createAnchorAlarmController } from './anchorAlarmController';

/** The boat's own anchor watch. */
export function createAnchorWatch(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, feed, ticker, backgroundTasks, subscribeToSelector, addCleanup } =
    context;
  const { clock } = adapters;
  const { getState, setState } = stores.anchor;
  const controller = createAnchorAlarmController(context, alarm);
  const isArmed = () => isWatching(getState().watch);

  /** Sets the anchor point, or moves it. A running watch carries on around the new point. */
  function placeAnchor({ lat, lon }: LatLon): void {
    const { watch, radiusM } = getState();
    const previous = watch ?? { id: uuid(), radiusM, armedAt: null, state: 'idle', cause: null };
    setState({
      watch: anchorWatchSchema.parse({ ...previous, lat, lon: wrap180(lon), maxDistM: 0 }),
    });
    controller.applyTransition(applyCircleChange);
  }

  /** Forgets the anchor point. Only disarming ends a watch, so this does nothing during one. */
  function weighAnchor(): void {
    if (!isArmed()) setState({ watch: null, trail: [] });
  }

  function evaluateFix(fix: FeedFix): void {
    const { watch } = getState();
    if (!watch) return;
    const { lat, lon } = watch;
    const radiusM = getExactRadiusM(getState());
    const confirmS = stores.settings.getState().anchorConfirmS;
    controller.applyTransition((current) => {
      const next = applyFix(current, { lat, lon, radiusM, confirmS }, fix);
      if (next !== current) setState({ evaluatedFix: fix });
      return next;
    });
  }

  /** Takes only good fixes that passed the jump filter: one spike would stay there all night. */
  function updateTrail(fix: FeedFix): void {
    const { watch, trail: previous } = getState();
    if (!watch || (fix.accM ?? 0) > GOOD_ACCURACY_M) return;
    const distM = roundToLengthUnit(distanceM(watch, fix), stores.settings.getState().lengthUnit);
    if (isArmed() && distM > watch.maxDistM) setState({ watch: { ...watch, maxDistM: distM } });
    const isInside = distM <= getExactRadiusM(getState());
    const trail = isArmed() || isInside ? extendTrail(previous, fix) : previous;
    if (trail !== previous) setState({ trail });
  }

  return {
    placeAnchor,
    weighAnchor,

    /** Puts the anchor where the boat is, and tells whether there was a live fix to do it with. */
    dropAnchor(): boolean {
      const { fix, live } = stores.position.getState();
      if (!fix || !live) return false;
      weighAnchor();
      placeAnchor(fix);
      return true;
    },

    /** Throws if `exactRadiusM` is outside `RADIUS_RANGE_M`. */
    setRadius(exactRadiusM: number, tackle: GroundTackle | null = getState().tackle): void {
      const { watch } = getState();
      const radiusM = Math.round(exactRadiusSchema.parse(exactRadiusM));
      setState({
        radiusM,
        unroundedRadiusM: exactRadiusM,
        tackle,
        watch: watch && { ...watch, radiusM },
      });
      controller.applyTransition(applyCircleChange);
    },

    arm(): void {
      const { watch } = getState();
      if (!watch || isArmed()) return;
      const armedAt = new Date(clock.nowMs()).toISOString();
      setState({ watch: { ...watch, armedAt, maxDistM: 0 } });
      controller.beginWatch(createArmedState(clock.monoMs()));
    },

    disarm(): void {
      controller.endWatch();
      setState({ evaluatedFix: null });
    },

    /** Does nothing while the phone is armed, paired or watching a boat. */
    setRole(role: Role): void {
      const linked = stores.pairing.getState().pairCode ?? stores.watcher.getState().link;
      if (!isArmed() && !linked) setState({ role });
    },

    async start(): Promise<void> {
      addCleanup(feed.onUnfilteredFix(evaluateFix));
      addCleanup(feed.onFix(updateTrail));
      addCleanup(ticker.onTick(() => controller.applyTransition(applyTick)));
      addCleanup(alarm.onAcknowledge(() => controller.applyTransition(applyAcknowledge)));
      subscribeToSelector(stores.anchor, isArmed, (isActive) =>
        backgroundTasks.setActive('anchor', isActive),
      );
      await controller.resumeStoredWatch();
    },
  };
}
