import { useRef } from 'react';

/** An `onPress` within this time of `onPressOut` belongs to the same touch. */
const RELEASE_WINDOW_MS = 500;

/**
 * Handlers for a Pressable that calls `action` once, at touch-down. A screen reader or a switch
 * sends `onPress` with no touch, and that calls it too.
 */
export function useTouchDownPress(action: () => void) {
  const ignorePressUntilMs = useRef(-Infinity);
  return {
    onPressIn(): void {
      ignorePressUntilMs.current = Infinity;
      action();
    },
    onPressOut(): void {
      ignorePressUntilMs.current = performance.now() + RELEASE_WINDOW_MS;
    },
    onPress(): void {
      if (performance.now() > ignorePressUntilMs.current) action();
    },
  };
}
