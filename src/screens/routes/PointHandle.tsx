import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Viewport } from '../../domain/chart/camera';
import type { LatLon } from '../../domain/geodesy';
import { makeStyles } from '../../theme';
import { useChartDrag } from '../anchor/useChartDrag';

interface Props {
  view: Viewport;
  position: LatLon;
  /** Null once the drag has ended or been interrupted. */
  onDrag: (position: LatLon | null) => void;
  onDrop: (position: LatLon) => void;
}

/** A transparent drag target over the selected point. */
export function PointHandle({ view, position, ...listeners }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { point, gesture, isInView } = useChartDrag(view, position, listeners);
  if (!isInView) return null;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('routes.editor.dragHandle')}
        collapsable={false}
        style={[styles.handle, { left: point.x, top: point.y }]}
      />
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ target }) => ({
  handle: { position: 'absolute', width: target, height: target, margin: -target / 2 },
}));
