import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { StationPredictor, TideSample } from '../../../domain/tides/predictor';
import type { TideDay } from '../../../domain/tides/tideTable';
import { useMeasured } from '../../../hooks/useMeasured';
import { useUnits } from '../../../hooks/useUnits';
import { formatWeekdayDate } from '../../../presentation/dates';
import { formatShortNumber } from '../../../presentation/numbers';
import { getUnitSymbol } from '../../../presentation/quantities';
import { formatClockMinutes } from '../../../presentation/time';
import { makeStyles, space, useTheme } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { plotTideCurve } from './tidePlot';

interface Props {
  day: TideDay;
  predictor: StationPredictor;
  currentLevel: TideSample | null;
}

/** A day's tide, with the night shaded and a marker at `currentLevel`. */
export function TideCurve({ day, predictor, currentLevel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { lengthUnit } = useUnits();
  const [size, onLayout] = useMeasured();
  const curve = useMemo(() => predictor.getCurve(day.startMs, day.endMs), [predictor, day]);
  const plot = size && plotTideCurve(curve, day, lengthUnit, size, space.sm);
  const marker = currentLevel && plot?.getPoint(currentLevel);

  return (
    <View
      accessible
      role="img"
      aria-label={t('tides.curve', { date: formatWeekdayDate(day.startMs) })}
      style={styles.frame}
    >
      <View onLayout={onLayout} style={styles.plot}>
        {plot && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <Path d={plot.nightPath} fill={colors.shadow} fillOpacity={0.4} />
            <Path d={plot.gridPath} stroke={colors.border} strokeWidth={1} />
            <Path d={plot.areaPath} fill={colors.primary} fillOpacity={0.15} />
            <Path d={plot.linePath} fill="none" stroke={colors.primary} strokeWidth={2} />
            {marker && (
              <>
                <Path d={`M${marker.x} 0V${size.height}`} stroke={colors.text} strokeWidth={1} />
                <Circle cx={marker.x} cy={marker.y} r={5} fill={colors.text} />
              </>
            )}
          </Svg>
        )}
        {plot?.heightTicks.map(({ value, y }) => (
          <AppText
            key={value}
            kind="caption"
            allowFontScaling={false}
            style={[styles.heightLabel, { top: y }]}
          >
            {`${formatShortNumber(value)} ${getUnitSymbol(lengthUnit)}`}
          </AppText>
        ))}
        {plot?.timeTicks.map(({ timeMs, x }) => (
          <AppText
            key={timeMs}
            kind="caption"
            center
            allowFontScaling={false}
            style={[styles.timeLabel, { left: x }]}
          >
            {formatClockMinutes(timeMs)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ scale, tablet }) => {
  const labelWidth = 44 * scale;
  const labelHeight = 18 * scale;
  return {
    frame: {
      paddingTop: space.xs,
      paddingRight: space.sm,
      paddingBottom: labelHeight + space.sm,
      paddingLeft: labelWidth + space.xs,
    },
    plot: { height: tablet ? 168 : 104 },
    heightLabel: {
      position: 'absolute',
      left: -labelWidth - space.xs,
      width: labelWidth,
      marginTop: -labelHeight / 2,
      textAlign: 'right',
    },
    timeLabel: {
      position: 'absolute',
      bottom: -labelHeight - space.xs,
      width: labelWidth,
      marginLeft: -labelWidth / 2,
    },
  };
});
