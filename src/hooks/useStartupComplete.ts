import { useEffect, useState } from 'react';

const STARTUP_DURATION_MS = 1000;

/** Returns false for the first second after mount, so that optional work does not delay start-up. */
export function useStartupComplete(): boolean {
  const [isComplete, setComplete] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setComplete(true), STARTUP_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isComplete;
}
