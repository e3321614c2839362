import { createContext, useContext, useLayoutEffect } from 'react';

/** Counts the sheets and full screens that lie over the tabs. */
export const CoverContext = createContext<(change: 1 | -1) => void>(() => {});

/** Hides the tabs from screen readers while mounted. */
export function useCovering(): void {
  const changeOverlayCount = useContext(CoverContext);
  useLayoutEffect(() => {
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [changeOverlayCount]);
}
