import type { LatLon } from '../geodesy';
import { M_PER_NM } from '../units';

/** A station farther than this from a position does not describe its tide. */
export const MAX_STATION_DISTANCE_M = 30 * M_PER_NM;

/** Below this range, wind and air pressure move the water more than the tide does. */
export const NEGLIGIBLE_RANGE_M = 0.3;

const PRINCIPAL_CONSTITUENTS = ['M2', 'S2', 'K1', 'O1'];

export const CHART_DATUMS = ['CD', 'LAT', 'LLWLT', 'MLLW', 'MLWS', 'MSL', 'NLLW', 'TLT'] as const;

/** The harmonic constants of a reference station. The three arrays are parallel. */
export interface Harmonics {
  datum: (typeof CHART_DATUMS)[number];
  /** Mean sea level above `datum`. */
  meanLevelM: number;
  names: string[];
  amplitudesMm: number[];
  /** Greenwich phase lags in tenths of a degree. */
  phasesDecideg: number[];
}

/** How a subordinate station's high and low waters differ from its reference station's. */
interface SubordinateOffsets {
  /** Minutes later. */
  time: { high: number; low: number };
  /** Metres to add, or factors. */
  height: { high: number; low: number; type: 'fixed' | 'ratio' };
}

export interface StationSite extends LatLon {
  id: string;
  name: string;
  /** Absent for a reference station. */
  offsets?: SubordinateOffsets;
}

export interface StationSource {
  /** The notice that the data's licence requires. */
  credit: string;
  /** The datum is derived from a gauge's record, not published by a hydrographic office. */
  isEstimate: boolean;
}

export interface TideStation extends StationSite, StationSource {
  harmonics: Harmonics;
}

/** Whether the range stays under `NEGLIGIBLE_RANGE_M` even with the principal constituents in phase. */
export function hasNegligibleTide({ harmonics, offsets }: TideStation): boolean {
  const { names, amplitudesMm, meanLevelM } = harmonics;
  const amplitudeM = PRINCIPAL_CONSTITUENTS.reduce(
    (sumM, name) => sumM + (amplitudesMm[names.indexOf(name)] ?? 0) / 1000,
    0,
  );
  const { high = 0, low = 0, type = 'fixed' } = offsets?.height ?? {};
  const rangeM =
    type === 'fixed'
      ? 2 * amplitudeM + high - low
      : (meanLevelM + amplitudeM) * high - (meanLevelM - amplitudeM) * low;
  return rangeM < NEGLIGIBLE_RANGE_M;
}
