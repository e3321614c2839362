import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { MARGIN_HEIGHT } from '../../components/organisms/chart/ChartMargin';
import { ChartView } from '../../components/organisms/chart/ChartView';
import { useChartPalette } from '../../components/organisms/chart/useChartPalette';
import { fitCamera, viewportOf, type Camera } from '../../domain/chart/camera';
import { lineFeature, pointFeature } from '../../domain/chart/features';
import type { OverlayLayer } from '../../domain/chart/overlay';
import type { LatLon } from '../../domain/geodesy';
import type { TrackDrawing } from '../../domain/track/trackAggregator';
import { getPolylines } from '../../domain/track/line';
import type { Track } from '../../domain/track/track';
import { getKeptPolylines, type TrimRange } from '../../domain/track/trimPoints';
import { useMeasured } from '../../hooks/useMeasured';
import { makeStyles, space, useTheme } from '../../theme';
import { placeLabels } from './labelPlacement';
import { createTrackOverlays, getDrawingBounds, listMarkers } from './overlays';

interface Props {
  drawing: TrackDrawing;
  track: Track;
  /** The rest of the line is greyed. */
  trimRange: TrimRange | null;
  /** Where the boat was at the moment chosen on the speed chart. */
  marker?: LatLon;
}

export function TrackMap({ track, drawing, marker, trimRange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = useTheme();
  const palette = useChartPalette();
  const [size, onLayout] = useMeasured();
  const paddingPx = MARGIN_HEIGHT * scale;
  const [manualCamera, setManualCamera] = useState<Camera | null>(null);

  const isMoved = manualCamera !== null;
  const { waypoints } = track;
  const isRecording = track.state === 'recording';
  const fit = useMemo(() => getDrawingBounds(drawing, waypoints), [drawing, waypoints]);
  const trackOverlays = useMemo(() => {
    const createLines = (polylines: LatLon[][], color: string) =>
      polylines.map((points) => lineFeature(points, { role: 'measured', color }));
    const lines = trimRange && [
      ...createLines(getPolylines(drawing.line), palette.hatch),
      ...createLines(getKeptPolylines(drawing.line, trimRange), palette.track),
    ];
    const ends = trimRange ? { first: trimRange.start, last: trimRange.end } : drawing;
    const markers = listMarkers(ends, waypoints, isRecording, t);
    const view = fit && size && !isMoved && viewportOf(fitCamera({ fit, paddingPx }, size), size);
    const placedMarkers = view ? placeLabels(markers, view, scale, MARGIN_HEIGHT) : markers;
    return createTrackOverlays(drawing, placedMarkers, { palette, scale, lines });
  }, [
    drawing,
    waypoints,
    isRecording,
    trimRange,
    palette,
    scale,
    fit,
    size,
    isMoved,
    paddingPx,
    t,
  ]);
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
    <View onLayout={onLayout} style={styles.map}>
      <ChartView
        label={t('tracks.map.label')}
        camera={manualCamera ?? { fit, paddingPx }}
        overlays={[...trackOverlays, { id: 'moment', level: 'boat', features, layers }]}
        onHandMove={(_from, to) => setManualCamera(to)}
      >
        {manualCamera && (
          <View style={styles.corner}>
            <RoundButton
              raised
              icon="fit-to-screen-outline"
              label={t('tracks.map.fit')}
              onPress={() => setManualCamera(null)}
            />
          </View>
        )}
      </ChartView>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  map: { flex: 1 },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
}));
