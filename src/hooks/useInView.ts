import { useEffect } from 'react';

import type { Dispose } from '../ports/dispose';
import { useVisibility } from './useVisibility';

/**
 * Runs `effect` only while its screen is in view and the app is in the foreground. Use it for a
 * view's timers, sensors and animations. `effect` restarts whenever its identity changes.
 */
export function useInView(effect: () => Dispose | void): void {
  const visibility = useVisibility();
  useEffect(() => {
    let isRunning = false;
    let cleanup: Dispose | void;

    function updateEffect(): void {
      if (visibility.isVisible() === isRunning) return;
      isRunning = !isRunning;
      if (isRunning) cleanup = effect();
      else cleanup?.();
    }

    updateEffect();
    const unsubscribe = visibility.subscribe(updateEffect);
    return () => {
      unsubscribe();
      if (isRunning) cleanup?.();
    };
  }, [visibility, effect]);
}
