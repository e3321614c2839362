import { turnDeg } from '../angles';
import type { Fix } from '../fix/fix';

/** Up to this SOG, the COG may be the set of a current and not where the bow points. */
export const MAX_DRIFT_KN = 3;
/** A steady COG stays within this angle of its value at the start of the period. */
const MAX_COG_CHANGE_DEG = 25;
const MAX_DIFFERENCE_DEG = 45;
const REQUIRED_DURATION_MS = { mismatch: 60_000, match: 5000 };

type Result = keyof typeof REQUIRED_DURATION_MS;

/** A period of steady COG during which the heading always matched it, or never did. */
export interface CogComparison {
  startMs: number;
  startCogDeg: number;
  result: Result;
  /** The period has lasted long enough for `result` to count. */
  isConclusive: boolean;
}

export const matchesCog = (hdgTrueDeg: number, cogDeg: number): boolean =>
  Math.abs(turnDeg(hdgTrueDeg, cogDeg)) <= MAX_DIFFERENCE_DEG;

/** Extends or restarts `previous`. Returns null if `fix` is too slow to compare with. */
export function compareWithCog(
  previous: CogComparison | null,
  hdgTrueDeg: number,
  { sogKn, cogDeg }: Pick<Fix, 'sogKn' | 'cogDeg'>,
  monoMs: number,
): CogComparison | null {
  if (cogDeg === null || sogKn === null || sogKn <= MAX_DRIFT_KN) return null;
  const result = matchesCog(hdgTrueDeg, cogDeg) ? 'match' : 'mismatch';
  const isSamePeriod =
    previous?.result === result &&
    Math.abs(turnDeg(previous.startCogDeg, cogDeg)) <= MAX_COG_CHANGE_DEG;
  if (!isSamePeriod) return { startMs: monoMs, startCogDeg: cogDeg, result, isConclusive: false };
  return { ...previous, isConclusive: monoMs - previous.startMs >= REQUIRED_DURATION_MS[result] };
}
