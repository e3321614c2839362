import type { LatLon } from '../../domain/geodesy';
import type { TideStation } from '../../domain/tides/station';
import { findTideChange, type TideChange } from '../../domain/tides/tideChange';
import type { TideSelection } from '../../store/tidesStore';
import type { ServiceContext } from '../serviceContext';
import { loadPredictor } from './loadPredictor';
import { createStationCatalog } from './stationCatalog';

/** Tide predictions from bundled data. It uses no network, and loads nothing until it is asked. */
export function createTides({ stores }: ServiceContext) {
  const { findStations, findNearestStation } = createStationCatalog();
  const setSelection = (selection: TideSelection | null) => stores.tides.setState({ selection });

  return {
    findStations,
    findNearestStation,
    loadPredictor,

    /** What the tide does from `fromMs` to `toMs` at the station nearest to `position`. */
    async getTideChange(position: LatLon, fromMs: number, toMs: number): Promise<TideChange> {
      const station = findNearestStation(position);
      if (!station) return { kind: 'noStation' };
      return findTideChange(await loadPredictor(station), fromMs, toMs);
    },

    selectStation: (station: TideStation) => setSelection({ kind: 'station', station }),

    /** Selects the station nearest to the boat, or to the chart's centre after a pan. */
    selectNearestStation(): void {
      const { fix, lastKnown } = stores.position.getState();
      const chartCenter = stores.chart.getState().pannedTo;
      const position = chartCenter ?? fix ?? lastKnown;
      if (!position) return setSelection({ kind: 'noPosition' });
      const station = findNearestStation(position);
      setSelection(station ? { kind: 'station', station, chartCenter } : { kind: 'noStation' });
    },

    clearSelection: () => setSelection(null),
  };
}
