import { memo } from 'react';
import { View } from 'react-native';

import { RoundButton } from '../../../components/atoms/RoundButton';
import { Words } from '../../../components/atoms/Words';
import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { Reading } from '../../../components/molecules/Reading';
import { weatherAt } from '../../../domain/weather/forecast';
import type { Conditions } from '../../../domain/weather/frame';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { t } from '../../../i18n';
import { showWeather, windText } from '../../../presentation/weather';
import { usableForecast } from '../../../store/weatherStore';
import { makeStyles, space } from '../../../theme';
import { useWeatherScene } from './useWeatherScene';

function Readings({ windKn, gustKn, windFromDeg, waveM, tempC, pressureHpa }: Conditions) {
  const styles = useStyles();
  const { speed, speedUnit, fromTrue } = useUnits();
  const readings = [
    ['wind', speed(windKn, 0)],
    ['gusts', speed(gustKn, 0)],
    ['from', fromTrue(windFromDeg)],
    ['waves', showWeather('waves', waveM, speedUnit, 1)],
    ['air', showWeather('temperature', tempC, speedUnit, 1)],
    ['pressure', showWeather('pressure', pressureHpa, speedUnit, 0)],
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
  const styles = useStyles();
  const { weather } = useApp().services;
  const scene = useWeatherScene();
  const point = useAppStore('weather', (state) => state.point);
  const own = useAppStore('weather', (state) => usableForecast(state, 'atPoint'));
  if (!point || !scene) return null;

  const found = weatherAt(own ?? scene.forecast, point, scene.timeMs);
  return (
    <View>
      <InstrumentCard
        testID="weather-point"
        icon="crosshairs"
        title={found ? windText(found.windKn, found.windFromDeg) : t('weather.point.title')}
        style={styles.card}
      >
        {found ? <Readings {...found} /> : <Words>{t('weather.point.outside')}</Words>}
      </InstrumentCard>
      <View style={styles.close}>
        <RoundButton
          raised
          icon="close"
          label={t('weather.point.close')}
          onPress={() => weather.inspect(null)}
        />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ target, tablet }) => ({
  // The button ends where the title strip does, and so covers no reading.
  card: { marginTop: target - (tablet ? 40 : 24) },
  close: { position: 'absolute', top: 0, right: space.xs },
  readings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, paddingVertical: 2 },
  reading: { width: '33.3%' },
}));
