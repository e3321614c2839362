import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Viewport } from '../../../domain/chart/camera';
import { getScaleBar } from '../../../domain/chart/scale';
import { useUnits } from '../../../hooks/useUnits';
import { formatShortNumber } from '../../../presentation/numbers';
import { getUnitSymbol } from '../../../presentation/quantities';
import { makeStyles, space } from '../../../theme';
import { CHART_PALETTES } from '../../../theme/chartPalette';

export const CREDIT_HEIGHT = 18;

/** What a screen leaves free for the credit, the provider's logo and the scale bar. */
export const MARGIN_HEIGHT = 48;

const LONGEST_BAR_PX = 120;

interface Props {
  view: Viewport;
  /** Null where no provider's chart is shown, so that there is nothing to credit. */
  logoWidthPx: number | null;
}

/** The scale bar and the credit, in the bottom left corner. The bar follows any logo. */
export function ChartMargin({ view, logoWidthPx }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lengthUnit } = useUnits();
  const { length, unit, widthPx } = getScaleBar(
    view,
    Math.min(LONGEST_BAR_PX, (view.width - (logoWidthPx ?? 0)) / 3),
    lengthUnit,
  );
  return (
    <View style={styles.margin}>
      <View style={[styles.scale, { marginLeft: space.sm + (logoWidthPx ?? 0) }]}>
        <View style={[styles.bar, { width: widthPx }]}>
          <View style={styles.half} />
        </View>
        <Text testID="chart-scale" allowFontScaling={false} style={[styles.text, styles.length]}>
          {formatShortNumber(length)} {getUnitSymbol(unit)}
        </Text>
      </View>
      {logoWidthPx !== null && (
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
    scale: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: space.xs },
    bar: { height: 6, borderWidth: 1, borderColor: ink, backgroundColor: halo },
    half: { flex: 1, width: '50%', backgroundColor: ink },
    text: { fontSize: 12, lineHeight: CREDIT_HEIGHT, color: ink, backgroundColor: `${halo}E6` },
    length: { fontWeight: '700', paddingHorizontal: space.xs, borderRadius: space.xs },
    credit: { paddingHorizontal: space.sm, borderTopRightRadius: space.xs },
  };
});
