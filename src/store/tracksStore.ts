import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { TrackLine } from '../domain/track/line';
import { averageKn } from '../domain/track/totals';
import { trackSchema, type Track } from '../domain/track/track';
import type { Persistence } from './persistence';

const schema = z.object({
  /** Newest first. A recording's figures are brought up to date here only when it stops. */
  tracks: z.array(trackSchema),
});

export interface TracksState extends z.infer<typeof schema> {
  /** The track being recorded, with its figures as of the newest point. */
  recording: Track | null;
  /** Its line. Null for the moment after a restart in which its file is read. */
  line: TrackLine | null;
  /** Points are written as they come, and not held back as they are at rest. */
  underWay: boolean;
  /** A write has failed, and what it held waits in memory. */
  unsaved: boolean;
  /** The GPX export in hand, and how far it has come, from 0 to 1. */
  exporting: { id: string; share: number } | null;
}

export const createTracksStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<TracksState>(() => ({
      tracks: [],
      recording: null,
      line: null,
      underWay: false,
      unsaved: false,
      exporting: null,
    })),
    { key: 'tracks', version: 1, schema },
  );

export const findTrack = ({ recording, tracks }: TracksState, id: string): Track | undefined =>
  recording?.id === id ? recording : tracks.find((track) => track.id === id);

/** A figure of the recording, or else of the last track. It is unknown while the file is read. */
const logged =
  (figure: (track: Track) => number) =>
  ({ recording, line, tracks }: TracksState): number | null => {
    const track = recording ?? tracks[0];
    if (recording && !line) return null;
    return track ? figure(track) : 0;
  };

export const loggedNm = logged((track) => track.distanceNm);

export const loggedAverageKn = logged(averageKn);

export const logsLastTrack = ({ recording, tracks }: TracksState): boolean =>
  !recording && tracks.length > 0;
