import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AppText } from '../../../components/atoms/AppText';
import { InstrumentCard } from '../../../components/molecules/InstrumentCard';
import { sumGapDurationMs, type Anchorage, type GapType } from '../../../domain/anchor/anchorage';
import { plotDistances } from '../../../domain/anchor/distancePlot';
import { useMeasured } from '../../../hooks/useMeasured';
import { useUnits } from '../../../hooks/useUnits';
import { formatDayTime } from '../../../presentation/dates';
import { formatDuration } from '../../../presentation/time';
import { makeStyles, space, useTheme } from '../../../theme';

const MARGIN_PX = 8;
const SWATCH_PX = 14;
const RADIUS_DASH = [4, 3];
const MARK_TYPES = ['alarm', 'acknowledged', 'gps-gap', 'not-running', 'not-recorded'] as const;

interface MarkProps {
  type: (typeof MARK_TYPES)[number];
  x: number;
  width?: number;
  height: number;
}

/** Each type has its own shape, since the Red theme has only one colour. */
function Mark({ type, x, width = 0, height }: MarkProps) {
  const { colors } = useTheme();
  const centerX = x + width / 2;
  switch (type) {
    case 'alarm':
      return (
        <Path
          d={`M${centerX} ${height}V9l-5 -9h10l-5 9`}
          fill={colors.danger}
          stroke={colors.danger}
        />
      );
    case 'acknowledged':
      return (
        <Circle
          cx={centerX}
          cy={height - 6}
          r={4}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={2}
        />
      );
    case 'gps-gap':
      return <Rect x={x} width={width} height={height} fill={colors.warning} fillOpacity={0.35} />;
    case 'not-running':
    case 'not-recorded':
      return (
        <Rect
          x={x}
          width={width}
          height={height}
          fill={colors.secondary}
          fillOpacity={0.12}
          stroke={colors.secondary}
        />
      );
  }
}

function Legend({ anchorage }: { anchorage: Anchorage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const describeGaps = (type: GapType) =>
    `${t(`anchorHistory.events.${type}`)}: ${formatDuration(sumGapDurationMs(anchorage, type) / 1000)}`;
  const labels = {
    alarm: t('anchorHistory.plot.alarm'),
    acknowledged: t('anchorHistory.events.acknowledged'),
    'gps-gap': describeGaps('gps-gap'),
    'not-running': describeGaps('not-running'),
    'not-recorded': describeGaps('not-recorded'),
  };
  const types = MARK_TYPES.filter((type) => anchorage.events.some((event) => event.type === type));

  return (
    <View style={styles.legend}>
      <View style={styles.legendEntry}>
        <Svg width={SWATCH_PX} height={SWATCH_PX}>
          <Path
            d={`M0 ${SWATCH_PX / 2}H${SWATCH_PX}`}
            stroke={colors.secondary}
            strokeDasharray={RADIUS_DASH}
          />
        </Svg>
        <AppText kind="caption">{t('anchorHistory.plot.radius')}</AppText>
      </View>
      {types.map((type) => (
        <View key={type} style={styles.legendEntry}>
          <Svg width={SWATCH_PX} height={SWATCH_PX}>
            <Mark type={type} x={0} width={SWATCH_PX} height={SWATCH_PX} />
          </Svg>
          <AppText kind="caption" style={styles.legendText}>
            {labels[type]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function DistancePlot({ anchorage }: { anchorage: Anchorage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDistance } = useUnits();
  const [size, onLayout] = useMeasured();
  const width = Math.max(0, (size?.width ?? 0) - 2 * MARGIN_PX);
  const height = Math.max(0, (size?.height ?? 0) - 2 * MARGIN_PX);
  const plot = useMemo(
    () => (width > 0 ? plotDistances(anchorage, { width, height }) : null),
    [anchorage, width, height],
  );

  return (
    <InstrumentCard
      title={t('anchorHistory.plot.title')}
      icon="chart-line"
      lesser={<Legend anchorage={anchorage} />}
    >
      <View style={styles.plotRow}>
        <View style={styles.axis}>
          {[plot?.topM, 0].map((distM, index) => (
            <AppText key={index} kind="caption" allowFontScaling={false}>
              {formatDistance(distM).text}
            </AppText>
          ))}
        </View>
        <View
          testID="distance-plot"
          role="img"
          aria-label={t('anchorHistory.plot.title')}
          onLayout={onLayout}
          style={styles.plot}
        >
          {size && plot && (
            <Svg {...size} style={StyleSheet.absoluteFill}>
              <G transform={`translate(${MARGIN_PX} ${MARGIN_PX})`} fill="none">
                <Path d={`M0 0V${height}H${width}`} stroke={colors.border} />
                {[...plot.gaps, ...plot.markers].map((mark, index) => (
                  <Mark key={index} {...mark} height={height} />
                ))}
                <Path d={plot.radiusPath} stroke={colors.secondary} strokeDasharray={RADIUS_DASH} />
                <Path
                  d={plot.distancePath}
                  stroke={colors.primary}
                  strokeWidth={1.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </G>
            </Svg>
          )}
        </View>
      </View>
      <View style={styles.times}>
        {[anchorage.startedAtMs, anchorage.endedAtMs].map((wallMs, index) => (
          <AppText key={index} kind="caption" maxFontSizeMultiplier={1.4}>
            {formatDayTime(wallMs)}
          </AppText>
        ))}
      </View>
    </InstrumentCard>
  );
}

const useStyles = makeStyles(() => ({
  plotRow: { flexDirection: 'row', height: 104 },
  axis: { minWidth: space.xxl, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  legendText: { flexShrink: 1 },
}));
