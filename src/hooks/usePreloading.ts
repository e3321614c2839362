import { useEffect } from 'react';

import { preloadNextView } from '../components/deferred';
import { useStartupComplete } from './useStartupComplete';

const PRELOAD_INTERVAL_MS = 50;

/** After start-up, loads the deferred views one per task. */
export function usePreloading(): void {
  const isStartupComplete = useStartupComplete();
  useEffect(() => {
    if (!isStartupComplete) return;
    let isMounted = true;
    let timer = setTimeout(async function runPreloadStep() {
      const didLoad = await preloadNextView();
      if (didLoad && isMounted) timer = setTimeout(runPreloadStep, PRELOAD_INTERVAL_MS);
    });
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [isStartupComplete]);
}
