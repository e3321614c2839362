import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppIcon } from '../../components/atoms/AppIcon';
import { moveSectorEdge, type Sector } from '../../domain/anchor/sector';
import type { SwingCircle } from '../../domain/anchor/watch';
import type { Viewport } from '../../domain/chart/camera';
import { bearingDeg, destination, type LatLon } from '../../domain/geodesy';
import { useUnits } from '../../hooks/useUnits';
import { makeStyles, radius, useTheme } from '../../theme';
import { useChartDrag } from './useChartDrag';

const ACCESSIBILITY_STEP_DEG = 5;

interface Props {
  view: Viewport;
  circle: SwingCircle;
  sector: Sector;
  edge: keyof Sector;
  /** Null once the drag has ended, or been interrupted. */
  onDrag: (sector: Sector | null) => void;
  onDrop: (sector: Sector) => void;
}

/** A handle on the circle that turns one edge of the keep-out sector. */
export function SectorHandle({ view, circle, sector, edge, onDrag, onDrop }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target } = useTheme();
  const { formatTrueDirection } = useUnits();
  const edgeDeg = sector[edge];
  const turnToward = (position: LatLon) =>
    moveSectorEdge(sector, edge, bearingDeg(circle, position));
  const { point, gesture, isInView } = useChartDrag(
    view,
    destination(circle, edgeDeg, circle.radiusM),
    {
      onDrag: (position) => onDrag(position && turnToward(position)),
      onDrop: (position) => onDrop(turnToward(position)),
    },
  );
  if (!isInView) return null;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t(`anchor.sector.${edge}`)}
        aria-valuemin={0}
        aria-valuemax={359}
        aria-valuenow={edgeDeg}
        aria-valuetext={formatTrueDirection(edgeDeg).text}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onDrop(moveSectorEdge(sector, edge, edgeDeg + direction * ACCESSIBILITY_STEP_DEG));
        }}
        collapsable={false}
        style={[styles.handle, { left: point.x - target / 2, top: point.y - target / 2 }]}
      >
        <View style={[styles.knob, { transform: [{ rotate: `${edgeDeg}deg` }] }]}>
          <AppIcon name="arrow-left-right" size={18} color="onDanger" />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, scale, target }) => ({
  handle: {
    position: 'absolute',
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 30 * scale,
    height: 30 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
