import { v4 as uuid } from 'uuid';

import type { GroundTackle } from '../../domain/anchor/radius';
import {
  applyAcknowledge,
  applyCircleChange,
  applyFix,
  applyTick,
  createArmedState,
} from '../../domain/anchor/rule';
import type { Sector } from '../../domain/anchor/sector';
import {
  anchorWatchSchema,
  exactRadiusSchema,
  isWatching,
  type AnchorWatch,
  type Role,
} from '../../domain/anchor/watch';
import { wrap180, wrap360 } from '../../domain/angles';
import type { FeedFix } from '../../domain/fix/fix';
import { distanceM, type LatLon } from '../../domain/geodesy';
import { roundToLengthUnit } from '../../domain/units';
import { t } from '../../i18n';
import { getSwingArea, NO_ANCHOR } from '../../store/anchorStore';
import { hasWatcherJoined } from '../../store/pairingStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import { createAnchorAlarmController } from './anchorAlarmController';
import { startDepartureMonitor } from './departureMonitor';
import { createDropVerifier } from './dropVerifier';
import { startIdleAnchorReminder } from './idleAnchorReminder';
import { createBoatPosition, startPositionTracker } from './positionTracker';

/** The boat's own anchor watch. */
export function createAnchorWatch(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, feed, ticker, backgroundTasks, subscribeToSelector, addCleanup } =
    context;
  const { clock } = adapters;
  const { getState, setState } = stores.anchor;
  const controller = createAnchorAlarmController(context, alarm);
  const dropVerifier = createDropVerifier(context);
  const isArmed = () => isWatching(getState().watch);

  /** Sets the anchor point, or moves it. A running watch continues around the new point. */
  function placeAnchor({ lat, lon }: LatLon): void {
    const { watch, radiusM, boatPosition } = getState();
    const { fix, live } = stores.position.getState();
    const previous = watch ?? { id: uuid(), radiusM, armedAt: null, state: 'idle', cause: null };
    setState({
      watch: anchorWatchSchema.parse({ ...previous, lat, lon: wrap180(lon), maxDistM: 0 }),
      boatPosition: boatPosition ?? (fix && live ? createBoatPosition(fix, clock) : null),
    });
    dropVerifier.confirmAnchorPoint();
    controller.applyTransition(applyCircleChange);
  }

  /** Removes the anchor point. Only disarming ends a watch, so this does nothing during one. */
  function weighAnchor(): void {
    if (isArmed()) return;
    setState(NO_ANCHOR);
    dropVerifier.confirmAnchorPoint();
  }

  function evaluateFix(fix: FeedFix): void {
    const area = getSwingArea(getState());
    if (!area) return;
    const confirmS = stores.settings.getState().anchorConfirmS;
    controller.applyTransition((current) => {
      const next = applyFix(current, { ...area, confirmS }, fix);
      // An alarm shows the fix that raised it, even if the jump filter drops that fix.
      if (next.cause === 'dragging' && current.cause !== 'dragging') {
        setState({ boatPosition: createBoatPosition(fix, clock) });
      }
      return next;
    });
  }

  function handleDeparture(): void {
    weighAnchor();
    // A watcher who goes ashore would read it as news of the boat.
    if (getState().role === 'boat') context.notify({ text: t('anchor.departed') });
  }

  /** The greatest distance from the point of `restored`, counting the boat's moves since `sinceMs`. */
  function getRestoredMaxDistM(restored: AnchorWatch, sinceMs: number): number {
    const { watch, trail } = getState();
    if (!watch || !isArmed()) return restored.maxDistM;
    if (watch.lat === restored.lat && watch.lon === restored.lon) return watch.maxDistM;
    const distancesM = trail
      .filter(({ wallMs }) => wallMs >= sinceMs)
      .map((point) =>
        roundToLengthUnit(distanceM(restored, point), stores.settings.getState().lengthUnit),
      );
    return Math.max(restored.maxDistM, ...distancesM);
  }

  return {
    placeAnchor,
    weighAnchor,
    confirmAnchorPoint: dropVerifier.confirmAnchorPoint,

    /** Puts the anchor where the boat is. Returns false if there is no live fix. */
    dropAnchor(): boolean {
      const { fix, live } = stores.position.getState();
      if (!fix || !live) return false;
      weighAnchor();
      placeAnchor(fix);
      dropVerifier.verifyDrop(fix);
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

    /** Sets or removes the keep-out sector of the current anchor. */
    setSector(sector: Sector | null): void {
      if (!getState().watch) return;
      setState({
        sector: sector && { fromDeg: wrap360(sector.fromDeg), toDeg: wrap360(sector.toDeg) },
      });
      controller.applyTransition(applyCircleChange);
    },

    /**
     * Returns a function that restores the anchor point, radius and sector as they are now. After
     * Arm or Disarm it changes nothing and returns false.
     */
    createUndo(): () => boolean {
      const { watch, radiusM, unroundedRadiusM, sector, isAnchorUncertain, trail } = getState();
      const createdAtMs = clock.nowMs();
      return () => {
        if (!watch || (getState().watch?.armedAt ?? null) !== watch.armedAt) return false;
        const { state, cause } = getState().watch ?? watch;
        const area = { radiusM, unroundedRadiusM, sector, isAnchorUncertain };
        const maxDistM = getRestoredMaxDistM(watch, createdAtMs);
        setState({
          ...area,
          watch: { ...watch, state, cause, maxDistM },
          ...(!isArmed() && { trail }),
        });
        controller.applyTransition(applyCircleChange);
        return true;
      };
    },

    arm(): void {
      const { watch } = getState();
      if (!watch || isArmed()) return;
      const armedAt = new Date(clock.nowMs()).toISOString();
      setState({ watch: { ...watch, armedAt, maxDistM: 0 } });
      controller.beginWatch(createArmedState(clock.monoMs()));
    },

    disarm: controller.endWatch,

    /** Does nothing while the phone is armed, has a watcher or is watching a boat. */
    setRole(role: Role): void {
      const isLinked =
        hasWatcherJoined(stores.pairing.getState()) || stores.watcher.getState().link !== null;
      if (!isArmed() && !isLinked) setState({ role });
    },

    async start(): Promise<void> {
      addCleanup(feed.onUnfilteredFix(evaluateFix));
      addCleanup(ticker.onTick(() => controller.applyTransition(applyTick)));
      addCleanup(alarm.onAcknowledge(() => controller.applyTransition(applyAcknowledge)));
      subscribeToSelector(stores.anchor, isArmed, (isActive) =>
        backgroundTasks.setActive('anchor', isActive),
      );
      startPositionTracker(context);
      dropVerifier.start();
      startIdleAnchorReminder(context);
      startDepartureMonitor(context, handleDeparture);
      await controller.resumeStoredWatch();
    },
  };
}
