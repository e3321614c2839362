import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useSwingOverlays } from '../../components/organisms/chart/overlays/useSwingOverlays';
import { SheetOverlay } from '../../components/organisms/chart/sheet/SheetOverlay';
import { useChartPalette } from '../../components/organisms/chart/useChartPalette';
import { getAlarmFit } from '../../domain/anchor/swingFit';
import { fitCamera, viewportOf } from '../../domain/chart/camera';
import { useMeasured } from '../../hooks/useMeasured';
import type { Swing } from '../../hooks/useSwing';
import { makeStyles, radius } from '../../theme';
import { usePositionOverlay } from '../anchor/usePositionOverlay';

/** A lower plot shows nothing that can be read. */
const MIN_HEIGHT_PX = 56;

/** The circle, the trail and the boat, north up. It needs no chart engine, so it shows at once. */
export function SwingPlot({ swing }: { swing: Swing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = useChartPalette();
  const [size, onLayout] = useMeasured();
  const overlays = [...useSwingOverlays(swing), usePositionOverlay(swing)];
  const fit = swing.area && getAlarmFit(swing.area, swing.position, swing.trail);
  const view =
    fit && size && size.height >= MIN_HEIGHT_PX && viewportOf(fitCamera(fit, size), size);

  return (
    <View onLayout={onLayout} style={styles.container}>
      {view && (
        <View
          testID="swing-plot"
          role="img"
          aria-label={t('anchor.chart')}
          style={[styles.plot, { backgroundColor: palette.water }]}
        >
          <Svg width={view.width} height={view.height}>
            {overlays.map(({ id, features, layers }) => (
              <SheetOverlay key={id} features={features} layers={layers} view={view} />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  container: { flex: 1, alignSelf: 'stretch' },
  plot: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radius.sheet },
}));
