import { useEffect } from 'react';

import { preloadNext } from '../components/deferred';

const AFTER_START_MS = 1000;
const BETWEEN_MS = 50;

/** Once the first screen is up, loads the rest of the app a piece at a time. */
export function usePreloading(): void {
  useEffect(() => {
    let mounted = true;
    let timer = setTimeout(async function step() {
      if ((await preloadNext()) && mounted) timer = setTimeout(step, BETWEEN_MS);
    }, AFTER_START_MS);
    return () => {
      mounted = false;
      clearTimeout(timer);
    };
  }, []);
}
