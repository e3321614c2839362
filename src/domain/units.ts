export const M_PER_NM = 1852;

/** Metres a second in one knot. */
export const MPS_PER_KN = M_PER_NM / 3600;

/** The speed that covers a distance in a time, which must be above zero. */
export const speedKn = (distM: number, elapsedMs: number): number =>
  distM / (elapsedMs / 1000) / MPS_PER_KN;
