import { createContext, useContext, useMemo } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Dispose } from '../ports/dispose';
import { useApp } from './useApp';

/** Whether the enclosing route is focused and uncovered. It is a store, so a change renders nothing. */
export const InViewContext = createContext(createStore<boolean>(() => true));

interface Visibility {
  /** True while the app is in the foreground and the enclosing route, if any, is in view. */
  isVisible(): boolean;
  /** Calls `listener` whenever the result of `isVisible` may have changed. */
  subscribe(listener: () => void): Dispose;
}

/** Tracks whether the user can see the calling component, without rendering it on a change. */
export function useVisibility(): Visibility {
  const { device } = useApp().stores;
  const inView = useContext(InViewContext);
  return useMemo(
    () => ({
      isVisible: () => device.getState().foreground && inView.getState(),
      subscribe(listener) {
        const subscriptions = [device.subscribe(listener), inView.subscribe(listener)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    }),
    [device, inView],
  );
}
