import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { ZoomButtons } from '../../components/molecules/ZoomButtons';
import { MARGIN_HEIGHT } from '../../components/organisms/chart/ChartMargin';
import { ChartView } from '../../components/organisms/chart/ChartView';
import { useBoatOverlay } from '../../components/organisms/chart/overlays/useBoatOverlay';
import { useWaypointOverlay } from '../../components/organisms/chart/overlays/useWaypointOverlay';
import { boundsOf, isWithinBounds } from '../../domain/chart/bounds';
import { clampZoom, type Camera, type Fit, type Viewport } from '../../domain/chart/camera';
import { getChartCamera } from '../../domain/chart/follow';
import type { LatLon } from '../../domain/geodesy';
import type { RoutePoint } from '../../domain/navigation/route';
import { replacePoint } from '../../domain/navigation/routeEdits';
import { findTouchedIndex } from '../../domain/navigation/search';
import type { ChartPick } from '../../domain/seamarks/pick';
import { useApp } from '../../hooks/useApp';
import { useWaypointSnap } from '../../hooks/useWaypointSnap';
import { getPickName } from '../../presentation/navigation';
import { makeStyles, space, useTheme } from '../../theme';
import { PointHandle } from './PointHandle';
import type { RouteEditor } from './useRouteEditor';
import { useRouteOverlay } from './useRouteOverlay';

const MAX_FIT_ZOOM = 15;

/** Less than the reach of a tap, so that a point can be placed beside a mark as well as on it. */
const SNAP_PX = 12;

/** While the route is edited, a tap adds a point, selects one, or moves the selected one. */
export function RouteMap({ points, editor }: { points: RoutePoint[]; editor: RouteEditor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target } = useTheme();
  const { stores } = useApp();
  const { selectedIndex } = editor;
  const selected = selectedIndex === null ? undefined : points[selectedIndex];

  /** The whole route, or for an empty one what the Chart tab shows. */
  function getOverviewCamera(): Camera | Fit {
    const fit = boundsOf(points);
    if (fit) return { fit, paddingPx: MARGIN_HEIGHT, maxZoom: MAX_FIT_ZOOM };
    const { fix, lastKnown } = stores.position.getState();
    return { ...getChartCamera(stores.chart.getState(), fix ?? lastKnown, 0), bearingDeg: 0 };
  }

  const [camera, setCamera] = useState(getOverviewCamera);
  const [view, setView] = useState<Viewport | null>(null);
  const [dragPosition, setDragPosition] = useState<LatLon | null>(null);
  const snapToWaypoint = useWaypointSnap(view);
  const drawnPoints = useMemo(
    () =>
      dragPosition && selectedIndex !== null
        ? replacePoint(points, selectedIndex, { ...dragPosition, name: null })
        : points,
    [points, selectedIndex, dragPosition],
  );
  const overlays = [
    useWaypointOverlay(),
    useRouteOverlay(drawnPoints, selectedIndex),
    useBoatOverlay(),
  ];

  const [revealedIndex, setRevealedIndex] = useState(selectedIndex);
  if (revealedIndex !== selectedIndex) {
    setRevealedIndex(selectedIndex);
    if (view && selected && !isWithinBounds(selected, view.bounds)) {
      setCamera({ ...view, center: selected });
    }
  }

  function placePoint(point: RoutePoint): void {
    editor.changePoints(
      selectedIndex === null ? [...points, point] : replacePoint(points, selectedIndex, point),
    );
  }

  function handlePress(tap: ChartPick, touched: LatLon): void {
    if (!view) return;
    const touchedIndex = findTouchedIndex(points, touched, view, target / 2);
    if (touchedIndex >= 0) return editor.selectPoint(touchedIndex);
    const pick = snapToWaypoint(tap, touched);
    const isOnPick = findTouchedIndex([pick.position], touched, view, SNAP_PX) === 0;
    placePoint(
      isOnPick ? { ...pick.position, name: getPickName(pick) ?? null } : { ...touched, name: null },
    );
  }

  /** How many controls fit in one column. */
  const controlCount = Math.floor((view?.height ?? 0) / (target + space.sm));
  function changeZoom(stepCount: number): void {
    if (!view) return;
    const nextView = { ...view, zoom: clampZoom(Math.round(view.zoom + stepCount)) };
    setCamera(nextView);
    // A second tap can come before the chart reports its new view.
    setView(nextView);
  }

  return (
    <ChartView
      label={t('routes.map.label')}
      camera={camera}
      overlays={overlays}
      onView={(shownView) => setView(shownView)}
      onHandMove={(_from, to) => setCamera(to)}
      onPress={editor.isEditing ? handlePress : undefined}
    >
      {view && selected && (
        <PointHandle
          view={view}
          position={selected}
          onDrag={setDragPosition}
          onDrop={(position) => placePoint({ ...position, name: null })}
        />
      )}
      <View style={styles.controls}>
        {controlCount >= 2 && <ZoomButtons onZoom={changeZoom} />}
        {controlCount !== 2 && points.length > 1 && (
          <RoundButton
            raised
            icon="fit-to-screen-outline"
            label={t('routes.map.fit')}
            onPress={() => setCamera(getOverviewCamera())}
          />
        )}
      </View>
    </ChartView>
  );
}

const useStyles = makeStyles(() => ({
  controls: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
}));
