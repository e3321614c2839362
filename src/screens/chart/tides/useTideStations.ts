import { useMemo } from 'react';

import { useChartPalette } from '../../../components/organisms/chart/useChartPalette';
import type { Viewport } from '../../../domain/chart/camera';
import { pointFeature } from '../../../domain/chart/features';
import type { Overlay, OverlayLayer } from '../../../domain/chart/overlay';
import type { LatLon } from '../../../domain/geodesy';
import type { ChartPick } from '../../../domain/seamarks/pick';
import type { TideStation } from '../../../domain/tides/station';
import {
  findTappedStation,
  MIN_STATION_ZOOM,
  selectSpacedStations,
  snapBounds,
} from '../../../domain/tides/stationLayout';
import { useApp } from '../../../hooks/useApp';
import { useTheme } from '../../../theme';

const EMPTY_BOUNDS = { west: 0, south: 0, east: 0, north: 0 };

function useVisibleStations(view: Viewport | null): TideStation[] {
  const { tides } = useApp().services;
  const zoomLevel = Math.floor(view?.zoom ?? 0);
  const { west, south, east, north } = view ? snapBounds(view.bounds, zoomLevel) : EMPTY_BOUNDS;
  return useMemo(() => {
    if (zoomLevel < MIN_STATION_ZOOM) return [];
    return selectSpacedStations(tides.findStations({ west, south, east, north }), zoomLevel);
  }, [tides, zoomLevel, west, south, east, north]);
}

/** The tide stations' symbols in `view`, and the handler of a tap on one. */
export function useTideStations(view: Viewport | null) {
  const { tides } = useApp().services;
  const { target } = useTheme();
  const { waterName: color, halo } = useChartPalette();
  const stations = useVisibleStations(view);
  const features = useMemo(
    () => stations.map((station) => pointFeature(station, { id: station.id })),
    [stations],
  );
  const layers = useMemo(
    (): OverlayLayer[] => [
      { type: 'dot', radiusPx: 10, color: halo, haloColor: color },
      { type: 'symbol', symbol: 'tide', color },
    ],
    [color, halo],
  );

  /** Returns false if no station is under the tap, or the mark or waypoint of `pick` is nearer. */
  function selectTappedStation(pick: ChartPick, touched: LatLon): boolean {
    const otherTarget = pick.mark || pick.waypoint ? pick.position : null;
    const station =
      view && findTappedStation(stations, view, { touched, otherTarget, radiusPx: target / 2 });
    if (station) tides.selectStation(station);
    return station !== null;
  }

  const overlay: Overlay = { id: 'tides', level: 'track', features, layers };
  return { overlay, selectTappedStation };
}
