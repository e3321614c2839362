import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppIcon } from '../../components/atoms/AppIcon';
import { fromScreen, toScreen, type Viewport } from '../../domain/chart/camera';
import type { LatLon } from '../../domain/geodesy';
import { makeStyles, radius, space, useTheme } from '../../theme';

/** The knob stands this far from the anchor, so that a finger does not hide it. */
const STEM_PX = space.xl;
const SYMBOL_HALF_PX = 14;

interface Props {
  view: Viewport;
  at: LatLon;
  /** The knob changes sides when it would cover her. */
  boat: LatLon | null;
  /** Null once the drag has ended, or been interrupted. */
  onDrag: (to: LatLon | null) => void;
  onDrop: (to: LatLon) => void;
}

/** A handle on the anchor point. Both the knob and the anchor under it can be dragged. */
export function AnchorPin({ view, at, boat, onDrag, onDrop }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target } = useTheme();
  const point = toScreen(view, at);
  const [from, setFrom] = useState(point);
  const [below, setBelow] = useState(false);
  const hull = boat ? toScreen(view, boat) : point;
  const towardKnobPx = below ? hull.y - point.y : point.y - hull.y;
  if (towardKnobPx > SYMBOL_HALF_PX && Math.abs(hull.x - point.x) < target) setBelow(!below);
  const positionStyle = {
    left: point.x - target / 2,
    top: point.y - (below ? SYMBOL_HALF_PX : STEM_PX + target),
  };

  const reached = (moved: { translationX: number; translationY: number }) =>
    fromScreen(view, {
      x: Math.max(0, Math.min(view.width, from.x + moved.translationX)),
      y: Math.max(0, Math.min(view.height, from.y + moved.translationY)),
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(space.xs)
    .onBegin(() => setFrom(point))
    .onUpdate((moved) => onDrag(reached(moved)))
    .onEnd((moved, finished) => finished && onDrop(reached(moved)))
    .onFinalize(() => onDrag(null));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('anchor.pin')}
        collapsable={false}
        style={[styles.pin, below ? styles.below : styles.above, positionStyle]}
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
