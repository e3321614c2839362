import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartView } from '../../components/organisms/chart/ChartView';
import { useBoatOverlay } from '../../components/organisms/chart/overlays/useBoatOverlay';
import { useMobOverlay } from '../../components/organisms/chart/overlays/useMobOverlay';
import { useAnchorOverlays } from '../../components/organisms/chart/overlays/useSwingOverlays';
import { useWaypointOverlay } from '../../components/organisms/chart/overlays/useWaypointOverlay';
import { Screen } from '../../components/organisms/Screen';
import { toScreen, type Viewport } from '../../domain/chart/camera';
import { getChartCamera } from '../../domain/chart/follow';
import type { LatLon } from '../../domain/geodesy';
import { hasPickCard, type ChartPick } from '../../domain/seamarks/pick';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useInView } from '../../hooks/useInView';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useTrackOverlays } from '../../hooks/useTrackOverlays';
import { useWaypointSnap } from '../../hooks/useWaypointSnap';
import { ChartControlsLayer } from './ChartControlsLayer';
import { useActiveRouteOverlay } from './navigation/useActiveRouteOverlay';
import { useTideStations } from './tides/useTideStations';
import { useBearingPlotOverlay } from './plots/useBearingPlotOverlay';
import { useShownTrackOverlay } from './plots/useShownTrackOverlay';
import { usePickOverlay } from './usePickOverlay';
import { useWeatherOverlays } from './weather/useWeatherOverlays';
import { useWeatherScene } from './weather/useWeatherScene';

function Plotter() {
  const { t } = useTranslation();
  const { chart, weather } = useApp().services;
  const [view, setView] = useState<Viewport | null>(null);
  const [isPressInLowerHalf, setIsPressInLowerHalf] = useState(false);
  const viewState = useAppStore('chart', (state) => state);
  const boat = useAppStore('position', ({ fix, lastKnown }) => fix ?? lastKnown);
  const snapToWaypoint = useWaypointSnap(view);
  const isPickCentered = viewState.pick?.position === viewState.pannedTo;
  const isWeatherShown = useWeatherScene() !== null;
  const tideStations = useTideStations(view);
  const overlays = [
    ...useWeatherOverlays(view),
    useShownTrackOverlay(view),
    ...useTrackOverlays(),
    tideStations.overlay,
    ...useAnchorOverlays(),
    useActiveRouteOverlay(),
    useWaypointOverlay(),
    useBearingPlotOverlay(),
    usePickOverlay(),
    useMobOverlay(),
    useBoatOverlay(),
  ];

  const { width = 0, height = 0 } = view ?? {};
  useInView(
    useCallback(
      () => (width > 0 ? chart.fitToMob({ width, height }) : undefined),
      [chart, width, height],
    ),
  );

  /** A mark, zone, waypoint or held place opens a `PickCard`, and any other tap the forecast there. */
  function openCard(pick: ChartPick, isLongPress: boolean): void {
    const isPickCard =
      isLongPress || hasPickCard(pick, isWeatherShown) || pick.waypoint !== undefined;
    if (view) setIsPressInLowerHalf(toScreen(view, pick.position).y > view.height / 2);
    chart.pick(isPickCard ? pick : null);
    weather.selectPoint(isPickCard ? null : pick.position);
  }

  function handlePress(pick: ChartPick, touched: LatLon): void {
    const snappedPick = snapToWaypoint(pick, touched);
    if (!tideStations.selectTappedStation(snappedPick, touched)) openCard(snappedPick, false);
  }

  return (
    <ChartView
      label={t('chart.label')}
      overlays={overlays}
      camera={getChartCamera(viewState, boat, height)}
      offlineBadge={false}
      onView={(shown) => setView(shown)}
      cameraCommandCount={viewState.cameraCommandCount}
      onGestureChange={chart.setActiveGesture}
      onHandMove={chart.applyGesture}
      onPress={handlePress}
      onLongPress={(position) => openCard({ position, mark: null }, true)}
    >
      <ChartControlsLayer view={view} isCardAtTop={isPressInLowerHalf || isPickCentered} />
    </ChartView>
  );
}

export function ChartScreen() {
  const { t } = useTranslation();
  useScreenAwake('chart');
  return (
    <Screen title={t('common.tabs.chart')} layout="bleed">
      <Plotter />
    </Screen>
  );
}
