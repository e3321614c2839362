import * as z from 'zod/mini';

import { mobMarkSchema, TRACKS_DIRECTORY, trimSchema, type TrackPoint } from './track';

/** Version 2 only adds optional fields, so one reader serves both. */
export const FILE_VERSION = 2;
const READABLE_VERSIONS: unknown[] = [1, FILE_VERSION];
const EXTENSION = '.jsonl';

export const getPointsFilePath = (id: string): string => `${TRACKS_DIRECTORY}/${id}${EXTENSION}`;

export const parseTrackId = (fileName: string): string | null =>
  fileName.endsWith(EXTENSION) ? fileName.slice(0, -EXTENSION.length) : null;

const isOptionalNumber = (value: unknown) => typeof (value ?? 0) === 'number';

/** Checked by hand, since a schema would take most of the time that a long track needs to open. */
function isValidPoint(value: unknown): value is TrackPoint {
  const { t, lat, lon, sogKn, movingS, maxKn } = (value ?? {}) as Record<string, unknown>;
  return (
    typeof lat === 'number' &&
    typeof lon === 'number' &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    isOptionalNumber(sogKn) &&
    isOptionalNumber(movingS) &&
    isOptionalNumber(maxKn) &&
    (t === undefined || (typeof t === 'string' && !Number.isNaN(Date.parse(t))))
  );
}

const segmentCauseSchema = z.enum(['start', 'restart', 'gap', 'baseline']);

/** A later value of a field replaces an earlier one. */
const metadataSchema = z.partial(
  z.object({
    version: z.number(),
    startedAt: z.iso.datetime(),
    name: z.string(),
    importKey: z.string(),
    /** The next point begins a segment. */
    segment: segmentCauseSchema,
    /** With `segment`: the time without a usable fix. */
    gapS: z.number(),
    /** With `segment`: the straight line across the gap counts as sailed. */
    isBridged: z.boolean(),
    /** The newest position of a stationary boat. It is not part of the track. */
    held: z.custom<TrackPoint>(isValidPoint),
    /** Replaces only an earlier one with the same id. */
    mob: mobMarkSchema,
    clockStepS: z.number(),
    /** When a long gap began. Null once the user has chosen to continue. */
    longGapAt: z.nullable(z.iso.datetime()),
    trim: trimSchema,
    hasLostPoints: z.boolean(),
    /** Null undoes a Stop. */
    endedAt: z.nullable(z.iso.datetime()),
  }),
);

export type SegmentCause = z.infer<typeof segmentCauseSchema>;

export type Metadata = z.infer<typeof metadataSchema> & {
  /** Stands for a line that could not be decoded. It is never written. */
  isInvalid?: true;
};

/** One line of a points file. */
export type Entry = TrackPoint | Metadata;

export const isPoint = (entry: Entry): entry is TrackPoint => 'lat' in entry;

const escapeUnit = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** One JSON object a line, in ASCII, so that a file can be read in parts cut at any byte. */
export const encodeEntries = (entries: Entry[]): string =>
  entries
    .map((entry) => `${JSON.stringify(entry)}\n`)
    .join('')
    .replace(/[\u007f-\uffff]/g, escapeUnit);

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** Validates the parsed JSON of one line. Throws on a version that a later release wrote. */
export function decodeEntry(value: unknown): Entry {
  const version = (value as { version?: unknown } | null)?.version;
  if (version !== undefined && !READABLE_VERSIONS.includes(version)) {
    throw new Error(`Points file has unknown version=${version}`);
  }
  if (isValidPoint(value)) return value;
  const { data: metadata = {} } = metadataSchema.safeParse(value);
  return Object.keys(metadata).length > 0 ? metadata : { isInvalid: true };
}

export const decodeLines = (lines: string[]): Entry[] =>
  lines.filter(Boolean).map(parseLine).map(decodeEntry);
