import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { ExtractState } from 'zustand/vanilla';

import type { Stores } from '../store';
import { useApp } from './useApp';
import { InViewContext } from './useInView';

/**
 * One value from a store. Choose a primitive, or something that the store itself holds.
 * Tabs stay mounted, so a screen that is not on show hears nothing until it comes back.
 */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  choose: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  const store = useApp().stores[name];
  const inView = useContext(InViewContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const tell = () => inView.getState() && onChange();
      const stops = [store.subscribe(tell), inView.subscribe(tell)];
      return () => stops.forEach((stop) => stop());
    },
    [store, inView],
  );
  return useSyncExternalStore(subscribe, () =>
    choose(store.getState() as ExtractState<Stores[Name]>),
  );
}
