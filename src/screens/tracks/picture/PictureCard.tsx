import { useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackDrawing } from '../../../domain/track/trackAggregator';
import type { Track, TrackMobMark } from '../../../domain/track/track';
import { useMeasured } from '../../../hooks/useMeasured';
import { ThemeContext } from '../../../theme';
import { PICTURE_COLORS } from '../../../theme/pictureColors';
import { createTheme } from '../../../theme/theme';
import { getDrawingBounds } from '../overlays';
import { ShareImageSummary, SpeedLegend } from './ShareImageSummary';
import { CARD } from './measures';
import { PictureChart } from './PictureChart';

const DAYLIGHT = createTheme('day', 'phone', false);

interface Props {
  ref: Ref<View>;
  track: Track;
  drawing: TrackDrawing;
  mobMarks: TrackMobMark[];
  onDrawn: () => void;
}

/** The view that is captured as the shared picture. */
export function PictureCard({ ref, ...props }: Props) {
  const { track, drawing, mobMarks } = props;
  const [size, onLayout] = useMeasured();
  const fit = useMemo(() => getDrawingBounds(drawing, mobMarks), [drawing, mobMarks]);
  return (
    <ThemeContext value={DAYLIGHT}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View onLayout={onLayout} style={styles.chart}>
          {size && fit && <PictureChart {...props} fit={fit} size={size} />}
          {track.maxSogKn > 0 && <SpeedLegend maxKn={track.maxSogKn} />}
        </View>
        <ShareImageSummary track={track} speeds={drawing.movingSpeeds} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD, backgroundColor: PICTURE_COLORS.panel },
  chart: { flex: 1, overflow: 'hidden', backgroundColor: PICTURE_COLORS.water },
});
