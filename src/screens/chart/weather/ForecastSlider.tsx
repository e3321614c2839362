import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { Fader } from '../../../components/atoms/Fader';
import { AppText } from '../../../components/atoms/AppText';
import { HOUR_MS } from '../../../domain/weather/frame';
import { useApp } from '../../../hooks/useApp';
import { useMeasured } from '../../../hooks/useMeasured';
import { formatDayTime } from '../../../presentation/dates';
import { splitIntoDays } from '../../../presentation/weather';
import { makeStyles, space, useTheme } from '../../../theme';
import type { WeatherScene } from './features';
import { useMinuteMs } from './useWeatherScene';

const DAY_NAME_PX = 30;

/** A tick at each local midnight, and the name of each day that has room for it. */
const DayScale = memo(function DayScale({ fromMs, toMs }: { fromMs: number; toMs: number }) {
  const styles = useStyles();
  const { scale } = useTheme();
  const [size, onLayout] = useMeasured();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.days}>
      {splitIntoDays(fromMs, toMs).map(({ name, fraction }, i) => (
        <View key={i} style={[{ flex: fraction }, i > 0 && styles.midnight]}>
          {size && size.width * fraction >= DAY_NAME_PX * scale && (
            <AppText kind="caption" center allowFontScaling={false} style={styles.dayName}>
              {name}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});

/** Its first stop is now, and the others are the whole hours up to the forecast's end. */
export function ForecastSlider({ forecast, timeMs }: WeatherScene) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weather } = useApp().services;
  const nowMs = useMinuteMs();
  const fromMs = Math.floor(Math.max(nowMs, forecast.startMs) / HOUR_MS) * HOUR_MS;
  const stopAt = (atMs: number) => Math.max(0, Math.floor((atMs - fromMs) / HOUR_MS));
  return (
    <View style={styles.row}>
      <Button
        label={t('weather.now')}
        kind={timeMs === nowMs ? 'primary' : 'plain'}
        onPress={() => weather.chooseTime(null)}
        style={styles.now}
      />
      <View style={styles.track}>
        <DayScale fromMs={fromMs} toMs={forecast.endMs} />
        <Fader
          label={t('weather.slider')}
          aria-valuetext={formatDayTime(timeMs)}
          minimumValue={0}
          maximumValue={Math.max(1, stopAt(forecast.endMs))}
          step={1}
          value={stopAt(timeMs)}
          onValueChange={(stop) => weather.chooseTime(stop === 0 ? null : fromMs + stop * HOUR_MS)}
        />
      </View>
    </View>
  );
}

/** Half a thumb: how far short of the slider's ends its travel stops. */
const THUMB_INSET = 10;

const useStyles = makeStyles(({ colors, scale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: 2 },
  now: { paddingHorizontal: space.xs },
  track: { flex: 1, flexDirection: 'row' },
  days: {
    position: 'absolute',
    top: '50%',
    left: THUMB_INSET,
    right: THUMB_INSET,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  midnight: { borderLeftWidth: 1, borderColor: colors.border },
  dayName: { marginTop: space.sm, fontSize: 12 * scale, lineHeight: 14 * scale },
}));
