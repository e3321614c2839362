import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { CompassColors } from '../../theme/compassColors';
import { BallBody } from './BallBody';
import { Bezel, HEEL_SCALE_DEG } from './Bezel';
import { Dome } from './Dome';
import { BALL_RADIUS, BEZEL_RADIUS } from './sphere';
import { TurningCard } from './TurningCard';

const PLUMB_WIDTH = 400;

interface Props {
  size: number;
  /** With no direction to show the ball is blank, so that it cannot be steered by. */
  headingDeg: DerivedValue<number> | null;
  heelDeg: DerivedValue<number> | null;
  /** The reading that leads to the destination, which gets a marker. */
  targetDeg: number | null;
  colors: CompassColors;
}

/** A direct-read ball compass. It moves on the UI thread and renders only when its look changes. */
export const CompassBall = memo(function CompassBall({
  size,
  headingDeg,
  heelDeg,
  targetDeg,
  colors,
}: Props) {
  const { t, i18n } = useTranslation();
  const diameter = (size * BALL_RADIUS) / BEZEL_RADIUS;
  const level = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-(heelDeg?.get() ?? 0)}deg` }],
  }));
  const plumb = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-clamp(heelDeg?.get() ?? 0, -HEEL_SCALE_DEG, HEEL_SCALE_DEG)}deg` }],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('compass.ball')}
      style={[styles.housing, { width: size, height: size }]}
    >
      <Bezel size={size} colors={colors} />
      <Animated.View style={[styles.ball, level]} testID="compass-ball">
        <BallBody diameter={diameter} colors={colors} />
        {headingDeg && (
          <TurningCard
            key={i18n.language}
            diameter={diameter}
            headingDeg={headingDeg}
            targetDeg={targetDeg}
            colors={colors}
          />
        )}
      </Animated.View>
      <Dome size={size} colors={colors} />
      <Animated.View style={[styles.plumb, plumb, !heelDeg && styles.unknown]}>
        <Svg
          width={(size * PLUMB_WIDTH) / (2 * BEZEL_RADIUS)}
          height={size}
          viewBox={`${-PLUMB_WIDTH / 2} ${-BEZEL_RADIUS} ${PLUMB_WIDTH} ${2 * BEZEL_RADIUS}`}
        >
          <Path
            d="M-160,3800H160L0,4330Z"
            fill={colors.plumb}
            stroke={colors.shadow}
            strokeWidth={24}
          />
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  housing: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  /** Asks for a layer of its own, so that the bezel and the glass are not repainted with it. */
  ball: { backfaceVisibility: 'hidden' },
  plumb: { position: 'absolute' },
  unknown: { opacity: 0 },
});
