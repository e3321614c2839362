import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Pills } from '../../../components/molecules/Pills';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { WEATHER_CHOICES } from '../../../store/weatherStore';
import { makeStyles, radius, space, useTheme } from '../../../theme';
import { hasValuesInView } from './features';
import { ForecastTimeControls } from './ForecastTimeControls';
import { useWeatherScene } from './useWeatherScene';
import { LAYER_ICONS } from './WeatherButton';
import { WeatherLegend } from './WeatherLegend';
import { WeatherUnavailable } from './WeatherUnavailable';

/** The layer picker; or the chosen layer's time, slider and legend; or why there is no weather. */
export const WeatherPanel = memo(function WeatherPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { weather } = useApp().services;
  const layer = useAppStore('weather', (state) => state.layer);
  const pickerOpen = useAppStore('weather', (state) => state.pickerOpen);
  const errorCode = useAppStore('weather', (state) => state.inView.errorCode);
  const hasChosenTime = useAppStore('weather', (state) => state.chosenMs !== null);
  const scene = useWeatherScene();

  if (pickerOpen) {
    return (
      <View style={[styles.panel, styles.picker]}>
        <ScrollView tabIndex={0}>
          <Pills
            label={t('weather.picker')}
            options={WEATHER_CHOICES.map((value) => ({
              value,
              label: t(`weather.layers.${value}`),
              icon: LAYER_ICONS[value],
            }))}
            value={layer}
            onChange={weather.chooseLayer}
          />
        </ScrollView>
      </View>
    );
  }
  if (layer === 'off') return null;
  if (!scene && errorCode) return <WeatherUnavailable cause={errorCode} />;
  if (!scene) {
    return (
      <View aria-live="polite" style={[styles.panel, styles.loading]}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText kind="small">{t('weather.loading')}</AppText>
      </View>
    );
  }
  const hasCoverage = hasValuesInView({ ...scene, layer: 'wind' });
  // With a chosen time the slider must stay, or the user could not return to a covered time.
  if (!hasCoverage && !hasChosenTime) return <WeatherUnavailable cause="noCoverage" />;
  return (
    <View testID="weather-panel" style={[styles.panel, styles.shrinkable]}>
      <ScrollView tabIndex={0} style={styles.legend}>
        {hasCoverage ? (
          <WeatherLegend {...scene} />
        ) : (
          <AppText kind="small" color="warning">
            {t('weather.unavailable')}
          </AppText>
        )}
      </ScrollView>
      <ForecastTimeControls {...scene} />
    </View>
  );
});

const useStyles = makeStyles(({ colors, glove, target }) => ({
  panel: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  shrinkable: { flexShrink: 1, paddingTop: glove ? 0 : space.xs },
  legend: {
    flexGrow: 0,
    marginBottom: glove ? 0 : space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  picker: { flexShrink: 1, paddingVertical: glove ? 0 : space.sm },
  loading: {
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
}));
