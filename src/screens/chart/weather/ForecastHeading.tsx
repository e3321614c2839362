import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { AppText } from '../../../components/atoms/AppText';
import { issuedMs } from '../../../domain/weather/forecast';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatDayTime } from '../../../presentation/dates';
import { formatForecastAge } from '../../../presentation/weather';
import { makeStyles, space } from '../../../theme';
import type { WeatherScene } from './features';
import { useMinuteMs } from './useWeatherScene';

export function ExpiredMark({ fetchedMs }: { fetchedMs: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useMinuteMs();
  return (
    <View style={styles.warning}>
      <AppIcon name="alert-outline" size={16} color="warning" />
      <AppText kind="caption" color="warning" maxFontSizeMultiplier={1.3} style={styles.fill}>
        {t('weather.expired', { age: formatForecastAge(nowMs - fetchedMs) })}
      </AppText>
    </View>
  );
}

/** The time that the chart shows, and how old the forecast is. */
export function ForecastHeading({ forecast, timeMs }: WeatherScene) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useMinuteMs();
  const expired = useAppStore('weather', (weather) => weather.inView.expired);
  return (
    <>
      {expired && <ExpiredMark {...forecast} />}
      <View style={styles.heading}>
        <AppText kind="digits" testID="forecast-time" maxFontSizeMultiplier={1.3}>
          {formatDayTime(timeMs)}
        </AppText>
        <AppText kind="caption" maxFontSizeMultiplier={1.3}>
          {t('weather.issued', { age: formatForecastAge(nowMs - issuedMs(forecast, timeMs)) })}
        </AppText>
      </View>
    </>
  );
}

const useStyles = makeStyles(() => ({
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
