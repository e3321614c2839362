import { router } from 'expo-router';
import { createContext } from 'react';

interface TrackSelection {
  /** The track whose detail is beside the list, or null where a detail is a screen of its own. */
  selectedId: string | null;
  openTrack: (id: string) => void;
}

export const ROUTED_SELECTION: TrackSelection = {
  selectedId: null,
  openTrack: (id) => router.navigate(`/tracks/${id}`),
};

export const TrackSelectionContext = createContext(ROUTED_SELECTION);
