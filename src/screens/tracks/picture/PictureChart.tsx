import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartMargin, MARGIN_HEIGHT } from '../../../components/organisms/chart/ChartMargin';
import { ChartView } from '../../../components/organisms/chart/ChartView';
import { PlottingSheet } from '../../../components/organisms/chart/PlottingSheet';
import type { Bounds } from '../../../domain/chart/bounds';
import { fitCamera, viewportOf, type Size } from '../../../domain/chart/camera';
import { listViewCells } from '../../../domain/chartCache/cells';
import type { Track, TrackMobMark } from '../../../domain/track/track';
import type { TrackDrawing } from '../../../domain/track/trackAggregator';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useInView } from '../../../hooks/useInView';
import { PICTURE_SHEET } from '../../../theme/pictureColors';
import { createTrackOverlays, listMarkers } from '../overlays';
import { placeLabels } from '../labelPlacement';
import { UNIT } from './measures';
import { Rose } from './Rose';
import { createSpeedLines } from './speedLines';

const CHART_TIMEOUT_MS = 15_000;
const SCALE = 0.85 * UNIT;
const PADDING_PX = Math.max(48 * UNIT, MARGIN_HEIGHT + 8 * UNIT);

interface Props {
  track: Track;
  drawing: TrackDrawing;
  mobMarks: TrackMobMark[];
  fit: Bounds;
  size: Size;
  onDrawn: () => void;
}

/** The track on the chart, or on a plain graticule where no chart of it is available. */
export function PictureChart({ track, drawing, mobMarks, fit, size, onDrawn }: Props) {
  const { t } = useTranslation();
  const { clock } = useApp().adapters;
  const view = useMemo(
    () => viewportOf(fitCamera({ fit, paddingPx: PADDING_PX }, size), size),
    [fit, size],
  );
  const overlays = useMemo(() => {
    const markers = listMarkers(drawing, mobMarks, track.state === 'recording', t);
    return createTrackOverlays(drawing, placeLabels(markers, view, SCALE, MARGIN_HEIGHT), {
      palette: PICTURE_SHEET,
      scale: SCALE,
      lines: track.maxSogKn > 0 ? createSpeedLines(drawing.line, track.maxSogKn) : null,
    });
  }, [track, drawing, mobMarks, view, t]);
  const reachability = useAppStore('chartCache', (cache) => cache.reachability);
  const isSaved = useAppStore('chartCache', ({ packs }) => {
    const cells = listViewCells({ ...view.bounds, zoom: view.zoom });
    return cells.length > 0 && cells.every((cell) => cell in packs);
  });
  const [hasTimedOut, setTimedOut] = useState(false);
  useInView(useCallback(() => clock.after(CHART_TIMEOUT_MS, () => setTimedOut(true)), [clock]));

  const isAvailableByReachability = {
    unknown: true,
    online: true,
    offline: isSaved,
    refused: isSaved,
    missing: false,
  };
  return isAvailableByReachability[reachability] && !hasTimedOut ? (
    // Showing the chart is what asks the server, and until it answers the chart is empty.
    <ChartView
      key={reachability}
      label={t('tracks.map.label')}
      overlays={overlays}
      camera={view}
      interactive={false}
      offlineBadge={false}
      seamarks={false}
      hatched={false}
      onDrawn={reachability === 'unknown' && !isSaved ? undefined : onDrawn}
    />
  ) : (
    <View onLayout={onDrawn}>
      <Rose {...size} />
      <View>
        <PlottingSheet overlays={overlays} view={view} palette={PICTURE_SHEET} />
      </View>
      <ChartMargin view={view} logoWidthPx={null} />
    </View>
  );
}
