import { useMemo } from 'react';

import type { FeedFix } from '../domain/fix/fix';
import type { ActiveRoute } from '../domain/navigation/activeRoute';
import { computeGuidance, type Guidance } from '../domain/navigation/guidance';
import { hasActiveMob } from '../store/mobStore';
import { useAppStore } from './useAppStore';
import { useAppStorePair } from './useAppStorePair';

/** The route that views guide along. It is null during a MOB, which takes precedence. */
export function useActiveRoute(): ActiveRoute | null {
  const isMobActive = useAppStore('mob', hasActiveMob);
  return useAppStore('navigation', ({ activeRoute }) => (isMobActive ? null : activeRoute));
}

/** `computeGuidance` along `route`, which returns the same object until its arguments change. */
function memoizeGuidance(route: ActiveRoute | null) {
  let last: { liveFix: FeedFix | null; closingKn: number | null; guidance: Guidance } | null = null;
  return (liveFix: FeedFix | null, closingKn: number | null): Guidance => {
    if (!last || last.liveFix !== liveFix || last.closingKn !== closingKn) {
      last = { liveFix, closingKn, guidance: computeGuidance(route, liveFix, closingKn) };
    }
    return last.guidance;
  };
}

/** Renders only when the result of `selector` changes, which is a primitive or `guidance` itself. */
export function useGuidanceValue<Value>(
  selector: (guidance: Guidance, fixWallMs: number | null) => Value,
): Value {
  const route = useActiveRoute();
  const getGuidance = useMemo(() => memoizeGuidance(route), [route]);
  return useAppStorePair('position', 'navigation', ({ fix, live, fixWallMs }, { closingKn }) =>
    selector(getGuidance(live ? fix : null, closingKn), fixWallMs),
  );
}

/** Renders on every fix. */
export const useGuidance = (): Guidance => useGuidanceValue((guidance) => guidance);
