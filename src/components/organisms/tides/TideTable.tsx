import { startOfDay } from 'date-fns/startOfDay';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StationPredictor } from '../../../domain/tides/predictor';
import { hasNegligibleTide } from '../../../domain/tides/station';
import { buildTideTable } from '../../../domain/tides/tideTable';
import { useMinuteMs } from '../../../hooks/useMinuteMs';
import { useOutdatedTimeZone } from '../../../hooks/useOutdatedTimeZone';
import { useUnits } from '../../../hooks/useUnits';
import { formatTideHeight, formatTimeZoneNote } from '../../../presentation/tides';
import { formatClockMinutes } from '../../../presentation/time';
import { makeStyles, space, useTheme } from '../../../theme';
import { AppIcon } from '../../atoms/AppIcon';
import { AppText } from '../../atoms/AppText';
import { DigitText } from '../../atoms/DigitText';
import { TideDayCard } from './TideDayCard';

const HEIGHT_FONT_SIZE = 40;

/** The height now, and a card for each of seven days. */
export const TideTable = memo(function TideTable({ predictor }: { predictor: StationPredictor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = useTheme();
  const { lengthUnit } = useUnits();
  const timeMs = useMinuteMs();
  const outdatedZone = useOutdatedTimeZone();
  const todayStartMs = startOfDay(timeMs).getTime();
  const days = useMemo(() => buildTideTable(predictor, todayStartMs), [predictor, todayStartMs]);
  const level = useMemo(() => ({ timeMs, ...predictor.getLevel(timeMs) }), [predictor, timeMs]);
  const height = formatTideHeight(level.heightM, lengthUnit, predictor.station.isEstimate);

  return (
    <>
      <View style={styles.now}>
        <View>
          <AppText kind="label">{t('tides.now', { time: formatClockMinutes(timeMs) })}</AppText>
          {!hasNegligibleTide(predictor.station) && (
            <View style={styles.trend}>
              <AppText kind="strong">
                {t(level.isRising ? 'tides.rising' : 'tides.falling')}
              </AppText>
              <AppIcon name={level.isRising ? 'arrow-up' : 'arrow-down'} size={20} />
            </View>
          )}
        </View>
        <View style={styles.height}>
          <DigitText
            testID="tide-height"
            digits={height.digits}
            suffix={` ${height.unit}`}
            fontSize={HEIGHT_FONT_SIZE * scale}
          />
          <AppText kind="caption" maxFontSizeMultiplier={1.3}>
            {t('tides.aboveDatum')}
          </AppText>
        </View>
      </View>
      <AppText kind="caption" color={outdatedZone ? 'warning' : undefined}>
        {outdatedZone
          ? t('tides.outdatedTimeZone', { zone: outdatedZone })
          : formatTimeZoneNote(days)}
      </AppText>
      {days.map((day) => (
        <TideDayCard
          key={day.startMs}
          day={day}
          predictor={predictor}
          currentLevel={day.startMs === todayStartMs ? level : null}
        />
      ))}
    </>
  );
});

const useStyles = makeStyles(() => ({
  now: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  height: { flexGrow: 1, alignItems: 'flex-end' },
  trend: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
