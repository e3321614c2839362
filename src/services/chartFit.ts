import type { Bounds } from '../domain/chart/bounds';
import { fitCamera } from '../domain/chart/camera';
import type { Stores } from '../store';

/** The side of the square that a phone's chart shows clear of its panels and controls. */
export const CLEAR_SIDE_PX = 200;

/** Moves the Chart tab to `fit`. The tab need not have been opened, so its size is not used. */
export function fitChartToBounds(stores: Stores, fit: Bounds): void {
  const size = { width: CLEAR_SIDE_PX, height: CLEAR_SIDE_PX };
  const { center, zoom } = fitCamera({ fit, paddingPx: 0 }, size);
  stores.chart.setState({ pannedTo: center, zoom });
}
