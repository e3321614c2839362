import type { PositionState } from './positionStore';

/** The quality of the displayed fix, or `stale` if there is no live one. */
export const getFixStatus = ({ fix, live }: PositionState) => (live && fix ? fix.quality : 'stale');

/** The live fix, if it is accurate and corroborated. */
export const getGoodFix = (position: PositionState) =>
  getFixStatus(position) === 'good' ? position.fix : null;

export const getLiveCogDeg = ({ fix, live }: PositionState) => (live && fix ? fix.cogDeg : null);
