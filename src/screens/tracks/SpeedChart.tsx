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
const STEPS = 20;

interface Props {
  speeds: SpeedSample[];
  chosen: SpeedSample | null;
  /** What is chosen, in words. */
  reading: string;
  timeText: (timeMs: number) => string;
  onChoose: (sample: SpeedSample | null) => void;
}

export function SpeedChart({ speeds, chosen, reading, timeText, onChoose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { speedUnit } = useUnits();
  const [size, onLayout] = useMeasured();
  const plot = useMemo(
    () => plotSpeeds(speeds, speedUnit, size ?? { width: 0, height: 0 }, space.sm),
    [speeds, speedUnit, size],
  );
  const at = chosen && plot.getSamplePixel(chosen);
  const fraction = chosen ? plot.getSampleFraction(chosen) : 0;
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    onChoose(plot.findNearestSample(plot.getPixelFraction(nativeEvent.locationX)));

  function step(by: number): void {
    const index = (chosen ? speeds.indexOf(chosen) : 0) + by * Math.ceil(speeds.length / STEPS);
    onChoose(speeds[Math.max(0, Math.min(speeds.length - 1, index))] ?? null);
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
          aria-valuetext={reading}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            step(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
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
              {at && (
                <>
                  <Path d={`M${at.x} 0V${size.height}`} stroke={colors.text} strokeWidth={1} />
                  <Circle cx={at.x} cy={at.y} r={5} fill={colors.text} />
                </>
              )}
            </Svg>
          )}
        </View>
      </View>
      <View style={styles.times}>
        {[speeds[0], speeds.at(-1)].map((sample, i) => (
          <AppText key={i} kind="caption" maxFontSizeMultiplier={1.4}>
            {sample && timeText(sample.timeMs)}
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
