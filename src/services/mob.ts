import { v4 as uuid } from 'uuid';

import type { FeedFix } from '../domain/fix/fix';
import { isActive, markMob, refineMob, type MobEvent, type Sighting } from '../domain/mob';
import { lacksLocation } from '../store/permissionsStore';
import type { FeatureContext } from './featureContext';

export function createMob({
  adapters: { clock, haptics },
  stores,
  feed,
  backgroundTasks,
  subscribeToSelector,
  addCleanup,
}: FeatureContext) {
  const { getState, setState } = stores.mob;

  function getLastPosition(): Sighting | null {
    const { fix, fixWallMs, lastKnown } = stores.position.getState();
    if (fix && fixWallMs !== null) {
      // Use the greater age: the monotonic clock stops in deep sleep, and wall time can be set back.
      const offsetMs = Math.min(fix.monoMs - clock.monoMs(), fixWallMs - clock.nowMs());
      return { ...fix, offsetMs };
    }
    return lastKnown && { ...lastKnown, accM: null, offsetMs: lastKnown.wallMs - clock.nowMs() };
  }

  function refineWith(fix: FeedFix): void {
    const { events, offered } = getState();
    const fixWallMs = clock.nowMs() - (clock.monoMs() - fix.monoMs);
    const refine = (event: MobEvent) =>
      refineMob(event, { ...fix, offsetMs: fixWallMs - Date.parse(event.at) });
    const refined = { events: events.map(refine), offered: offered && refine(offered) };
    if (refined.offered !== offered || refined.events.some((event, i) => event !== events[i]))
      setState(refined);
  }

  return {
    /** Captures the position before anything else happens: nothing in here waits. */
    press(): void {
      const { events, offered } = getState();
      const event = markMob(uuid(), events, clock.nowMs(), getLastPosition());
      if (events.some(isActive)) {
        // Of several presses before an answer, the first is nearest to where the person fell.
        setState({ offered: offered ?? event, showing: 'screen' });
      } else if (lacksLocation(stores.permissions.getState())) {
        setState({ showing: 'refusal' });
        return;
      } else {
        setState({ events: [event], offered: null, followedId: null, showing: 'screen' });
      }
      haptics.alert();
    },

    addOffered(): void {
      const { events, offered } = getState();
      if (offered) setState({ events: [...events, offered], offered: null, followedId: null });
    },

    dropOffered: () => setState({ offered: null }),
    followPoint: (followedId: string) => setState({ followedId }),
    open: () => setState({ showing: 'screen' }),
    hide: () => setState({ showing: 'nothing' }),

    cancel(id: string): void {
      const events = getState().events.map((event): MobEvent =>
        event.id === id ? { ...event, state: 'cancelled' } : event,
      );
      setState(events.some(isActive) ? { events } : { events, offered: null, showing: 'nothing' });
    },

    start(): void {
      if (getState().events.some(isActive)) setState({ showing: 'screen' });
      subscribeToSelector(
        stores.mob,
        ({ events }) => events.some(isActive),
        (active) => backgroundTasks.setActive('mob', active),
      );
      subscribeToSelector(stores.permissions, lacksLocation, (isLocationMissing) => {
        if (!isLocationMissing && getState().showing === 'refusal')
          setState({ showing: 'nothing' });
      });
      addCleanup(feed.onFix(refineWith));
    },
  };
}
