import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { ForecastColumn } from '../../../domain/weather/pointForecast';
import { useUnits } from '../../../hooks/useUnits';
import { formatWeekday } from '../../../presentation/dates';
import { formatClockMinutes } from '../../../presentation/time';
import { CALM_KN, FORECAST_ROWS, formatConditions } from '../../../presentation/weather';
import { makeStyles, useTheme } from '../../../theme';
import {
  getScaleColor,
  getScalePosition,
  NIGHT_COLUMN_COLORS,
} from '../../../theme/weatherPalette';
import { AppIcon } from '../../atoms/AppIcon';
import { AppPressable } from '../../atoms/AppPressable';
import { AppText } from '../../atoms/AppText';
import { getCellSize, MAX_FONT_SCALE } from './tableMetrics';

/** Faint enough for the digits to keep their contrast in every theme. */
const WIND_TINT_STRENGTH = 0.6;
const TREND_INSET_PX = 2;

interface Props {
  column: ForecastColumn;
  previousWindKn?: number;
  nextWindKn?: number;
  /** The speed at the top of the trend line. Null hides the line. */
  trendTopKn: number | null;
  isNow: boolean;
  isSelected: boolean;
  onSelect?: (timeMs: number) => void;
}

/** One column's part of the trend line. `speedsKn` is the previous, this and the next column's wind. */
function TrendSegment({ speedsKn, topKn }: { speedsKn: (number | undefined)[]; topKn: number }) {
  const theme = useTheme();
  const { width, height } = getCellSize(theme);
  const centerKn = speedsKn[1];
  const points = speedsKn.flatMap((speedKn, index) => {
    if (centerKn === undefined || speedKn === undefined) return [];
    const fraction = (centerKn + speedKn) / 2 / topKn;
    return `${(index * width) / 2},${TREND_INSET_PX + (1 - fraction) * (height - 2 * TREND_INSET_PX)}`;
  });
  return (
    <Svg aria-hidden width={width} height={height}>
      {points.length > 1 && (
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={theme.colors.primary}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

export const ForecastTableColumn = memo(function ForecastTableColumn({
  column: { timeMs, isNight, conditions },
  previousWindKn,
  nextWindKn,
  trendTopKn,
  isNow,
  isSelected,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const themeName = useTheme().name;
  const values = formatConditions(conditions, useUnits());
  const day = formatWeekday(timeMs);
  const time = isNow ? t('weather.now') : formatClockMinutes(timeMs);
  const label = [
    `${day} ${time}`,
    ...(isNight ? [t('weather.table.night')] : []),
    ...FORECAST_ROWS.map((row) => `${t(`weather.table.rows.${row}`)} ${values[row].text}`),
  ].join(', ');
  const windTint = conditions && {
    backgroundColor: getScaleColor(
      themeName,
      'wind',
      getScalePosition('wind', conditions.windKn),
      WIND_TINT_STRENGTH,
    ),
  };

  const cells = (
    <>
      <View style={styles.cell}>
        <AppText kind="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {day}
        </AppText>
        {isNight && <AppIcon name="moon-waning-crescent" size={12} color="secondary" />}
      </View>
      <View style={styles.cell}>
        <AppText kind="caption" color="text" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {time}
        </AppText>
      </View>
      {trendTopKn !== null && (
        <TrendSegment
          speedsKn={[previousWindKn, conditions?.windKn, nextWindKn]}
          topKn={trendTopKn}
        />
      )}
      {FORECAST_ROWS.map((row) => (
        <View key={row} style={[styles.cell, row === 'wind' && windTint]}>
          {row === 'from' && conditions && conditions.windKn >= CALM_KN && (
            <View style={{ transform: [{ rotate: `${Math.round(conditions.windFromDeg)}deg` }] }}>
              <AppIcon name="arrow-down-thick" size={12} />
            </View>
          )}
          <AppText kind="digits" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.digits}>
            {values[row].digits}
          </AppText>
        </View>
      ))}
      {isSelected && <View style={styles.selection} />}
    </>
  );
  const viewProps = {
    testID: 'forecast-column',
    'aria-label': label,
    style: isNight && styles.night,
  };
  return onSelect ? (
    <AppPressable
      {...viewProps}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(timeMs)}
    >
      {cells}
    </AppPressable>
  ) : (
    <View {...viewProps} accessible role="img">
      {cells}
    </View>
  );
});

const useStyles = makeStyles((theme) => ({
  cell: {
    ...getCellSize(theme),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  digits: { fontSize: 15 * theme.scale },
  night: { backgroundColor: NIGHT_COLUMN_COLORS[theme.name] },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: theme.colors.primary,
    pointerEvents: 'none',
  },
}));
