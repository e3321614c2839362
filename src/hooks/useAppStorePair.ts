import { useCallback } from 'react';
import type { ExtractState } from 'zustand/vanilla';

import type { Stores } from '../store';
import { useApp } from './useApp';
import { useVisibleSnapshot } from './useVisibleSnapshot';

/** `useAppStore` for a value that depends on two stores. It renders only when that value changes. */
export function useAppStorePair<First extends keyof Stores, Second extends keyof Stores, Value>(
  firstName: First,
  secondName: Second,
  selector: (first: ExtractState<Stores[First]>, second: ExtractState<Stores[Second]>) => Value,
): Value {
  const { stores } = useApp();
  const first = stores[firstName];
  const second = stores[secondName];
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [first.subscribe(listener), second.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [first, second],
  );
  return useVisibleSnapshot(subscribe, () =>
    selector(
      first.getState() as ExtractState<Stores[First]>,
      second.getState() as ExtractState<Stores[Second]>,
    ),
  );
}
