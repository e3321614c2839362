import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { isobarIntervalHpa } from '../../../domain/weather/isobars';
import { useUnits } from '../../../hooks/useUnits';
import { formatWeatherLevel } from '../../../presentation/weather';
import { makeStyles, radius, space, useTheme } from '../../../theme';
import { CHART_PALETTES } from '../../../theme/chartPalette';
import { WEATHER_SCALES, weatherShade, type ShadedLayer } from '../../../theme/weatherPalette';
import { showsAnything, type WeatherScene } from './features';

/** A thin bar needs more colour than a wide field to look the same. */
const BAR_STRENGTH = 1.7;

/** Each colour above the value that it stands for. */
const ColourScale = memo(function ColourScale({ layer }: { layer: ShadedLayer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme().name;
  const units = useUnits();
  const scale = WEATHER_SCALES[layer];
  const figures = scale.map((value) => formatWeatherLevel(layer, value, units).digits);
  const { unit } = formatWeatherLevel(layer, 0, units);
  const name = t(`weather.layers.${layer}`);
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
          {scale.map((value, stop) => (
            <View
              key={value}
              style={[
                styles.fill,
                { backgroundColor: weatherShade(theme, layer, stop, BAR_STRENGTH) },
              ]}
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

export function WeatherLegend(scene: WeatherScene) {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const { layer, canvas } = scene;
  const lacking = (layer === 'waves' || layer === 'pressure') && !showsAnything(scene);
  if (!lacking && layer !== 'pressure') return <ColourScale layer={layer} />;
  const interval = formatWeatherLevel('pressure', isobarIntervalHpa(canvas.zoom), units).text;
  return (
    <View style={styles.row}>
      {!lacking && <View style={[styles.lead, styles.isobar]} />}
      <AppText kind="caption" maxFontSizeMultiplier={1.3} style={styles.fill}>
        {lacking ? t(`weather.lacking.${layer}`) : t('weather.isobars', { interval })}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ name, scale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 12 + 14 * scale },
  lead: { minWidth: 44 * scale },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    height: space.sm,
    marginVertical: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: CHART_PALETTES[name].water,
  },
  figures: { flexDirection: 'row' },
  figure: { flex: 1, fontSize: 12 * scale, lineHeight: 14 * scale },
  isobar: { height: 1.5, backgroundColor: CHART_PALETTES[name].ink },
}));
