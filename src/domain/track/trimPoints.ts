import { getPolylines, type TrackLine, type TrackProgress } from './line';

export type TrimRange = Record<'start' | 'end', TrackProgress>;

const MAX_SAMPLE_COUNT = 400;
const MAX_BOUNDARY_COUNT = 200;

/** Collects the points at which a track can be trimmed: an even sample, and both sides of its gaps. */
export function createTrimPointSampler() {
  const boundaries: TrackProgress[] = [];
  let samples: TrackProgress[] = [];
  let step = 1;
  let last: TrackProgress | null = null;

  return {
    addPoint(point: TrackProgress, isSegmentStart: boolean): void {
      if (last && isSegmentStart && boundaries.push(last, point) > MAX_BOUNDARY_COUNT) {
        boundaries.splice(0, 2);
      }
      last = point;
      if ((point.index - (samples[0] ?? point).index) % step !== 0) return;
      if (samples.push(point) <= MAX_SAMPLE_COUNT) return;
      samples = samples.filter((_, sampleIndex) => sampleIndex % 2 === 0);
      step *= 2;
    },

    getPoints: (): TrackProgress[] =>
      last ? [...new Set([...samples, ...boundaries, last])].sort((a, b) => a.index - b.index) : [],
  };
}

/** The parts of `line` that a trim to `range` would keep. */
export function getKeptPolylines(line: TrackLine, { start, end }: TrimRange): TrackProgress[][] {
  return getPolylines(line)
    .map((polyline) => {
      const isOnPolyline = ({ index }: TrackProgress) =>
        index >= (polyline[0]?.index ?? 0) && index <= (polyline.at(-1)?.index ?? 0);
      const inner = polyline.filter(({ index }) => index > start.index && index < end.index);
      return [start, ...inner, end].filter(isOnPolyline);
    })
    .filter((polyline) => polyline.length > 1);
}
