import { createStationPredictor, type StationPredictor } from '../../domain/tides/predictor';
import type { TideStation } from '../../domain/tides/station';

/** The library builds several hundred constituents when it is evaluated, so it loads on first use. */
export async function loadPredictor(station: TideStation): Promise<StationPredictor> {
  const { createTidePredictor } = await import('@neaps/tide-predictor');
  return createStationPredictor(station, createTidePredictor);
}
