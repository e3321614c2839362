import { createStore } from 'zustand/vanilla';

import type { Anchorage, AnchorageSummary } from '../domain/anchor/anchorage';

interface AnchorHistoryState {
  /** Newest first. Null until they are first listed. */
  summaries: AnchorageSummary[] | null;
  /** The anchorage that Disarm has just ended, until the user closes its summary. */
  endedAnchorage: Anchorage | null;
}

/** Not persisted: the history is in files. */
export const createAnchorHistoryStore = () =>
  createStore<AnchorHistoryState>(() => ({ summaries: null, endedAnchorage: null }));
