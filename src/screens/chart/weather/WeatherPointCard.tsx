import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { AppPressable } from '../../../components/atoms/AppPressable';
import { AppText } from '../../../components/atoms/AppText';
import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { Reading } from '../../../components/molecules/Reading';
import { timeWithin, weatherAt } from '../../../domain/weather/forecast';
import type { Conditions } from '../../../domain/weather/frame';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { formatDayTime } from '../../../presentation/dates';
import { formatWeather, formatWind } from '../../../presentation/weather';
import { usableForecast } from '../../../store/weatherStore';
import { makeStyles, space } from '../../../theme';
import { ExpiredMark } from './ForecastHeading';
import { useWeatherScene } from './useWeatherScene';

function Readings({ windKn, gustKn, windFromDeg, waveM, tempC, pressureHpa }: Conditions) {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const readings = [
    ['wind', units.formatSpeed(windKn, 0)],
    ['gusts', units.formatSpeed(gustKn, 0)],
    ['from', units.formatTrueDirection(windFromDeg)],
    ['waves', formatWeather('waves', waveM, units, 1)],
    ['air', formatWeather('temperature', tempC, units, 1)],
    ['pressure', formatWeather('pressure', pressureHpa, units, 1)],
  ] as const;
  return (
    <View style={styles.readings}>
      {readings.map(([name, { digits, unit }]) => (
        <View key={name} style={styles.reading}>
          <Reading
            label={t(`weather.point.${name}`)}
            unit={unit}
            digits={digits}
            minHeight={24}
            testID={`weather-${name}`}
          />
        </View>
      ))}
    </View>
  );
}

/** Every value at the point that was tapped, for the time on the slider. */
export const WeatherPointCard = memo(function WeatherPointCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weather } = useApp().services;
  const scene = useWeatherScene();
  const point = useAppStore('weather', (state) => state.point);
  const own = useAppStore('weather', (state) => usableForecast(state, 'atPoint'));
  const expired = useAppStore('weather', (state) => state[own ? 'atPoint' : 'inView'].expired);
  if (!point || !scene) return null;

  const forecast = own ?? scene.forecast;
  const timeMs = timeWithin(forecast, scene.timeMs);
  const found = weatherAt(forecast, point, timeMs);
  const subject = found ? formatWind(found.windKn, found.windFromDeg) : t('weather.button');
  return (
    <View>
      <InstrumentCard
        testID="weather-point"
        icon="crosshairs"
        title={t('weather.point.title', { subject, time: formatDayTime(timeMs) })}
        style={styles.card}
        lesser={expired && <ExpiredMark {...forecast} />}
      >
        {found ? <Readings {...found} /> : <AppText>{t('weather.point.outside')}</AppText>}
      </InstrumentCard>
      <AppPressable
        aria-label={t('weather.point.close')}
        onPress={() => weather.inspect(null)}
        style={styles.close}
      >
        <AppIcon name="close" size={20} color="secondary" />
      </AppPressable>
    </View>
  );
});

const useStyles = makeStyles(({ tablet, target }) => ({
  card: { minHeight: target },
  // The whole card closes it: a button of its own would take more of the chart.
  close: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    paddingTop: tablet ? space.sm : 2,
    paddingRight: space.sm,
  },
  readings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, paddingVertical: 2 },
  reading: { width: '33.3%' },
}));
