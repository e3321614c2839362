import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../domain/geodesy';
import type { TideStation } from '../domain/tides/station';

/** `chartCenter` is where the search for the station started, if not at the boat. */
export type TideSelection =
  | { kind: 'station'; station: TideStation; chartCenter?: LatLon | null }
  | { kind: 'noStation' | 'noPosition' };

/** The Chart tab shows the tide sheet while there is a selection. */
export const createTidesStore = () =>
  createStore<{ selection: TideSelection | null }>(() => ({ selection: null }));
