import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';

import type { ClockPort } from '../ports/clock';

/** How long a press blocks a second tap, counted from the render that shows its result. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

/** How far a second tap may be from the first on each axis. It is less than the smallest target. */
export const DOUBLE_TAP_SLOP_PX = 40;

interface Press {
  controlId: string;
  pageX: number;
  pageY: number;
}

function isSecondTap(first: Press, next: Press): boolean {
  const offsetPx = Math.max(Math.abs(next.pageX - first.pageX), Math.abs(next.pageY - first.pageY));
  return next.controlId === first.controlId || offsetPx < DOUBLE_TAP_SLOP_PX;
}

/** The state that `AppPressable` and `DoubleTapShield` share. */
export function createDoubleTapGuard(clock: Pick<ClockPort, 'after'>) {
  const store = createStore<{ recentPress: Press | null }>(() => ({ recentPress: null }));
  return {
    store,

    /** Returns false if `press` is the second tap of a double tap, and otherwise records it. */
    acceptPress(press: Press): boolean {
      const { recentPress } = store.getState();
      if (recentPress && isSecondTap(recentPress, press)) return false;
      store.setState({ recentPress: press });
      return true;
    },

    scheduleExpiry: () =>
      clock.after(DOUBLE_TAP_INTERVAL_MS, () => store.setState({ recentPress: null })),
  };
}

export type DoubleTapGuard = ReturnType<typeof createDoubleTapGuard>;

export const DoubleTapGuardContext = createContext<DoubleTapGuard | null>(null);
