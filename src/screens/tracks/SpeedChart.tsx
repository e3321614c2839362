import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/atoms/AppText';
import type { SpeedSample } from '../../domain/track/speeds';
import { useMeasured } from '../../hooks/useMeasured';
import { useUnits } from '../../hooks/useUnits';
import { formatShortNumber } from '../../presentation/numbers';
import { makeStyles, space, useTheme } from '../../theme';
import { plotSpeeds } from './speedPlot';

/** A screen reader crosses the chart in this many steps. */
const STEP_COUNT = 20;

interface Props {
  speeds: SpeedSample[];
  selectedSample: SpeedSample | null;
  /** The speed and time of `selectedSample`, for a screen reader. */
  valueText: string;
  formatTime: (timeMs: number) => string;
  onSelect: (sample: SpeedSample | null) => void;
}

export function SpeedChart({ speeds, selectedSample, valueText, formatTime, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { speedUnit } = useUnits();
  const [size, onLayout] = useMeasured();
  const plot = useMemo(
    () => plotSpeeds(speeds, speedUnit, size ?? { width: 0, height: 0 }, space.sm),
    [speeds, speedUnit, size],
  );
  const cursor = selectedSample && plot.getSamplePixel(selectedSample);
  const fraction = selectedSample ? plot.getSampleFraction(selectedSample) : 0;
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    onSelect(plot.findNearestSample(plot.getPixelFraction(nativeEvent.locationX)));

  function moveSelection(direction: number): void {
    const index =
      (selectedSample ? speeds.indexOf(selectedSample) : 0) +
      direction * Math.ceil(speeds.length / STEP_COUNT);
    onSelect(speeds[Math.max(0, Math.min(speeds.length - 1, index))] ?? null);
  }

  return (
    <View style={styles.chart}>
      <View style={styles.upper}>
        <View aria-hidden style={styles.scale}>
          {[plot.top, plot.top / 2, 0].map((speed) => (
            <AppText key={speed} kind="caption" allowFontScaling={false}>
              {formatShortNumber(speed)}
            </AppText>
          ))}
        </View>
        <View
          testID="speed-chart"
          accessible
          role="slider"
          aria-label={t('tracks.speedChart.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * fraction)}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          onLayout={onLayout}
          style={styles.plot}
        >
          {size && (
            <Svg {...size} style={StyleSheet.absoluteFill}>
              <Path d={plot.grid} stroke={colors.border} strokeWidth={1} />
              <Path d={plot.area} fill={colors.primary} fillOpacity={0.12} />
              <Path
                d={plot.line}
                fill="none"
                stroke={colors.primary}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
              {cursor && (
                <>
                  <Path d={`M${cursor.x} 0V${size.height}`} stroke={colors.text} strokeWidth={1} />
                  <Circle cx={cursor.x} cy={cursor.y} r={5} fill={colors.text} />
                </>
              )}
            </Svg>
          )}
        </View>
      </View>
      <View style={styles.times}>
        {[speeds[0], speeds.at(-1)].map((sample, index) => (
          <AppText key={index} kind="caption" maxFontSizeMultiplier={1.4}>
            {sample && formatTime(sample.timeMs)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ tablet }) => ({
  chart: { paddingVertical: space.xs },
  upper: { flexDirection: 'row', height: tablet ? 160 : 96 },
  scale: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, pointerEvents: 'box-only' },
  times: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.sm },
}));
