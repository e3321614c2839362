import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { isobarIntervalHpa } from '../../../domain/weather/isobars';
import { useUnits } from '../../../hooks/useUnits';
import { formatWeatherLevel } from '../../../presentation/weather';
import { makeStyles, space, useTheme } from '../../../theme';
import { CHART_PALETTES } from '../../../theme/chartPalette';
import { WEATHER_SCALES, type ShadedLayer } from '../../../theme/weatherPalette';
import {
  getBandColor,
  getBandsPerStop,
  getValuesInView,
  hasValuesInView,
  type WeatherScene,
} from './features';

/** The bands as the chart draws them over water at `zoom`, above the values that they stand for. */
const ColorScale = memo(function ColorScale({ layer, zoom }: { layer: ShadedLayer; zoom: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme().name;
  const units = useUnits();
  const scale = WEATHER_SCALES[layer];
  const figures = scale.map((value) => formatWeatherLevel(layer, value, units).digits);
  const { unit } = formatWeatherLevel(layer, 0, units);
  const name = t(`weather.layers.${layer}`);
  const bandsPerStop = getBandsPerStop(zoom);
  const lastBand = (scale.length - 1) * bandsPerStop;

  /** The end bands also fill the half stop beyond the centres of the first and last figures. */
  function getBandFlex(band: number): number {
    if (band === lastBand) return bandsPerStop / 2;
    return band === 0 ? 1 + bandsPerStop / 2 : 1;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('weather.legend', { layer: name, values: figures.join(', '), unit })}
      style={styles.row}
    >
      <AppText kind="small" center maxFontSizeMultiplier={1.2} style={styles.lead}>
        {unit}
      </AppText>
      <View style={styles.fill}>
        <View style={styles.bar}>
          {Array.from({ length: lastBand + 1 }, (_, band) => (
            <View
              key={band}
              testID="legend-band"
              style={{
                flex: getBandFlex(band),
                backgroundColor: getBandColor(theme, layer, band, zoom),
              }}
            />
          ))}
        </View>
        <View style={styles.figures}>
          {figures.map((figure) => (
            <AppText
              key={figure}
              kind="caption"
              center
              allowFontScaling={false}
              style={styles.figure}
            >
              {figure}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
});

/** Near a coast the chart prints no wave heights, so this gives them. */
function WaveRange(scene: WeatherScene) {
  const { t } = useTranslation();
  const { formatLength } = useUnits();
  const heightsM = getValuesInView(scene);
  const lowest = formatLength(Math.min(...heightsM), 1);
  const highest = formatLength(Math.max(...heightsM), 1);
  return (
    <AppText kind="small" center maxFontSizeMultiplier={1.3}>
      {lowest.digits === highest.digits
        ? t('weather.waveHeight', { height: highest.text })
        : t('weather.waveRange', { lowest: lowest.digits, highest: highest.text })}
    </AppText>
  );
}

export function WeatherLegend(scene: WeatherScene) {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const { layer, canvas } = scene;
  const isMissing = layer !== 'wind' && !hasValuesInView(scene);
  if (!isMissing && layer !== 'pressure') {
    return (
      <>
        {layer === 'waves' && <WaveRange {...scene} />}
        <ColorScale layer={layer} zoom={canvas.zoom} />
      </>
    );
  }
  const interval = formatWeatherLevel('pressure', isobarIntervalHpa(canvas.zoom), units).text;
  return (
    <View style={styles.row}>
      {!isMissing && <View style={[styles.lead, styles.isobar]} />}
      <AppText kind="caption" maxFontSizeMultiplier={1.3} style={styles.fill}>
        {isMissing ? t(`weather.lacking.${layer}`) : t('weather.isobars', { interval })}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ name, scale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 14 + 14 * scale },
  lead: { minWidth: 36 * scale },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    height: space.md,
    marginTop: 2,
    backgroundColor: CHART_PALETTES[name].water,
  },
  figures: { flexDirection: 'row' },
  figure: { flex: 1, fontSize: 12 * scale, lineHeight: 14 * scale },
  isobar: { height: 1.5, backgroundColor: CHART_PALETTES[name].ink },
}));
