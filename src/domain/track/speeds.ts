import type { LatLon } from '../geodesy';

export interface SpeedSample {
  /** Since the track's first point. It never runs backward, even where the receiver's clock did. */
  elapsedMs: number;
  timeMs: number;
  kn: number;
  position: LatLon;
  segment: number;
}

/** One wild position makes two wild speeds, out and back, so it takes five to outvote them. */
const NEIGHBOURS = 5;

/** A gust or a wave adds no more than this to a boat's speed from one point to the next. */
const surgeKn = (usualKn: number) => usualKn * 1.3 + 0.5;

/**
 * Passes on each sample, with a spike replaced by the median of its neighbours. The first four wait
 * for the fifth.
 */
export function createSpikeFilter(pass: (sample: SpeedSample) => void) {
  const recentKn: number[] = [];
  let waiting: SpeedSample[] | null = [];

  const medianKn = () => [...recentKn].sort((a, b) => a - b)[(recentKn.length - 1) >> 1] ?? 0;

  function judge(sample: SpeedSample): void {
    const spike = sample.kn > surgeKn(Math.min(...recentKn)) && sample.kn > surgeKn(medianKn());
    pass(spike ? { ...sample, kn: medianKn() } : sample);
  }

  return {
    add(sample: SpeedSample): void {
      if (recentKn.push(sample.kn) > NEIGHBOURS) recentKn.shift();
      if (!waiting) return judge(sample);
      if (waiting.push(sample) < NEIGHBOURS) return;
      waiting.forEach(judge);
      waiting = null;
    },
    /** The best guess at the speed of a track too short to have passed anything on. */
    waitingKn: () => (waiting ? medianKn() : 0),
  };
}

const MOST_SLOTS = 240;

interface Slot {
  slowest: SpeedSample;
  fastest: SpeedSample;
}

/** Thins samples to the two ends, and the slowest and fastest in each of at most 240 slots of time. */
export function createSpeedTrace() {
  let slots: Slot[] = [];
  let slotMs = 1000;
  let slotEndsMs = 0;
  let first: SpeedSample | null = null;
  let last: SpeedSample | null = null;

  function place(sample: SpeedSample): void {
    const slot = slots[slots.length - 1];
    if (!slot || sample.elapsedMs >= slotEndsMs) {
      slots.push({ slowest: sample, fastest: sample });
      slotEndsMs = (Math.floor(sample.elapsedMs / slotMs) + 1) * slotMs;
    } else if (sample.kn > slot.fastest.kn) slot.fastest = sample;
    else if (sample.kn <= slot.slowest.kn) slot.slowest = sample;
  }

  const extremes = (): SpeedSample[] =>
    slots.flatMap(({ slowest, fastest }) => {
      if (slowest === fastest) return slowest;
      return slowest.elapsedMs < fastest.elapsedMs ? [slowest, fastest] : [fastest, slowest];
    });

  return {
    samples: () => (first && last ? [...new Set([first, ...extremes(), last])] : []),
    add(sample: SpeedSample): void {
      first ??= sample;
      last = sample;
      place(sample);
      while (slots.length > MOST_SLOTS) {
        const kept = extremes();
        slots = [];
        slotMs *= 2;
        kept.forEach(place);
      }
    },
  };
}
