import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Fader } from '../../../components/atoms/Fader';
import { AppText } from '../../../components/atoms/AppText';
import { RoundButton } from '../../../components/atoms/RoundButton';
import { HOUR_MS } from '../../../domain/weather/frame';
import { useApp } from '../../../hooks/useApp';
import { useMeasured } from '../../../hooks/useMeasured';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { formatDayTime } from '../../../presentation/dates';
import { splitIntoDays } from '../../../presentation/weather';
import { makeStyles, space, useTheme } from '../../../theme';
import type { WeatherScene } from './features';

const DAY_NAME_PX = 30;

/** A tick at each local midnight, and the name of each day that has room for it. */
function DayScale({ fromMs, toMs }: { fromMs: number; toMs: number }) {
  const styles = useStyles();
  const { scale } = useTheme();
  const [size, onLayout] = useMeasured();
  return (
    <View aria-hidden testID="day-scale" onLayout={onLayout} style={styles.days}>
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
}

/** Its first stop is now, and the others are the whole hours up to the forecast's end. */
export function ForecastSlider({ forecast, timeMs }: WeatherScene) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weather } = useApp().services;
  const nowMs = useMinuteMs();
  const fromMs = Math.floor(Math.max(nowMs, forecast.startMs) / HOUR_MS) * HOUR_MS;
  const getStop = (atMs: number) => Math.max(0, Math.floor((atMs - fromMs) / HOUR_MS));
  const selectStop = (stop: number) =>
    weather.chooseTime(stop === 0 ? null : fromMs + stop * HOUR_MS);
  const currentStop = getStop(timeMs);
  const lastStop = getStop(forecast.endMs);
  return (
    <View style={styles.row}>
      <RoundButton
        repeatable
        icon="chevron-left"
        label={t('weather.earlier')}
        disabled={currentStop === 0}
        onPress={() => selectStop(currentStop - 1)}
      />
      <View style={styles.track}>
        <DayScale fromMs={fromMs} toMs={forecast.endMs} />
        <Fader
          label={t('weather.slider')}
          aria-valuetext={formatDayTime(timeMs)}
          minimumValue={0}
          maximumValue={Math.max(1, lastStop)}
          step={1}
          value={currentStop}
          onValueChange={selectStop}
        />
      </View>
      <RoundButton
        repeatable
        icon="chevron-right"
        label={t('weather.later')}
        disabled={currentStop >= lastStop}
        onPress={() => selectStop(currentStop + 1)}
      />
    </View>
  );
}

/** Half a thumb: how far short of the slider's ends its travel stops. */
const THUMB_INSET = 10;

const useStyles = makeStyles(({ colors, scale }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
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
