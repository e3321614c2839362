import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { ZoomButtons } from '../../components/molecules/ZoomButtons';
import { ChartView } from '../../components/organisms/chart/ChartView';
import { useSwingOverlays } from '../../components/organisms/chart/overlays/useSwingOverlays';
import { getSwingFit } from '../../domain/anchor/swingFit';
import type { SwingArea } from '../../domain/anchor/zone';
import { clampZoom, type Camera, type Viewport } from '../../domain/chart/camera';
import type { Overlay } from '../../domain/chart/overlay';
import { distanceM, type LatLon } from '../../domain/geodesy';
import type { Swing } from '../../hooks/useSwing';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { AnchorPin } from './AnchorPin';
import { SectorHandle } from './SectorHandle';

const SECTOR_EDGES = ['fromDeg', 'toDeg'] as const;

interface Props extends Pick<Swing, 'state' | 'trail'> {
  area: SwingArea;
  /** The position to keep in view with the circle. */
  boat: LatLon | null;
  boatOverlay?: Overlay;
  /** For a past anchorage: the time from which its trail fades. */
  endedAtMs?: number;
  /** Gives the anchor and the sector handles to drag them by. */
  onChange?: (change: Partial<SwingArea>) => void;
}

/** The anchor chart. It shows the whole circle and the boat until the user pans or zooms it. */
export function SwingChart({ area, state, trail, boat, boatOverlay, endedAtMs, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target } = useTheme();
  const [view, setView] = useState<Viewport | null>(null);
  const [userCamera, setUserCamera] = useState<Camera | null>(null);
  const [draggedChange, setDraggedChange] = useState<Partial<SwingArea> | null>(null);
  const shownArea = { ...area, ...draggedChange };
  const { sector } = shownArea;
  const overlays = useSwingOverlays({ area: shownArea, state, trail }, endedAtMs);
  const paddingPx = onChange && sector ? target / 2 : space.lg;
  const fit = getSwingFit(area, boat && distanceM(area, boat), paddingPx);
  // On a smaller chart they would cover the circle. It can still be pinched.
  const hasZoomButtons = view !== null && view.height >= 3.5 * target && view.width >= 4.5 * target;

  function changeZoom(levelCount: number): void {
    const camera = userCamera ?? view;
    if (!camera) return;
    const zoom = clampZoom(camera.zoom + levelCount);
    setUserCamera({ center: camera.center, zoom, bearingDeg: 0 });
  }

  return (
    <View testID="swing-chart" style={styles.frame}>
      <ChartView
        label={t('anchor.chart')}
        camera={userCamera ?? fit}
        overlays={boatOverlay ? [...overlays, boatOverlay] : overlays}
        onView={setView}
        onHandMove={(_from, to) => setUserCamera(to)}
      />
      {view && onChange && (
        <AnchorPin
          view={view}
          anchor={shownArea}
          boat={draggedChange ? null : boat}
          onDrag={setDraggedChange}
          onDrop={onChange}
        />
      )}
      {view &&
        onChange &&
        sector &&
        SECTOR_EDGES.map((edge) => (
          <SectorHandle
            key={edge}
            view={view}
            circle={shownArea}
            sector={sector}
            edge={edge}
            onDrag={(dragged) => setDraggedChange(dragged && { sector: dragged })}
            onDrop={(dropped) => onChange({ sector: dropped })}
          />
        ))}
      <View style={styles.buttons}>
        {hasZoomButtons && <ZoomButtons onZoom={changeZoom} />}
        {userCamera && (
          <RoundButton
            raised
            icon="image-filter-center-focus"
            label={t('anchor.showCircle')}
            onPress={() => setUserCamera(null)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  buttons: { position: 'absolute', top: space.xs, right: space.xs, gap: space.xs },
}));
