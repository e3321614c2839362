import { createContext } from 'react';

/** True where tiles have height to spare for a lesser reading. */
export const TallTilesContext = createContext(false);
