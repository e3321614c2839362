import { MAX_SPEED_KN, UNDER_WAY_KN } from '../fix/fix';
import { distanceM } from '../geodesy';
import { M_PER_NM, speedKn } from '../units';
import type { TrackProgress } from './line';
import type { Metadata } from './pointsFile';
import { createSpeedTrace, createSpikeFilter } from './speeds';
import type { Track, TrackPoint } from './track';

/** A longer stop within a leg is charted at zero. */
const MIN_CHARTED_STOP_MS = 10_000;

/** Over a leg this long, position noise cannot cause a spike. */
const MIN_RELIABLE_LEG_MS = 20_000;

export interface GapSummary {
  count: number;
  durationS: number;
  /** The part of the distance that is straight lines across gaps. */
  bridgedNm: number;
}

/**
 * The log over the moving time. Drift adds to the one and not to the other, so a day becalmed is
 * held to the maximum speed.
 */
export function getAverageKn(track: Pick<Track, 'distanceNm' | 'movingS' | 'maxSogKn'>): number {
  const { distanceNm, movingS, maxSogKn } = track;
  return movingS > 0 ? Math.min(distanceNm / (movingS / 3600), maxSogKn) : 0;
}

/** Sums up a track point by point, in constant memory. */
export function createTotals() {
  const gaps: GapSummary = { count: 0, durationS: 0, bridgedNm: 0 };
  let last: TrackPoint | null = null;
  /** The time of the newest point that has one. */
  let lastMs: number | null = null;
  let pointCount = 0;
  let segment = 0;
  let logM = 0;
  let elapsedMs = 0;
  let movingMs = 0;
  let maxKn = 0;

  const elapsedTrace = createSpeedTrace('elapsedMs');
  const movingTrace = createSpeedTrace('movingMs');
  const spikeFilter = createSpikeFilter((sample) => {
    if (sample.kn > maxKn) maxKn = sample.kn;
    elapsedTrace.addSample(sample);
    if (sample.kn >= UNDER_WAY_KN) movingTrace.addSample(sample);
  });

  function addSample(position: TrackPoint, timeMs: number, kn: number, isVerified: boolean): void {
    spikeFilter.addSample({ elapsedMs, movingMs, timeMs, kn, position, segment }, isVerified);
  }

  function addGap(gapM: number, intervalMs: number, metadata: Metadata): void {
    const gapMs = metadata.gapS === undefined ? intervalMs : metadata.gapS * 1000;
    // At a new baseline the receiver's clock may have stepped.
    elapsedMs += metadata.segment === 'baseline' ? gapMs : Math.max(gapMs, intervalMs);
    gaps.count += 1;
    gaps.durationS += gapMs / 1000;
    if (!metadata.isBridged) return;
    gaps.bridgedNm += gapM / M_PER_NM;
    logM += gapM;
    movingMs += gapMs;
  }

  /** A leg whose moving time and top speed the recorder measured. Any stop is charted first. */
  function addMeasuredLeg(from: TrackPoint, to: TrackPoint, timeMs: number, legMs: number): void {
    const legMovingMs = Math.min(legMs, (to.movingS ?? 0) * 1000);
    const hasStop = legMs - legMovingMs >= MIN_CHARTED_STOP_MS;
    const legMaxKn = to.maxKn ?? 0;
    const kn = Math.min(to.sogKn || legMaxKn, legMaxKn);
    if (hasStop) addSample(from, timeMs - legMs, 0, true);
    elapsedMs += legMs - legMovingMs;
    if (hasStop) addSample(from, timeMs - legMovingMs, 0, true);
    elapsedMs += legMovingMs;
    movingMs += legMovingMs;
    if (legMaxKn > Math.max(kn, maxKn)) addSample(to, timeMs, legMaxKn, true);
    addSample(to, timeMs, kn, true);
  }

  /** A leg of which only the two ends are known: imported, or recorded in version 1. */
  function addPlainLeg(
    from: TrackPoint,
    to: TrackPoint,
    timeMs: number,
    legMs: number,
    legM: number,
  ): void {
    const legKn = legMs > 0 ? speedKn(legM, legMs) : 0;
    const isMoving = legKn >= UNDER_WAY_KN;
    if (isMoving) movingMs += legMs;
    else addSample(from, timeMs - legMs, legKn, false);
    elapsedMs += legMs;
    const isVerified =
      to.sogKn === undefined && legMs >= MIN_RELIABLE_LEG_MS && legKn <= MAX_SPEED_KN;
    // Some receivers report 0 for a speed that they do not know.
    addSample(to, timeMs, isMoving ? to.sogKn || legKn : legKn, isVerified);
  }

  return {
    /** `segmentStart` is given for the first point of a segment. */
    addPoint(point: TrackPoint, index: number, segmentStart: Metadata | null): TrackProgress {
      const timeMs = point.t === undefined ? null : Date.parse(point.t);
      const legMs = timeMs !== null && lastMs !== null ? Math.max(0, timeMs - lastMs) : 0;

      if (segmentStart || !last) {
        if (segmentStart && last) addGap(distanceM(last, point), legMs, segmentStart);
        segment += 1;
        if (timeMs !== null && point.sogKn !== undefined) {
          addSample(point, timeMs, point.sogKn ?? 0, false);
        }
      } else {
        const legM = distanceM(last, point);
        logM += legM;
        const addLeg = point.movingS === undefined ? addPlainLeg : addMeasuredLeg;
        if (timeMs !== null) addLeg(last, point, timeMs, legMs, legM);
      }

      pointCount += 1;
      last = point;
      lastMs = timeMs ?? lastMs;
      return { lat: point.lat, lon: point.lon, index, timeMs, distanceM: logM, movingMs };
    },

    getSpeeds: () => [...elapsedTrace.getSamples(), ...spikeFilter.getPendingSamples()],
    getMovingSpeeds: () => [...movingTrace.getSamples(), ...spikeFilter.getPendingSamples()],
    getGaps: (): GapSummary => ({ ...gaps }),

    getFigures: () => ({
      points: pointCount,
      segments: segment,
      distanceNm: logM / M_PER_NM,
      // Route planners give every point of a track the same time.
      durationS:
        (last && lastMs === null) || (logM > 0 && elapsedMs === 0) ? null : elapsedMs / 1000,
      movingS: movingMs / 1000,
      maxSogKn: Math.max(maxKn, ...spikeFilter.getPendingSamples().map(({ kn }) => kn)),
    }),
  };
}
