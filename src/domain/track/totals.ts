import { UNDER_WAY_KN } from '../fix/fix';
import { distanceM } from '../geodesy';
import { M_PER_NM, speedKn } from '../units';
import { createSpeedTrace, createSpikeFilter } from './speeds';
import type { Track, TrackPoint } from './track';

type Totals = Pick<
  Track,
  'points' | 'segments' | 'distanceNm' | 'durationS' | 'movingS' | 'maxSogKn'
>;

/**
 * The log over the moving time. Drift adds to the one and not to the other, so a day becalmed is
 * held to the maximum speed.
 */
export const averageKn = ({ distanceNm, movingS, maxSogKn }: Totals): number =>
  movingS > 0 ? Math.min(distanceNm / (movingS / 3600), maxSogKn) : 0;

/** Sums up a track point by point, in constant memory. */
export function createTotals() {
  let last: TrackPoint | null = null;
  let lastMs = 0;
  let points = 0;
  let segment = 0;
  let logM = 0;
  let elapsedMs = 0;
  let movingMs = 0;
  let maxKn = 0;

  const trace = createSpeedTrace();
  const spikes = createSpikeFilter((sample) => {
    if (sample.kn > maxKn) maxKn = sample.kn;
    trace.add(sample);
  });

  return {
    add(point: TrackPoint, beginsSegment: boolean): void {
      const timeMs = Date.parse(point.t);
      const legMs = last && timeMs > lastMs ? timeMs - lastMs : 0;
      let kn = point.sogKn ?? 0;

      if (beginsSegment || !last) segment += 1;
      else {
        const legM = distanceM(last, point);
        const legKn = legMs > 0 ? speedKn(legM, legMs) : 0;
        logM += legM;
        if (legKn < UNDER_WAY_KN) {
          // She lay still for this whole leg, whatever her speed at its two ends.
          kn = legKn;
          spikes.add({ elapsedMs, timeMs: lastMs, kn, position: last, segment });
        } else {
          movingMs += legMs;
          // Some receivers say 0 for a speed that they do not know.
          if (kn === 0) kn = legKn;
        }
      }

      elapsedMs += legMs;
      spikes.add({ elapsedMs, timeMs, kn, position: point, segment });
      points += 1;
      last = point;
      lastMs = timeMs;
    },

    speeds: trace.samples,

    read: (): Totals => ({
      points,
      segments: segment,
      distanceNm: logM / M_PER_NM,
      durationS: elapsedMs / 1000,
      movingS: movingMs / 1000,
      maxSogKn: Math.max(maxKn, spikes.waitingKn()),
    }),
  };
}
