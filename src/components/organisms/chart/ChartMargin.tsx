import { Text, View } from 'react-native';

import type { Viewport } from '../../../domain/chart/camera';
import { scaleBarOf } from '../../../domain/chart/scale';
import { t } from '../../../i18n';
import { makeStyles, space } from '../../../theme';
import { CHART_PALETTES } from '../../../theme/chartPalette';

export const CREDIT_HEIGHT = 18;

const LONGEST_BAR_PX = 120;

interface Props {
  view: Viewport;
  /** Null where no provider's chart is shown, so that there is nothing to credit. */
  logoHeightPx: number | null;
}

/** The scale bar and the credit, in the bottom left corner. */
export function ChartMargin({ view, logoHeightPx }: Props) {
  const styles = useStyles();
  const { length, unit, widthPx } = scaleBarOf(view, Math.min(LONGEST_BAR_PX, view.width / 3));
  return (
    <View style={styles.margin}>
      <View style={[styles.scale, { marginBottom: space.xs + (logoHeightPx ?? 0) }]}>
        <View style={[styles.bar, { width: widthPx }]}>
          <View style={styles.half} />
        </View>
        <Text testID="chart-scale" allowFontScaling={false} style={[styles.text, styles.length]}>
          {length} {unit}
        </Text>
      </View>
      {logoHeightPx !== null && (
        <Text allowFontScaling={false} style={[styles.text, styles.credit]}>
          {t('chart.credit')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ name }) => {
  const { ink, halo } = CHART_PALETTES[name];
  return {
    margin: {
      position: 'absolute',
      left: 0,
      bottom: 0,
      alignItems: 'flex-start',
      pointerEvents: 'none',
    },
    scale: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: space.sm },
    bar: { height: 6, borderWidth: 1, borderColor: ink, backgroundColor: halo },
    half: { flex: 1, width: '50%', backgroundColor: ink },
    text: { fontSize: 12, lineHeight: CREDIT_HEIGHT, color: ink, backgroundColor: `${halo}B3` },
    length: { fontWeight: '700', paddingHorizontal: space.xs, borderRadius: space.xs },
    credit: { paddingHorizontal: space.sm, borderTopRightRadius: space.xs },
  };
});
