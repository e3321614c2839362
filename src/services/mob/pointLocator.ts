import { shallow } from 'zustand/vanilla/shallow';

import type { FeedFix } from '../../domain/fix/fix';
import { applyEstimate, isActive, type MobEvent } from '../../domain/mob';
import { estimateMobPosition, isRecentObservation } from '../../domain/mobEstimate';
import type { Observation } from '../../domain/mobObservation';
import type { FeatureContext } from '../featureContext';
import {
  createSample,
  extendHistory,
  isInformative,
  isSettled,
  redateSamples,
  restoreHistory,
  restoreSamples,
  type FixSample,
} from './fixSamples';
import type { Instant, Timeline } from './timeline';

/** With no recent fix, a point has no position for this long. Then the last known fix stands in. */
const GPS_WAIT_MS = 30_000;
const MIN_CLOCK_CHANGE_MS = 1000;

interface Press {
  instant: Instant;
  /** Null once the point is settled. */
  samples: FixSample[] | null;
}

/** Gives each active or offered MOB point its position, and corrects it as later fixes arrive. */
export function createPointLocator(context: FeatureContext, timeline: Timeline) {
  const { adapters, stores, feed, ticker, addCleanup } = context;
  const { clock } = adapters;
  const pressesById = new Map<string, Press>();
  /** The latest fixes, from which the next press starts. */
  let history: FixSample[] = [];
  let hasNewSamples = false;

  const getAgeMs = ({ instant }: Press) =>
    timeline.getIntervalMs(instant, timeline.createInstant());

  const createObservation = (press: Press, { measurement, instant }: FixSample): Observation => ({
    ...measurement,
    offsetMs: timeline.getIntervalMs(press.instant, instant),
  });

  const listObservations = (press: Press) =>
    press.samples?.map((sample) => createObservation(press, sample)) ?? [];

  function listOpenEvents(): MobEvent[] {
    const { events, offered } = stores.mob.getState();
    return [...events.filter(isActive), ...(offered ? [offered] : [])];
  }

  function updatePosition(event: MobEvent, press: Press): MobEvent {
    const observations = listObservations(press);
    const isWaiting = getAgeMs(press) < GPS_WAIT_MS && !observations.some(isRecentObservation);
    const estimate = isWaiting ? null : estimateMobPosition(observations);
    return estimate ? applyEstimate(event, estimate) : event;
  }

  const getPressWallMs = (press: Press) => Math.round(clock.nowMs() - getAgeMs(press));

  function isClockChanged({ id, pressWallMs }: MobEvent): boolean {
    const press = pressesById.get(id);
    return (
      press !== undefined && Math.abs(getPressWallMs(press) - pressWallMs) >= MIN_CLOCK_CHANGE_MS
    );
  }

  /** Returns `event` itself if nothing has changed. */
  function updateEvent(event: MobEvent): MobEvent {
    const press = pressesById.get(event.id);
    if (!press) return event;
    const pressWallMs = isClockChanged(event) ? getPressWallMs(press) : event.pressWallMs;
    const updated = updatePosition({ ...event, pressWallMs }, press);
    return shallow(updated, event) ? event : updated;
  }

  const collectObservations = () =>
    Object.fromEntries(
      [...pressesById]
        .filter(([, press]) => press.samples)
        .map(([id, press]) => [id, listObservations(press)]),
    );

  function handleTick(): void {
    if (pressesById.size === 0) return;
    const openEvents = listOpenEvents();
    for (const id of pressesById.keys()) {
      if (!openEvents.some((event) => event.id === id)) pressesById.delete(id);
    }
    const isOutdated = (event: MobEvent) => event.lat === null || isClockChanged(event);
    if (hasNewSamples || openEvents.some(isOutdated)) updateStore();
  }

  function updateStore(): void {
    hasNewSamples = false;
    const previous = stores.mob.getState();
    const events = previous.events.map(updateEvent);
    const offered = previous.offered && updateEvent(previous.offered);
    for (const press of pressesById.values()) {
      if (isSettled(listObservations(press))) press.samples = null;
    }
    stores.mob.setState({
      events: shallow(events, previous.events) ? previous.events : events,
      offered,
      observationsById: collectObservations(),
    });
  }

  function addFix(fix: FeedFix): void {
    const sample = createSample(fix, timeline.createInstant());
    history = extendHistory(history, sample, timeline);
    for (const press of pressesById.values()) {
      if (
        press.samples &&
        isInformative(createObservation(press, sample), listObservations(press))
      ) {
        press.samples = [...press.samples, sample];
        hasNewSamples = true;
      }
    }
  }

  function addGoodFix(fix: FeedFix): void {
    timeline.detectClockChange(fix);
    history = redateSamples(history, fix);
    for (const press of pressesById.values()) press.samples &&= redateSamples(press.samples, fix);
    addFix(fix);
  }

  return {
    /** Starts to locate `event`, pressed at `instant`. The caller stores both results at once. */
    locateEvent(event: MobEvent, instant: Instant) {
      pressesById.set(event.id, { instant, samples: history });
      return { event: updateEvent(event), observationsById: collectObservations() };
    },

    start(): void {
      history = restoreHistory(stores.position.getState(), clock.nowMs(), timeline);
      for (const { id, pressWallMs } of listOpenEvents()) {
        const instant = timeline.createInstant(Math.max(0, clock.nowMs() - pressWallMs));
        const observations = stores.mob.getState().observationsById[id];
        pressesById.set(id, {
          instant,
          samples: observations ? restoreSamples(observations, instant) : null,
        });
      }
      addCleanup(feed.onGoodFix(addGoodFix));
      addCleanup(feed.onFix((fix) => fix.quality !== 'good' && addFix(fix)));
      // The feed ticks after each batch, so a point is estimated once from all of its fixes.
      addCleanup(ticker.onTick(handleTick));
    },
  };
}
