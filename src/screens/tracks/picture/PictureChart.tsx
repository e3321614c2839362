import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChartMargin } from '../../../components/organisms/chart/ChartMargin';
import { ChartView } from '../../../components/organisms/chart/ChartView';
import { PlottingSheet } from '../../../components/organisms/chart/PlottingSheet';
import type { Bounds } from '../../../domain/chart/bounds';
import { fitCamera, viewportOf, type Size } from '../../../domain/chart/camera';
import type { Overlay } from '../../../domain/chart/overlay';
import { cellsOfView } from '../../../domain/chartCache/cells';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useInView } from '../../../hooks/useInView';
import { t } from '../../../i18n';
import { PICTURE_SHEET } from '../../../theme/pictureColors';
import { UNIT } from './measures';
import { Rose } from './Rose';

const CHART_TIMEOUT_MS = 15_000;

interface Props {
  overlays: Overlay[];
  fit: Bounds;
  size: Size;
  onDrawn: () => void;
}

/** The track on the chart, or on a plain graticule where no chart of it is at hand. */
export function PictureChart({ overlays, fit, size, onDrawn }: Props) {
  const { clock } = useApp().adapters;
  const view = useMemo(
    () => viewportOf(fitCamera({ fit, paddingPx: 52 * UNIT }, size), size),
    [fit, size],
  );
  const reach = useAppStore('chartCache', (cache) => cache.reach);
  const saved = useAppStore('chartCache', ({ packs }) => {
    const cells = cellsOfView({ ...fit, zoom: view.zoom });
    return cells.length > 0 && cells.every((cell) => cell in packs);
  });
  const [hasTimedOut, setTimedOut] = useState(false);
  useInView(useCallback(() => clock.after(CHART_TIMEOUT_MS, () => setTimedOut(true)), [clock]));

  const atHand = { unknown: true, online: true, offline: saved, refused: saved, missing: false };
  return atHand[reach] && !hasTimedOut ? (
    // Showing the chart is what asks the server, and until it answers the chart is hatched.
    <ChartView
      key={reach}
      label={t('tracks.map.label')}
      overlays={overlays}
      camera={view}
      interactive={false}
      offlineBadge={false}
      onDrawn={reach === 'unknown' && !saved ? undefined : onDrawn}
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
