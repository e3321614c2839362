import { useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackDrawing } from '../../../domain/track/digest';
import type { Track } from '../../../domain/track/track';
import { useMeasured } from '../../../hooks/useMeasured';
import { ThemeContext } from '../../../theme';
import { PICTURE_COLORS, PICTURE_SHEET } from '../../../theme/pictureColors';
import { createTheme } from '../../../theme/theme';
import { boundsOfDrawing, overlaysOfDrawing } from '../overlays';
import { Cartouche } from './Cartouche';
import { CARD, UNIT } from './measures';
import { PictureChart } from './PictureChart';

const DAYLIGHT = createTheme('day', 'phone', false);

interface Props {
  ref: Ref<View>;
  track: Track;
  drawing: TrackDrawing;
  onDrawn: () => void;
}

/** The view that is captured as the shared picture. */
export function PictureCard({ ref, track, drawing, onDrawn }: Props) {
  const { waypoints } = track;
  const [size, onLayout] = useMeasured();
  const fit = useMemo(() => boundsOfDrawing(drawing, waypoints), [drawing, waypoints]);
  const overlays = useMemo(
    () => overlaysOfDrawing(drawing, waypoints, PICTURE_SHEET, 0.85 * UNIT),
    [drawing, waypoints],
  );
  return (
    <ThemeContext value={DAYLIGHT}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View onLayout={onLayout} style={styles.chart}>
          {size && fit && (
            <PictureChart overlays={overlays} fit={fit} size={size} onDrawn={onDrawn} />
          )}
        </View>
        <Cartouche track={track} speeds={drawing.speeds} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD, backgroundColor: PICTURE_COLORS.panel },
  chart: { flex: 1, overflow: 'hidden', backgroundColor: PICTURE_COLORS.water },
});
