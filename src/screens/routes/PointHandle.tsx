import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { fromScreen, toScreen, type Viewport } from '../../domain/chart/camera';
import type { LatLon } from '../../domain/geodesy';
import { makeStyles, space } from '../../theme';

interface Props {
  view: Viewport;
  /** The saved position, which does not change during a drag. */
  position: LatLon;
  /** Null once the drag has ended or been interrupted. */
  onDrag: (position: LatLon | null) => void;
  onDrop: (position: LatLon) => void;
}

/** A transparent drag target over the selected point. */
export function PointHandle({ view, position, onDrag, onDrop }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y } = toScreen(view, position);
  if (x < 0 || y < 0 || x > view.width || y > view.height) return null;

  const getDragPosition = (event: { translationX: number; translationY: number }) =>
    fromScreen(view, {
      x: Math.max(0, Math.min(view.width, x + event.translationX)),
      y: Math.max(0, Math.min(view.height, y + event.translationY)),
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(space.xs)
    .onUpdate((event) => onDrag(getDragPosition(event)))
    .onEnd((event, isCompleted) => isCompleted && onDrop(getDragPosition(event)))
    .onFinalize(() => onDrag(null));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('routes.editor.dragHandle')}
        collapsable={false}
        style={[styles.handle, { left: x, top: y }]}
      />
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ target }) => ({
  handle: { position: 'absolute', width: target, height: target, margin: -target / 2 },
}));
