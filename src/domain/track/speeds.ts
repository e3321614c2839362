import type { LatLon } from '../geodesy';

export interface SpeedSample {
  /** Since the track's first point. It never runs backward, even where the receiver's clock did. */
  elapsedMs: number;
  /** The part of `elapsedMs` spent under way. */
  movingMs: number;
  timeMs: number;
  kn: number;
  position: LatLon;
  segment: number;
}

export type TimeAxis = 'elapsedMs' | 'movingMs';

/** One wild position makes two wild speeds, out and back, so the median needs five. */
export const SPIKE_WINDOW_SIZE = 5;

/** The highest speed to which a gust or a wave takes a boat from one sample to the next. */
export const getMaxSurgeKn = (usualKn: number): number => usualKn * 1.3 + 0.5;

/** The lower of the two middle values for an even count, and 0 for none. */
export const getMedian = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1] ?? 0;

/**
 * Emits each sample, with a spike replaced by the median of its window. The first four wait for the
 * fifth. A sample that `isVerified` is never a spike.
 */
export function createSpikeFilter(emitSample: (sample: SpeedSample) => void) {
  const recentKn: number[] = [];
  let pending: [SpeedSample, boolean][] | null = [];

  function removeSpike(sample: SpeedSample, isVerified: boolean): SpeedSample {
    if (isVerified || sample.kn <= getMaxSurgeKn(Math.min(...recentKn))) return sample;
    const medianKn = getMedian(recentKn);
    return sample.kn > getMaxSurgeKn(medianKn) ? { ...sample, kn: medianKn } : sample;
  }

  return {
    addSample(sample: SpeedSample, isVerified: boolean): void {
      if (recentKn.push(sample.kn) > SPIKE_WINDOW_SIZE) recentKn.shift();
      if (!pending) return emitSample(removeSpike(sample, isVerified));
      if (pending.push([sample, isVerified]) < SPIKE_WINDOW_SIZE) return;
      for (const entry of pending) emitSample(removeSpike(...entry));
      pending = null;
    },

    /** The samples of a track too short to fill the window. Unverified ones are held to its median. */
    getPendingSamples: (): SpeedSample[] =>
      (pending ?? []).map(([sample, isVerified]) =>
        isVerified ? sample : { ...sample, kn: Math.min(sample.kn, getMedian(recentKn)) },
      ),
  };
}

const MAX_BUCKET_COUNT = 240;

/** Keeps the two end samples, and the slowest and fastest in each of at most 240 spans of `axis`. */
export function createSpeedTrace(axis: TimeAxis) {
  let buckets: { slowest: SpeedSample; fastest: SpeedSample }[] = [];
  let bucketMs = 1000;
  let bucketEndMs = 0;
  let first: SpeedSample | null = null;
  let last: SpeedSample | null = null;

  function addToBucket(sample: SpeedSample): void {
    const bucket = buckets[buckets.length - 1];
    if (!bucket || sample[axis] >= bucketEndMs) {
      buckets.push({ slowest: sample, fastest: sample });
      bucketEndMs = (Math.floor(sample[axis] / bucketMs) + 1) * bucketMs;
    } else if (sample.kn > bucket.fastest.kn) bucket.fastest = sample;
    else if (sample.kn <= bucket.slowest.kn) bucket.slowest = sample;
  }

  const listExtremes = (): SpeedSample[] =>
    buckets.flatMap(({ slowest, fastest }) => {
      if (slowest === fastest) return slowest;
      return slowest.elapsedMs < fastest.elapsedMs ? [slowest, fastest] : [fastest, slowest];
    });

  return {
    getSamples: () => (first && last ? [...new Set([first, ...listExtremes(), last])] : []),
    addSample(sample: SpeedSample): void {
      first ??= sample;
      last = sample;
      addToBucket(sample);
      while (buckets.length > MAX_BUCKET_COUNT) {
        const extremes = listExtremes();
        buckets = [];
        bucketMs *= 2;
        extremes.forEach(addToBucket);
      }
    },
  };
}
