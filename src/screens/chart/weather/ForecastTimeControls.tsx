import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { ForecastAge } from '../../../components/organisms/weather/ForecastAge';
import { ForecastWarnings } from '../../../components/organisms/weather/ForecastWarnings';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { useOutdatedTimeZone } from '../../../hooks/useOutdatedTimeZone';
import { formatDayTime } from '../../../presentation/dates';
import { makeStyles, space, useFrame, useTheme } from '../../../theme';
import type { WeatherScene } from './features';
import { ForecastSlider } from './ForecastSlider';

/** A lower screen fits one row of glove-sized buttons. There, the slider's first stop serves as Now. */
const MIN_TWO_GLOVE_ROWS_PX = 640;

/** The time that the chart shows, the controls that set it, and the button for the boat's table. */
export function ForecastTimeControls(scene: WeatherScene) {
  const { forecast, timeMs } = scene;
  const { t } = useTranslation();
  const styles = useStyles();
  const { glove } = useTheme();
  const { height } = useFrame();
  const { chart, weather } = useApp().services;
  const nowMs = useMinuteMs();
  const status = useAppStore('weather', ({ inView }) => inView);
  const hasPosition = useAppStore('position', ({ fix, lastKnown }) => Boolean(fix ?? lastKnown));
  const outdatedZone = useOutdatedTimeZone();
  const hasWarning = status.expired || status.isCoarse || outdatedZone !== null;

  function openBoatTable(): void {
    chart.pick(null);
    weather.selectPoint('boat');
  }

  const timeText = (
    <AppText kind="digits" testID="forecast-time" maxFontSizeMultiplier={1.3}>
      {formatDayTime(timeMs)}
    </AppText>
  );
  const ageText = <ForecastAge forecast={forecast} timeMs={timeMs} />;
  const tableButton = (
    <Button
      label={t('weather.table.open')}
      disabled={!hasPosition}
      onPress={openBoatTable}
      style={styles.button}
    />
  );

  if (glove && height < MIN_TWO_GLOVE_ROWS_PX) {
    return (
      <>
        <View style={styles.row}>
          {timeText}
          <View style={styles.fill}>{hasWarning ? <ForecastWarnings {...status} /> : ageText}</View>
        </View>
        <View style={styles.row}>
          <View style={styles.fill}>
            <ForecastSlider {...scene} />
          </View>
          {tableButton}
        </View>
      </>
    );
  }
  return (
    <>
      <ForecastWarnings {...status} />
      <View style={styles.row}>
        <Button
          label={t('weather.now')}
          kind={timeMs === nowMs ? 'primary' : 'plain'}
          onPress={() => weather.chooseTime(null)}
          style={styles.button}
        />
        <View style={styles.time}>
          {timeText}
          {ageText}
        </View>
        {tableButton}
      </View>
      <ForecastSlider {...scene} />
    </>
  );
}

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  time: { flex: 1, alignItems: 'center' },
  button: { paddingHorizontal: space.sm },
}));
