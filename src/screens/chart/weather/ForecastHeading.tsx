import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { ForecastAge } from '../../../components/organisms/weather/ForecastAge';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { formatDayTime } from '../../../presentation/dates';
import { makeStyles, space } from '../../../theme';
import type { WeatherScene } from './features';

/** The time that the chart shows and the forecast's age, between Now and the boat's table. */
export function ForecastHeading({ forecast, timeMs }: WeatherScene) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chart, weather } = useApp().services;
  const nowMs = useMinuteMs();
  const hasPosition = useAppStore('position', ({ fix, lastKnown }) => Boolean(fix ?? lastKnown));

  function openBoatTable(): void {
    chart.pick(null);
    weather.selectPoint('boat');
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('weather.now')}
        kind={timeMs === nowMs ? 'primary' : 'plain'}
        onPress={() => weather.chooseTime(null)}
        style={styles.button}
      />
      <View style={styles.time}>
        <AppText kind="digits" testID="forecast-time" maxFontSizeMultiplier={1.3}>
          {formatDayTime(timeMs)}
        </AppText>
        <ForecastAge forecast={forecast} timeMs={timeMs} />
      </View>
      <Button
        label={t('weather.table.open')}
        disabled={!hasPosition}
        onPress={openBoatTable}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  time: { flex: 1, alignItems: 'center' },
  button: { paddingHorizontal: space.sm },
}));
