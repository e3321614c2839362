import { createStore } from 'zustand/vanilla';

import type { DetailedLine } from '../domain/track/detailedLine';
import type { Track } from '../domain/track/track';

interface ShownTrackState {
  /** The finished track that the chart store's `shownTrackId` names. */
  track: Track | null;
  /** Null while its points are read. */
  line: DetailedLine | null;
}

export const createShownTrackStore = () =>
  createStore<ShownTrackState>(() => ({ track: null, line: null }));
