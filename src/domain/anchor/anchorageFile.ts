/**
 * An anchorage as ASCII text with one JSON value on each line:
 * - a header, `{"version":1, ...summary}`. It is the first line, and a later one replaces it;
 * - a sample, `[time in s since 1970, lat, lon, distance in m]`;
 * - an event, `{"type": ...}`;
 * - in a journal only, `{"setBackMs": ..., "wallMs": ...}`. The phone's clock was set back, which
 *   moves the start and every earlier sample and event back with it.
 */
import * as z from 'zod/mini';

import {
  anchorageEventSchema,
  anchorageSummarySchema,
  summarizeAnchorage,
  type Anchorage,
  type AnchorageEvent,
  type AnchorageSample,
  type AnchorageSummary,
} from './anchorage';

const FORMAT_VERSION = 1;

/** No header is longer than this. */
export const MAX_HEADER_BYTES = 1024;

const headerSchema = z.extend(anchorageSummarySchema, { version: z.literal(FORMAT_VERSION) });
const clockSetBackSchema = z.object({ setBackMs: z.number() });

/** `wallMs` keeps the lines of two equal changes distinct. */
export const serializeClockSetBack = (setBackMs: number, wallMs: number): string =>
  `${JSON.stringify({ setBackMs, wallMs })}\n`;

const serializeSample = ({ wallMs, lat, lon, distM }: AnchorageSample) =>
  `[${Math.round(wallMs / 1000)},${lat.toFixed(6)},${lon.toFixed(6)},${distM.toFixed(2)}]`;

export const serializeSamples = (samples: AnchorageSample[]): string =>
  samples.map((sample) => `${serializeSample(sample)}\n`).join('');

export function serializeAnchorage(anchorage: Anchorage): string {
  const summary = anchorageSummarySchema.parse(summarizeAnchorage(anchorage));
  const lines = [
    JSON.stringify({ version: FORMAT_VERSION, ...summary }),
    ...anchorage.events.map((event) => JSON.stringify(event)),
  ];
  return `${lines.join('\n')}\n${serializeSamples(anchorage.samples)}`;
}

function parseHeader(value: unknown): AnchorageSummary {
  const { version: _version, ...summary } = headerSchema.parse(value);
  return summary;
}

/** Reads the first line of `text`, and throws unless it is a header of this version. */
export const parseAnchorageSummary = (text: string): AnchorageSummary =>
  parseHeader(JSON.parse(text.slice(0, text.indexOf('\n'))));

/** A week has 30,000 samples, which is too many to check with a schema. */
function parseSample(values: unknown[]): AnchorageSample {
  if (values.length !== 4 || !values.every(Number.isFinite)) {
    throw new Error(`Invalid sample with length=${values.length}`);
  }
  const [timeS, lat, lon, distM] = values as [number, number, number, number];
  return { wallMs: timeS * 1000, lat, lon, distM };
}

const compareByTime = (first: { wallMs: number }, second: { wallMs: number }) =>
  first.wallMs - second.wallMs;

/**
 * Parses one or more serialized parts of an anchorage. A failed append can leave a line cut short,
 * which goes to `onDamagedLine`, and its retry can repeat a line, which is ignored.
 */
export function parseAnchorage(text: string, onDamagedLine: (error: unknown) => void): Anchorage {
  const samples: AnchorageSample[] = [];
  const events: AnchorageEvent[] = [];
  let summary: AnchorageSummary | null = null;
  let totalSetBackMs = 0;

  function applyClockSetBack({ setBackMs }: z.infer<typeof clockSetBackSchema>): void {
    totalSetBackMs += setBackMs;
    for (const entry of [...samples, ...events]) {
      entry.wallMs -= setBackMs;
      if ('endMs' in entry) entry.endMs -= setBackMs;
    }
  }

  for (const line of new Set(text.split('\n'))) {
    if (line === '') continue;
    try {
      const value = JSON.parse(line) as unknown[] | Record<string, unknown> | null;
      if (Array.isArray(value)) samples.push(parseSample(value));
      else if (value?.type) events.push(anchorageEventSchema.parse(value));
      else if (value?.setBackMs) applyClockSetBack(clockSetBackSchema.parse(value));
      else summary = parseHeader(value);
    } catch (error) {
      onDamagedLine(error);
    }
  }
  if (!summary) throw new Error(`File has no header with version=${FORMAT_VERSION}`);
  const { maxDistM: _maxDistM, alarmCount: _alarmCount, ...header } = summary;
  samples.sort(compareByTime);
  events.sort(compareByTime);
  const startedAtMs = header.startedAtMs - totalSetBackMs;
  const endedAtMs = Math.max(startedAtMs, header.endedAtMs, samples.at(-1)?.wallMs ?? 0);
  return { ...header, startedAtMs, endedAtMs, samples, events };
}
