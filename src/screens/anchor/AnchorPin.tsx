import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppIcon } from '../../components/atoms/AppIcon';
import { toScreen, type Viewport } from '../../domain/chart/camera';
import type { LatLon } from '../../domain/geodesy';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { useChartDrag } from './useChartDrag';

/** The knob stands this far from the anchor, so that a finger does not hide it. */
const STEM_PX = space.xl;
const SYMBOL_HALF_PX = 14;

interface Props {
  view: Viewport;
  anchor: LatLon;
  /** The knob changes sides when it would cover the boat. */
  boat: LatLon | null;
  /** Null once the drag has ended, or been interrupted. */
  onDrag: (position: LatLon | null) => void;
  onDrop: (position: LatLon) => void;
}

/** A handle on the anchor point. Both the knob and the anchor under it can be dragged. */
export function AnchorPin({ view, anchor, boat, onDrag, onDrop }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target } = useTheme();
  const { point, gesture, isInView } = useChartDrag(view, anchor, { onDrag, onDrop });
  const [isBelow, setBelow] = useState(false);
  if (!isInView) return null;

  const boatPoint = boat ? toScreen(view, boat) : point;
  const towardKnobPx = isBelow ? boatPoint.y - point.y : point.y - boatPoint.y;
  if (towardKnobPx > SYMBOL_HALF_PX && Math.abs(boatPoint.x - point.x) < target) setBelow(!isBelow);
  const positionStyle = {
    left: point.x - target / 2,
    top: point.y - (isBelow ? SYMBOL_HALF_PX : STEM_PX + target),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('anchor.pin')}
        collapsable={false}
        style={[styles.pin, isBelow ? styles.below : styles.above, positionStyle]}
      >
        <View style={styles.knob}>
          <AppIcon name="cursor-move" color="onPrimary" />
        </View>
        <View style={styles.stem} />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, scale, target }) => ({
  pin: {
    position: 'absolute',
    width: target,
    height: target + STEM_PX + SYMBOL_HALF_PX,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  above: { paddingBottom: 2 * SYMBOL_HALF_PX },
  below: { flexDirection: 'column-reverse', paddingTop: 2 * SYMBOL_HALF_PX },
  knob: {
    width: 36 * scale,
    height: 36 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  stem: { width: 2, height: STEM_PX - SYMBOL_HALF_PX, backgroundColor: colors.primary },
}));
