import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { AppIcon } from '../../components/atoms/AppIcon';
import { magneticFromTrue, toRad, turnDeg } from '../../domain/angles';
import type { MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';
import { useArrowReference } from '../../hooks/useArrowReference';
import { useSmoothHeading } from '../../hooks/useSmoothHeading';
import { formatCompassPoint } from '../../presentation/quantities';
import { getFixStatus } from '../../store/positionSelectors';
import { DIGIT_FONT, makeStyles, useTheme } from '../../theme';
import { useRangeTo } from './useRangeTo';

const VIEW_BOX = '-100 -100 200 200';
const RIM_RADIUS = 90;
const LABEL_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => index * 30);

const formatPathPoint = (deg: number, radius: number) =>
  `${(radius * Math.sin(toRad(deg))).toFixed(2)} ${(-radius * Math.cos(toRad(deg))).toFixed(2)}`;
const createTicksPath = (stepDeg: number, length: number) =>
  Array.from(
    { length: 360 / stepDeg },
    (_, i) =>
      `M${formatPathPoint(i * stepDeg, RIM_RADIUS)}L${formatPathPoint(i * stepDeg, RIM_RADIUS - length)}`,
  ).join('');

const Ring = memo(function Ring({ size }: { size: number }) {
  // Renders the compass points again when the language changes.
  useTranslation();
  const { colors } = useTheme();
  const minorFontSize = Math.max(8, (12 * 200) / size);
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle r={RIM_RADIUS} fill={colors.surface} stroke={colors.secondary} />
      <Circle r={62} fill={colors.inset} stroke={colors.border} strokeWidth={0.6} />
      <Path d={createTicksPath(5, 3.5)} stroke={colors.secondary} strokeWidth={0.6} />
      <Path d={createTicksPath(30, 8)} stroke={colors.text} strokeWidth={1.5} />
      {LABEL_ANGLES_DEG.map((deg) => {
        const isCardinal = deg % 90 === 0;
        const fontSize = isCardinal ? Math.max(15, minorFontSize) : minorFontSize;
        if (!isCardinal && minorFontSize > 14) return null;
        return (
          <Text
            key={deg}
            transform={`rotate(${deg})`}
            y={-72 + 0.36 * fontSize}
            textAnchor="middle"
            fontFamily={DIGIT_FONT}
            fontSize={fontSize}
            fill={isCardinal ? colors.text : colors.secondary}
          >
            {isCardinal ? formatCompassPoint(deg) : String(deg).padStart(3, '0')}
          </Text>
        );
      })}
    </Svg>
  );
});

const Arrow = memo(function Arrow({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Path
        d="M0-59L34-8H13V48L0 40L-13 48V-8H-34Z"
        fill={color}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** The arrow to the point, inside a compass ring. The top of the dial is dead ahead. */
export function MobDial({ event, size }: { event: MobEvent; size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const hasGoodFix = useAppStore('position', getFixStatus) === 'good';
  const northRef = useAppStore('settings', (settings) => settings.headingRef);
  const variationDeg = useAppStore('attitude', (attitude) => attitude.variationDeg);
  const { source } = useArrowReference();
  const { headingDeg } = useSmoothHeading('facing', northRef, source);
  const hasDirection = source !== null;

  const range = useRangeTo(event);
  const towardDeg =
    range?.trueDeg != null
      ? magneticFromTrue(range.trueDeg, northRef === 'true' ? 0 : (variationDeg ?? 0))
      : null;
  const arrowDeg = useSharedValue(towardDeg ?? 0);
  useEffect(() => {
    if (towardDeg !== null)
      arrowDeg.set(withTiming(arrowDeg.get() + turnDeg(arrowDeg.get(), towardDeg)));
  }, [arrowDeg, towardDeg]);

  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${hasDirection ? -headingDeg.get() : 0}deg` }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${arrowDeg.get() - (hasDirection ? headingDeg.get() : 0)}deg` }],
  }));

  return (
    <View accessible role="img" aria-label={t('mob.arrow')} style={styles.centered}>
      <View style={{ width: size, height: size, overflow: 'hidden' }}>
        <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
          <Ring size={size} />
        </Animated.View>
        {towardDeg === null ? (
          <View style={styles.centered}>
            <AppIcon
              name={range ? 'lifebuoy' : 'crosshairs-question'}
              size={size / 3}
              color="danger"
            />
          </View>
        ) : (
          <Animated.View testID="mob-arrow" style={[StyleSheet.absoluteFill, arrowStyle]}>
            <Arrow size={size} color={hasGoodFix ? colors.danger : colors.stale} />
          </Animated.View>
        )}
        {hasDirection && (
          <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
            <Path d="M-7-100H7L0-86Z" fill={colors.primary} />
          </Svg>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
