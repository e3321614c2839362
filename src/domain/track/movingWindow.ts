import { getAccuracyM, UNDER_WAY_KN, type FeedFix } from '../fix/fix';
import { distanceM } from '../geodesy';
import { speedKn } from '../units';
import type { TrackFix } from './timeline';

interface WindowRule {
  durationMs: number;
  minKn: number;
  /**
   * The path is measured in at most this many legs, since jitter lengthens one through every fix.
   * A short window needs every fix, because multipath also looks straight in a few legs.
   */
  maxLegCount: number;
}

const ORDINARY_RULE: WindowRule = { durationMs: 20_000, minKn: 0.9, maxLegCount: Infinity };

/** For ghosting, and for positions too noisy to show 20 s of movement without a reported speed. */
const STEADY_RULES: WindowRule[] = [
  { durationMs: 60_000, minKn: 0.9, maxLegCount: 8 },
  { durationMs: 150_000, minKn: UNDER_WAY_KN, maxLegCount: 8 },
];

export const MAX_WINDOW_MS = Math.max(...STEADY_RULES.map(({ durationMs }) => durationMs));

/** A reported speed that needs no full window at the start of a segment. */
const CLEARLY_UNDER_WAY_KN = 1.5;

/** A steady window advances in each of this many parts. */
export const PART_COUNT = 4;
const MIN_PART_SPEED_RATIO = 0.5;
const MIN_STRAIGHTNESS = 0.75;

export interface MovingWindow {
  startMs: number;
  speedKn: number;
  /** No reported speed supports the positions. */
  isPositionOnly?: boolean;
}

export const getLegKn = (from: TrackFix, to: TrackFix): number =>
  to.trackMs > from.trackMs ? speedKn(distanceM(from, to), to.trackMs - from.trackMs) : 0;

export const isClearlyUnderWay = ({ reportedSogKn }: FeedFix): boolean =>
  (reportedSogKn ?? 0) >= CLEARLY_UNDER_WAY_KN;

/** The lower quartile, or null if most fixes report no speed or zero, which may mean unknown. */
function getReportedKn(fixes: TrackFix[]): number | null {
  const speeds = fixes.map(({ reportedSogKn }) => reportedSogKn ?? 0).filter(Boolean);
  if (speeds.length <= fixes.length / 2) return null;
  return speeds.sort((a, b) => a - b)[Math.floor(speeds.length / 4)] ?? null;
}

/** Position noise wanders or steps. A boat under way advances evenly. */
function isSteady(fixes: TrackFix[], first: TrackFix, last: TrackFix): boolean {
  const minKn = MIN_PART_SPEED_RATIO * getLegKn(first, last);
  let from = first;
  for (let part = 1; part <= PART_COUNT; part += 1) {
    const to = fixes[Math.round((part * (fixes.length - 1)) / PART_COUNT)] ?? last;
    const advanceM = distanceM(first, to) - distanceM(first, from);
    if (to === from || speedKn(advanceM, to.trackMs - from.trackMs) < minKn) return false;
    from = to;
  }
  return true;
}

/** Whether the displacement exceeds the stated accuracy and most of the path's length. */
function exceedsNoise(
  fixes: TrackFix[],
  first: TrackFix,
  last: TrackFix,
  rule: WindowRule,
): boolean {
  const displacementM = distanceM(first, last);
  if (displacementM < getAccuracyM(first) + getAccuracyM(last)) return false;
  const step = Math.max(1, Math.ceil((fixes.length - 1) / rule.maxLegCount));
  const path = [...fixes.filter((_, index) => index % step === 0), last];
  const pathM = path.reduce((sum, fix, index) => sum + distanceM(path[index - 1] ?? fix, fix), 0);
  return displacementM >= MIN_STRAIGHTNESS * pathM;
}

function matchRule(
  history: TrackFix[],
  last: TrackFix,
  rule: WindowRule,
  isUnderWay: boolean,
): MovingWindow | null {
  const indexByTime = history.findLastIndex((fix) => last.trackMs - fix.trackMs >= rule.durationMs);
  const startIndex = last.reportedSogKn
    ? indexByTime
    : Math.min(indexByTime, history.length - 1 - PART_COUNT);
  const first = history[startIndex];
  if (!first || getLegKn(first, last) < rule.minKn) return null;

  const fixes = history.slice(startIndex);
  const reportedKn = getReportedKn(fixes);
  const isPositionOnly = reportedKn === null;
  const needsSteadiness = rule !== ORDINARY_RULE || (isPositionOnly && !isUnderWay);
  if (needsSteadiness && !isSteady(fixes, first, last)) return null;
  if (isPositionOnly ? !exceedsNoise(fixes, first, last, rule) : reportedKn < rule.minKn)
    return null;
  return { startMs: first.trackMs, speedKn: getLegKn(first, last), isPositionOnly };
}

function matchSegmentStart(history: TrackFix[], last: TrackFix): MovingWindow | null {
  const [first = last] = history;
  if (last.trackMs - first.trackMs >= ORDINARY_RULE.durationMs) return null;
  const windowKn = first === last ? (last.reportedSogKn ?? 0) : getLegKn(first, last);
  const isMoving = windowKn >= ORDINARY_RULE.minKn && history.every(isClearlyUnderWay);
  return isMoving ? { startMs: first.trackMs, speedKn: windowKn } : null;
}

/** The shortest window ending at `last`, the newest fix of `history`, in which the boat moved. */
export function findMovingWindow(
  history: TrackFix[],
  last: TrackFix,
  isUnderWay: boolean,
): MovingWindow | null {
  let window =
    matchSegmentStart(history, last) ?? matchRule(history, last, ORDINARY_RULE, isUnderWay);
  for (const rule of STEADY_RULES) window ??= matchRule(history, last, rule, isUnderWay);
  return window;
}
