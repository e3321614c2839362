import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { AppText } from '../../../components/atoms/AppText';
import { RoundButton } from '../../../components/atoms/RoundButton';
import { ForecastAge } from '../../../components/organisms/weather/ForecastAge';
import { ForecastTable } from '../../../components/organisms/weather/ForecastTable';
import { ForecastWarnings } from '../../../components/organisms/weather/ForecastWarnings';
import { useRoundedBoatPosition } from '../../../components/organisms/weather/useRoundedBoatPosition';
import { isRunOutdated } from '../../../domain/weather/forecast';
import { extractPointForecast } from '../../../domain/weather/pointForecast';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { useUnits } from '../../../hooks/useUnits';
import { formatPosition } from '../../../presentation/position';
import { formatOffset } from '../../../presentation/weather';
import { getUsableForecast, type ForecastPoint } from '../../../store/weatherStore';
import { makeStyles, radius, space } from '../../../theme';
import { useWeatherScene } from './useWeatherScene';

/** Says where `point` is from the boat, so that a distant forecast does not read as local. */
function PointTitle({ point }: { point: ForecastPoint }) {
  const { t } = useTranslation();
  const units = useUnits();
  const boat = useAppStore('position', ({ fix, lastKnown }) => fix ?? lastKnown);
  const origin = useAppStore('position', ({ live }) => (live ? 'boat' : 'lastPosition'));

  function getTitle(): string {
    if (point === 'boat') return t(`weather.table.at.${origin}`);
    if (!boat) return t('weather.table.markedPoint');
    return t(`weather.table.offset.${origin}`, formatOffset(boat, point, units));
  }

  return (
    <AppText kind="small" maxFontSizeMultiplier={1.3}>
      {getTitle()}
    </AppText>
  );
}

/** The forecast table for the boat or the tapped point. */
export const ForecastCard = memo(function ForecastCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weather } = useApp().services;
  const scene = useWeatherScene();
  const nowMs = useMinuteMs();
  const point = useAppStore('weather', (state) => state.point);
  const status = useAppStore('weather', (state) =>
    getUsableForecast(state, 'atPoint') ? state.atPoint : state.inView,
  );
  const isLoading = useAppStore(
    'weather',
    (state) => !getUsableForecast(state, 'atPoint') && state.atPoint.errorCode === null,
  );
  const boat = useRoundedBoatPosition();
  const position = point === 'boat' ? boat : point;
  const { forecast } = status;
  const pointForecast = useMemo(
    () => forecast && position && extractPointForecast(forecast, position),
    [forecast, position],
  );
  const selectTime = useCallback(
    (timeMs: number) => weather.chooseTime(timeMs <= nowMs ? null : timeMs),
    [weather, nowMs],
  );
  if (!scene || !point || !forecast || !pointForecast) return null;

  return (
    <View testID="weather-point" style={styles.card}>
      <View style={styles.header}>
        <AppIcon name={point === 'boat' ? 'sail-boat' : 'crosshairs'} size={20} color="secondary" />
        <View style={styles.title}>
          <PointTitle point={point} />
          {point === 'boat' ? (
            <ForecastAge forecast={forecast} timeMs={scene.timeMs} />
          ) : (
            <AppText kind="caption" maxFontSizeMultiplier={1.2}>
              {formatPosition(point)}
            </AppText>
          )}
        </View>
        <RoundButton
          icon="close"
          label={t('weather.table.close')}
          onPress={() => weather.selectPoint(null)}
        />
      </View>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.body}>
        <ForecastWarnings {...status} />
        {point !== 'boat' && isRunOutdated(forecast, scene.timeMs, nowMs) && (
          <ForecastAge forecast={forecast} timeMs={scene.timeMs} />
        )}
        <ForecastTable
          forecast={pointForecast}
          isLoading={isLoading}
          selectedMs={scene.timeMs}
          onSelect={selectTime}
        />
      </ScrollView>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  body: { paddingLeft: space.sm },
}));
