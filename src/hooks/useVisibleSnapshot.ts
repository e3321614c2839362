import { useCallback, useSyncExternalStore } from 'react';

import type { Dispose } from '../ports/dispose';
import { useVisibility } from './useVisibility';

/** `useSyncExternalStore`, except that a change is deferred until the component is visible. */
export function useVisibleSnapshot<Value>(
  subscribe: (listener: () => void) => Dispose,
  getSnapshot: () => Value,
): Value {
  const visibility = useVisibility();
  const subscribeWhileVisible = useCallback(
    (onChange: () => void) => {
      function notifyIfVisible(): void {
        if (visibility.isVisible()) onChange();
      }
      const subscriptions = [subscribe(notifyIfVisible), visibility.subscribe(notifyIfVisible)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [subscribe, visibility],
  );
  return useSyncExternalStore(subscribeWhileVisible, getSnapshot);
}
