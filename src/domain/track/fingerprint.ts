import type { TrackPoint } from './track';

/** With these, every intermediate value is an exact integer below 2^53. */
const MULTIPLIER = 1_000_003;
const MODULUS = 4_294_967_291;

/**
 * Identifies a run of points by their count, first and last times, and positions to a centimetre.
 * Keys are stored as `importKey`, so a change here would let old imports be added again.
 */
export function createFingerprint() {
  let pointCount = 0;
  let hash = 0;
  let firstTime = '';
  let lastTime = '';

  return {
    addPoint({ lat, lon, t }: TrackPoint): void {
      pointCount += 1;
      hash = (hash * MULTIPLIER + Math.round((lat + 90) * 1e7)) % MODULUS;
      hash = (hash * MULTIPLIER + Math.round((lon + 180) * 1e7)) % MODULUS;
      if (!t) return;
      firstTime ||= t;
      lastTime = t;
    },
    getPointCount: () => pointCount,
    /** Both are empty if no point has a time. */
    getTimes: () => ({ firstTime, lastTime }),
    getKey: () =>
      [pointCount, hash, Date.parse(firstTime) || 0, Date.parse(lastTime) || 0]
        .map((part) => part.toString(36))
        .join('.'),
  };
}

export interface PointRun {
  firstPoint: TrackPoint;
  pointCount: number;
  key: string;
}

/** Finds which of `runs` occur within a track, given its points in order. */
export function createRunFinder(runs: PointRun[], onFound: (key: string) => void) {
  const firstLatitudes = new Set(runs.map(({ firstPoint }) => firstPoint.lat));
  const candidates = new Map<ReturnType<typeof createFingerprint>, PointRun>();

  return (point: TrackPoint): void => {
    for (const run of firstLatitudes.has(point.lat) ? runs : []) {
      const { lat, lon, t } = run.firstPoint;
      const isStart = lat === point.lat && lon === point.lon && t === point.t;
      // One candidate a run keeps this linear where a moored boat repeats one position.
      if (isStart && ![...candidates.values()].includes(run)) {
        candidates.set(createFingerprint(), run);
      }
    }
    for (const [fingerprint, run] of candidates) {
      fingerprint.addPoint(point);
      if (fingerprint.getPointCount() < run.pointCount) continue;
      if (fingerprint.getKey() === run.key) onFound(run.key);
      candidates.delete(fingerprint);
    }
  };
}
