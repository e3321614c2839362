import type { ActiveRoute } from '../domain/navigation/activeRoute';
import { computeGuidance, type Guidance } from '../domain/navigation/guidance';
import { followedMob } from '../store/mobStore';
import { useAppStore } from './useAppStore';

/** The route that views guide along. It is null during a MOB, which takes precedence. */
export function useActiveRoute(): ActiveRoute | null {
  const isMobActive = useAppStore('mob', (mob) => followedMob(mob) !== null);
  return useAppStore('navigation', ({ activeRoute }) => (isMobActive ? null : activeRoute));
}

export function useGuidance(): Guidance {
  const route = useActiveRoute();
  const liveFix = useAppStore('position', ({ fix, live }) => (route && live ? fix : null));
  const closingKn = useAppStore('navigation', (navigation) => navigation.closingKn);
  return computeGuidance(route, liveFix, closingKn);
}
