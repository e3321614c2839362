import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { ORIENTATIONS, WHOLE_OCEAN, type ChartViewState } from '../domain/chart/follow';
import type { ChartPick } from '../domain/seamarks/pick';
import type { Persistence } from './persistence';

/** About a mile across a phone, where marks show their names and lights. */
const DEFAULT_ZOOM = 13;

const schema = z.object({
  orientation: z.enum(ORIENTATIONS),
  zoom: z.number(),
  pannedTo: z.nullable(z.object({ lat: z.number(), lon: z.number() })),
  noticeRead: z.boolean(),
  upDeg: z.nullable(z.number()),
  shownTrackId: z.optional(z.string()),
});

interface ChartState extends ChartViewState {
  /** Counts presses of the camera buttons, each of which cancels an active gesture. */
  cameraCommandCount: number;
  /** The user has read that the chart has no depths. */
  noticeRead: boolean;
  pick: ChartPick | null;
  /** The finished track that is drawn on the chart. */
  shownTrackId?: string;
}

export const createChartStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<ChartState>(() => ({
      orientation: 'northUp',
      zoom: DEFAULT_ZOOM,
      pannedTo: null,
      noticeRead: false,
      upDeg: null,
      boatShiftPx: { x: 0, y: 0 },
      noPositionCamera: WHOLE_OCEAN,
      cameraCommandCount: 0,
      pick: null,
    })),
    {
      key: 'chart',
      version: 1,
      schema,
      // Only a panned chart needs its `upDeg` after a restart.
      canDeferWrite: (saved, current) =>
        !current.pannedTo && shallow({ ...saved, upDeg: current.upDeg }, current),
    },
  );
