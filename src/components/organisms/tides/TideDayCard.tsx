import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StationPredictor, TideSample } from '../../../domain/tides/predictor';
import type { TideDay } from '../../../domain/tides/tideTable';
import { useUnits } from '../../../hooks/useUnits';
import { formatWeekdayDate } from '../../../presentation/dates';
import { formatSunTimes, formatTideHeight } from '../../../presentation/tides';
import { formatClockMinutes } from '../../../presentation/time';
import { makeStyles, radius, space } from '../../../theme';
import { AppIcon } from '../../atoms/AppIcon';
import { AppPressable } from '../../atoms/AppPressable';
import { AppText } from '../../atoms/AppText';
import { TideCurve } from './TideCurve';

interface Props {
  day: TideDay;
  predictor: StationPredictor;
  /** Null on every day but today. */
  currentLevel: TideSample | null;
}

/** A day's high and low waters. Its title strip shows or hides the curve, which today has at first. */
export const TideDayCard = memo(function TideDayCard({ day, predictor, currentLevel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lengthUnit } = useUnits();
  const [expandedOverride, setExpandedOverride] = useState<boolean | null>(null);
  const isToday = currentLevel !== null;
  const isExpanded = expandedOverride ?? isToday;
  const date = formatWeekdayDate(day.startMs);

  return (
    <View testID="tide-day" style={styles.card}>
      <AppPressable
        aria-expanded={isExpanded}
        onPress={() => setExpandedOverride(!isExpanded)}
        style={styles.strip}
      >
        <View style={styles.title}>
          <AppText kind="small">{isToday ? t('tides.today', { date }) : date}</AppText>
          <AppText kind="caption">{formatSunTimes(day)}</AppText>
        </View>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </AppPressable>
      {day.extremes.length > 0 && (
        <View style={styles.extremes}>
          {day.extremes.map(({ timeMs, heightM, isHigh }, index) => (
            <View key={index} accessible style={styles.extreme}>
              <AppText kind="label" color={isHigh ? 'primary' : 'secondary'}>
                {t(isHigh ? 'tides.high' : 'tides.low')}
              </AppText>
              <AppText kind="digits" style={styles.time}>
                {formatClockMinutes(timeMs)}
              </AppText>
              <AppText kind="digits" color="secondary">
                {formatTideHeight(heightM, lengthUnit, predictor.station.isEstimate).text}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {isExpanded && <TideCurve day={day} predictor={predictor} currentLevel={currentLevel} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, fontScale, scale, sideways, tablet }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.inset,
  },
  title: { flex: 1 },
  extremes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, paddingVertical: space.sm },
  extreme: {
    minWidth: fontScale > 1.25 && !sideways && !tablet ? '50%' : '25%',
    alignItems: 'center',
  },
  time: { fontSize: 20 * scale },
}));
