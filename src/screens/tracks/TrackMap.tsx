import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { MARGIN_HEIGHT } from '../../components/organisms/chart/ChartMargin';
import { ChartView } from '../../components/organisms/chart/ChartView';
import { useChartPalette } from '../../components/organisms/chart/useChartPalette';
import type { Camera } from '../../domain/chart/camera';
import { pointFeature } from '../../domain/chart/features';
import type { OverlayLayer } from '../../domain/chart/overlay';
import type { LatLon } from '../../domain/geodesy';
import type { TrackDrawing } from '../../domain/track/digest';
import type { Waypoint } from '../../domain/track/track';
import { t } from '../../i18n';
import { makeStyles, space, useTheme } from '../../theme';
import { boundsOfDrawing, overlaysOfDrawing } from './overlays';

interface Props {
  drawing: TrackDrawing;
  waypoints: Waypoint[];
  /** Where the boat was at the moment chosen on the speed chart. */
  marker?: LatLon;
}

export function TrackMap({ drawing, waypoints, marker }: Props) {
  const styles = useStyles();
  const { scale } = useTheme();
  const palette = useChartPalette();
  const [moved, setMoved] = useState<Camera | null>(null);

  const fit = useMemo(() => boundsOfDrawing(drawing, waypoints), [drawing, waypoints]);
  const track = useMemo(
    () => overlaysOfDrawing(drawing, waypoints, palette, scale),
    [drawing, waypoints, palette, scale],
  );
  const features = useMemo(() => (marker ? [pointFeature(marker)] : []), [marker]);
  const layers = useMemo(
    (): OverlayLayer[] => [
      { type: 'dot', color: palette.boat, radiusPx: 15, opacity: 0.25 },
      { type: 'dot', color: palette.boat, radiusPx: 7, haloColor: palette.halo },
    ],
    [palette],
  );
  if (!fit) return null;

  return (
    <ChartView
      label={t('tracks.map.label')}
      camera={moved ?? { fit, paddingPx: MARGIN_HEIGHT * scale }}
      overlays={[...track, { id: 'moment', level: 'boat', features, layers }]}
      onHandMove={(_from, to) => setMoved(to)}
    >
      {moved && (
        <View style={styles.corner}>
          <RoundButton
            raised
            icon="fit-to-screen-outline"
            label={t('tracks.map.fit')}
            onPress={() => setMoved(null)}
          />
        </View>
      )}
    </ChartView>
  );
}

const useStyles = makeStyles(() => ({
  corner: { position: 'absolute', top: space.sm, right: space.sm },
}));
