import { createContext, useContext, useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Dispose } from '../ports/dispose';

/** Whether the enclosing screen is the one on show. It is a store, so a change renders nothing. */
export const InViewContext = createContext(createStore(() => true as boolean));

/** Runs an effect only while its screen is on show. Pass a stable function, as to `useEffect`. */
export function useInView(effect: () => Dispose): void {
  const inView = useContext(InViewContext);
  useEffect(() => {
    let stop = inView.getState() ? effect() : null;
    const unsubscribe = inView.subscribe((shown) => {
      stop?.();
      stop = shown ? effect() : null;
    });
    return () => {
      unsubscribe();
      stop?.();
    };
  }, [inView, effect]);
}
