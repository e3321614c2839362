import * as z from 'zod/mini';

import { sectorSchema } from './sector';
import type { TrailPoint } from './trail';

export const SAMPLE_PERIOD_MS = 20_000;

const MAX_OVERVIEW_POINT_COUNT = 1500;
/** Changes of the swing area this close together are steps of one adjustment. */
const ADJUSTMENT_DURATION_MS = 15_000;

const areaSchema = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  radiusM: z.number().check(z.gt(0)),
  sector: z.nullable(sectorSchema),
});

export const anchorageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('area'), wallMs: z.number(), area: areaSchema }),
  z.object({
    type: z.literal('alarm'),
    wallMs: z.number(),
    cause: z.enum(['dragging', 'sector', 'no-fix']),
  }),
  z.object({ type: z.literal('acknowledged'), wallMs: z.number() }),
  // `not-recorded` is a part of the watch with no journal, such as the part under version 1.0.
  z.object({
    type: z.enum(['gps-gap', 'not-running', 'not-recorded']),
    wallMs: z.number(),
    endMs: z.number(),
    /** The watch's greatest distance at a restart, which the stored samples may lack. */
    maxDistM: z.optional(z.number()),
  }),
]);

export const anchorageSummarySchema = z.object({
  /** Also the name of its file. */
  id: z.string().check(z.regex(/^[\w-]{1,80}$/)),
  /** The `id` of the anchor watch. Arming the same anchor again starts another anchorage. */
  anchorId: z.string().check(z.regex(/^[\w-]{1,60}$/)),
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  /** The anchor point, radius and sector at the end. */
  area: areaSchema,
  maxDistM: z.nullable(z.number()),
  alarmCount: z.int(),
});

export type AnchorageEvent = z.infer<typeof anchorageEventSchema>;
export type AnchorageSummary = z.infer<typeof anchorageSummarySchema>;
export type AnchorageHeader = Omit<AnchorageSummary, 'maxDistM' | 'alarmCount'>;
export type GapType = Extract<AnchorageEvent, { endMs: number }>['type'];

/** The good fix farthest from the anchor in one `SAMPLE_PERIOD_MS`. */
export interface AnchorageSample extends TrailPoint {
  distM: number;
}

/** One watch, from Arm to Disarm. Samples and events are oldest first. It is plain JSON data. */
export interface Anchorage extends AnchorageHeader {
  samples: AnchorageSample[];
  events: AnchorageEvent[];
}

export function summarizeAnchorage({ samples, events, ...header }: Anchorage): AnchorageSummary {
  const distancesM = [
    findFarthestSample(samples)?.distM,
    ...events.map((event) => ('endMs' in event ? event.maxDistM : undefined)),
  ].filter((distM) => distM !== undefined);
  return {
    ...header,
    maxDistM: distancesM.length > 0 ? Math.max(...distancesM) : null,
    alarmCount: events.filter(({ type }) => type === 'alarm').length,
  };
}

export const findFarthestSample = (samples: AnchorageSample[]): AnchorageSample | null =>
  samples.length > 0
    ? samples.reduce((farthest, sample) => (sample.distM > farthest.distM ? sample : farthest))
    : null;

/** At most `MAX_OVERVIEW_POINT_COUNT` samples, each the farthest from the anchor in its period. */
export function getOverviewTrail({ samples }: Anchorage): TrailPoint[] {
  const groupSize = Math.ceil(samples.length / MAX_OVERVIEW_POINT_COUNT);
  const trail: AnchorageSample[] = [];
  for (let index = 0; index < samples.length; index += groupSize) {
    const farthest = findFarthestSample(samples.slice(index, index + groupSize));
    if (farthest) trail.push(farthest);
  }
  return trail;
}

export const sumGapDurationMs = ({ events }: Anchorage, type: GapType): number =>
  events.reduce((sum, event) => (event.type === type ? sum + event.endMs - event.wallMs : sum), 0);

/**
 * Leaves out each change of area that changes nothing, or that the next event replaces at once.
 * Every anchor point is listed, since distances were measured from it.
 */
export function listNotableEvents({ events }: Anchorage): AnchorageEvent[] {
  let previousAreaJson: string | null = null;
  return events.filter((event, index) => {
    if (event.type !== 'area') return true;
    const next = events[index + 1];
    const isReplaced =
      next?.type === 'area' &&
      next.wallMs - event.wallMs < ADJUSTMENT_DURATION_MS &&
      next.area.lat === event.area.lat &&
      next.area.lon === event.area.lon;
    const areaJson = JSON.stringify(event.area);
    if (previousAreaJson !== null && (isReplaced || areaJson === previousAreaJson)) return false;
    previousAreaJson = areaJson;
    return true;
  });
}
