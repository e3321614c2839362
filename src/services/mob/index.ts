import { v4 as uuid } from 'uuid';

import { createMobEvent, isActive, type MobEvent } from '../../domain/mob';
import { lacksLocation } from '../../store/permissionsStore';
import { hasActiveMob } from '../../store/mobStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';
import { createPointLocator } from './pointLocator';
import { createPressAlert } from './pressAlert';
import { createTimeline, type Instant } from './timeline';

/** A press within this time of the one that marked a point is part of the same tap. */
const DOUBLE_TAP_MS = 3000;

/** A press without location becomes a point if location is allowed within this time. */
const MAX_PENDING_PRESS_MS = 600_000;

export function createMob(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, backgroundTasks, subscribeToSelector } = context;
  const { getState, setState } = stores.mob;
  const timeline = createTimeline(context);
  const locator = createPointLocator(context, timeline);
  const pressAlert = createPressAlert(context, alarm);
  /** The press that marked the newest point or offer. */
  let lastPress: Instant | null = null;
  /** The press that opened the refusal. */
  let pendingPress: Instant | null = null;

  const getAgeMs = (press: Instant) => timeline.getIntervalMs(press, timeline.createInstant());
  const isEmergencyActive = () => hasActiveMob(getState());

  function getNextNumber(): number {
    const { events } = getState();
    const { recording } = stores.tracks.getState();
    // `recording.waypoints` is incomplete while the track's file is read after a restart.
    const isInTrack = ({ at }: MobEvent) => recording !== null && at >= recording.startedAt;
    const numbered = [
      ...(isEmergencyActive() ? events : events.filter(isInTrack)),
      ...(recording?.waypoints ?? []),
    ];
    return Math.max(0, ...numbered.map(({ number }) => number)) + 1;
  }

  function markPoint(press: Instant): void {
    const pressWallMs = Math.round(adapters.clock.nowMs() - getAgeMs(press));
    const unlocated = createMobEvent(uuid(), getNextNumber(), pressWallMs);
    const { event, observationsById } = locator.locateEvent(unlocated, press);
    const points = isEmergencyActive()
      ? { offered: event }
      : { events: [event], offered: null, followedId: null };
    lastPress = press;
    setState({ ...points, observationsById, showing: 'screen' });
    pressAlert.startAlert();
  }

  function getPendingPress(): Instant | null {
    if (!pendingPress || getState().showing !== 'refusal') return null;
    return getAgeMs(pendingPress) <= MAX_PENDING_PRESS_MS ? pendingPress : null;
  }

  function handleLocationChange(isLocationMissing: boolean): void {
    if (isLocationMissing || getState().showing !== 'refusal') return;
    const press = getPendingPress();
    if (press) markPoint(press);
    else setState({ showing: 'nothing' });
  }

  return {
    /** Captures the position before anything else happens: nothing in here waits. */
    press(): void {
      const press = timeline.createInstant();
      if (!isEmergencyActive() && lacksLocation(stores.permissions.getState())) {
        pendingPress = getPendingPress() ?? press;
        setState({ showing: 'refusal' });
      } else if (isEmergencyActive() && lastPress && getAgeMs(lastPress) < DOUBLE_TAP_MS) {
        setState({ showing: 'screen' });
      } else {
        markPoint(press);
      }
    },

    addOffered(): void {
      const { events, offered } = getState();
      if (offered) setState({ events: [...events, offered], offered: null, followedId: null });
    },

    dropOffered(): void {
      lastPress = null;
      setState({ offered: null });
    },

    followPoint: (followedId: string) => setState({ followedId }),
    open: () => setState({ showing: 'screen' }),
    /** Closing the refusal discards the press that opened it. */
    hide: () => setState({ showing: 'nothing' }),

    cancel(id: string): void {
      const events = getState().events.map((event): MobEvent =>
        event.id === id ? { ...event, state: 'cancelled' } : event,
      );
      setState(events.some(isActive) ? { events } : { events, offered: null, showing: 'nothing' });
    },

    start(): void {
      if (isEmergencyActive()) setState({ showing: 'screen' });
      locator.start();
      pressAlert.start();
      subscribeToSelector(stores.mob, isEmergencyActive, (isTaskActive) =>
        backgroundTasks.setActive('mob', isTaskActive),
      );
      subscribeToSelector(stores.permissions, lacksLocation, handleLocationChange);
    },
  };
}
