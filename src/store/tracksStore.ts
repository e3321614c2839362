import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { TrackLine } from '../domain/track/line';
import { getAverageKn } from '../domain/track/totals';
import { trackSchema, type Track } from '../domain/track/track';
import type { LongGap } from '../domain/track/trackAggregator';
import type { Persistence } from './persistence';

export const TRACKS_RECORD_KEY = 'tracks';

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
  /** Set while the user has to choose between continuing and finishing at the last point. */
  longGap: LongGap | null;
  /** A write has failed, and what it held waits in memory. */
  unsaved: boolean;
  /** The export in progress. `id` is a track's, `gpx` or `backup`. `progress` runs from 0 to 1. */
  exporting: { id: string; progress: number } | null;
}

export const createTracksStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<TracksState>(() => ({
      tracks: [],
      recording: null,
      line: null,
      underWay: false,
      longGap: null,
      unsaved: false,
      exporting: null,
    })),
    // Version 2 adds optional fields and allows a null duration.
    {
      key: TRACKS_RECORD_KEY,
      version: 2,
      schema,
      migrations: { 1: (data) => data },
      isRebuildable: true,
    },
  );

export const findTrack = ({ recording, tracks }: TracksState, id: string): Track | undefined =>
  recording?.id === id ? recording : tracks.find((track) => track.id === id);

/** Every track, with a recording's figures up to date. */
export const listCurrentTracks = ({ recording, tracks }: TracksState): Track[] =>
  tracks.map((track) => (track.id === recording?.id ? recording : track));

const findLastRecorded = (tracks: Track[]) => tracks.find(({ importKey }) => !importKey);

/** A figure of the recording, or else of the last track. It is unknown while the file is read. */
const createFigureSelector =
  (getFigure: (track: Track) => number) =>
  ({ recording, line, tracks }: TracksState): number | null => {
    const track = recording ?? findLastRecorded(tracks);
    if (recording && !line) return null;
    return track ? getFigure(track) : 0;
  };

export const selectLogNm = createFigureSelector((track) => track.distanceNm);

export const selectAverageKn = createFigureSelector(getAverageKn);

export const isShowingLastTrack = ({ recording, tracks }: TracksState): boolean =>
  !recording && findLastRecorded(tracks) !== undefined;
