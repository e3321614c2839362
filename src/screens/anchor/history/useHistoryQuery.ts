import { useCallback, useState } from 'react';

import { useApp } from '../../../hooks/useApp';
import { useInView } from '../../../hooks/useInView';

type QueryState<Value> = { status: 'loading' | 'failed' } | { status: 'ready'; value: Value };

/**
 * Calls `readValue` while the screen is in view, and again every `refreshMs` if that is given. A null
 * result counts as a failure. `readValue` must keep its identity between renders.
 */
export function useHistoryQuery<Value>(readValue: () => Promise<Value | null>, refreshMs?: number) {
  const { clock, logger } = useApp().adapters;
  const [state, setState] = useState<QueryState<Value>>({ status: 'loading' });

  const reload = useCallback(async () => {
    try {
      const value = await readValue();
      setState(value === null ? { status: 'failed' } : { status: 'ready', value });
    } catch (error) {
      logger.logError('storage', 'read anchor history', error);
      setState({ status: 'failed' });
    }
  }, [readValue, logger]);

  useInView(
    useCallback(() => {
      void reload();
      return refreshMs === undefined ? undefined : clock.every(refreshMs, () => void reload());
    }, [reload, refreshMs, clock]),
  );

  return { ...state, reload };
}
