import type { ExtractState } from 'zustand/vanilla';

import type { Stores } from '../store';
import { useApp } from './useApp';
import { useVisibleSnapshot } from './useVisibleSnapshot';

/**
 * Reads one value from a store. `selector` returns a primitive, or an object that the store holds.
 * A change renders nothing while the screen is out of view or the app is in the background. The
 * first render after that has the current value.
 */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  const store = useApp().stores[name];
  return useVisibleSnapshot(store.subscribe, () =>
    selector(store.getState() as ExtractState<Stores[Name]>),
  );
}
