import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartView } from '../../components/organisms/chart/ChartView';
import type { SwingCircle } from '../../domain/anchor/watch';
import { boundsAround } from '../../domain/chart/bounds';
import { MAX_ZOOM, type Viewport } from '../../domain/chart/camera';
import type { Overlay } from '../../domain/chart/overlay';
import { distanceM, type LatLon } from '../../domain/geodesy';
import {
  useSwingOverlays,
  type Swing,
} from '../../components/organisms/chart/overlays/useSwingOverlays';
import { makeStyles, radius, space } from '../../theme';
import { AnchorPin } from './AnchorPin';

const WIDEN_BY = 1.25;

/** The view widens in steps to hold a boat outside the circle, so it is still between fixes. */
function reachM(circle: SwingCircle, boat: LatLon | null): number {
  const circles = Math.max(1, boat ? distanceM(circle, boat) / circle.radiusM : 1);
  return circle.radiusM * WIDEN_BY ** Math.ceil(Math.log(circles) / Math.log(WIDEN_BY));
}

interface Props extends Swing {
  circle: SwingCircle;
  boat: LatLon | null;
  /** How that boat is drawn. */
  boatOverlays: Overlay[];
  /** Gives the anchor a pin to drag it by. */
  onMoveAnchor?: (to: LatLon) => void;
  /** Round buttons for the top right corner. */
  children?: ReactNode;
}

/** The mini chart of either role. It always shows the whole circle and the boat. */
export function SwingChart({
  circle,
  state,
  trail,
  boat,
  boatOverlays,
  onMoveAnchor,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [view, setView] = useState<Viewport | null>(null);
  const [dragged, setDragged] = useState<LatLon | null>(null);
  const overlays = useSwingOverlays({ circle: { ...circle, ...dragged }, state, trail });
  const fit = boundsAround(circle, reachM(circle, boat));

  return (
    <View testID="swing-chart" style={styles.frame}>
      <ChartView
        label={t('anchor.chart')}
        interactive={false}
        camera={{ fit, paddingPx: space.lg, maxZoom: MAX_ZOOM }}
        overlays={[...overlays, ...boatOverlays]}
        onView={setView}
      />
      {view && onMoveAnchor && (
        <AnchorPin
          view={view}
          at={dragged ?? circle}
          boat={dragged ? null : boat}
          onDrag={setDragged}
          onDrop={onMoveAnchor}
        />
      )}
      <View style={styles.corner}>{children}</View>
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
  corner: { position: 'absolute', top: space.sm, right: space.sm, gap: space.sm },
}));
