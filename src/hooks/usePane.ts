import { createContext, useContext } from 'react';

/** The `main` pane holds the corner with the MOB button, and the `side` pane comes before it. */
export type PaneName = 'side' | 'main';

export const PaneContext = createContext<PaneName | null>(null);

/** The pane of a split screen that the caller is in, or null if it has the whole screen. */
export const usePane = () => useContext(PaneContext);
