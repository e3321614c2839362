import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { CompassColors } from '../../theme/compassColors';
import { CARD, createPointLetters, createTargetMarker } from './card';
import { BALL_RADIUS, project, type Figure } from './sphere';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A quarter of a point on a phone. A smaller turn draws nothing. */
const STEPS_PER_DEG = 10;
/** The fraction of the ball's height that the figures reach. */
const DRAWN_FRACTION = 0.72;

type PenProps = PathProps & { figures: Figure[]; headingDeg: DerivedValue<number> };

/** Animates `d`, which react-native-svg hands to its native view as it stands. */
function Pen({ figures, headingDeg, ...paint }: PenProps) {
  const path = useAnimatedProps(() => ({ d: project(figures, headingDeg.get()) || 'M0,0' }));
  return <AnimatedPath fill="none" {...paint} animatedProps={path} />;
}

interface Props {
  diameter: number;
  headingDeg: DerivedValue<number>;
  targetDeg: number | null;
  colors: CompassColors;
}

/**
 * A phone repaints a whole Svg for any change in it, so this one holds only what turns. Its letters
 * are in the language at mount, so give it the language as its `key`.
 */
export function TurningCard({ diameter, headingDeg, targetDeg, colors }: Props) {
  const steppedDeg = useDerivedValue(
    () => Math.round(headingDeg.get() * STEPS_PER_DEG) / STEPS_PER_DEG,
  );
  const [card] = useState(() => ({ ...CARD, ...createPointLetters() }));
  const getPenProps = (name: keyof typeof card) => ({
    figures: card[name],
    headingDeg: steppedDeg,
  });
  const roundStroke = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width={diameter}
      height={diameter * DRAWN_FRACTION}
      viewBox={`${-BALL_RADIUS} ${-BALL_RADIUS} ${2 * BALL_RADIUS} ${2 * BALL_RADIUS * DRAWN_FRACTION}`}
    >
      <Pen {...getPenProps('roseLit')} fill={colors.roseLit} />
      <Pen {...getPenProps('roseShaded')} fill={colors.roseShaded} />
      <Pen {...getPenProps('fives')} stroke={colors.ticks} strokeWidth={44} />
      <Pen {...getPenProps('tens')} stroke={colors.ticks} strokeWidth={70} />
      <Pen {...getPenProps('numerals')} {...roundStroke} stroke={colors.ink} strokeWidth={90} />
      <Pen
        {...getPenProps('intercardinals')}
        {...roundStroke}
        stroke={colors.faintInk}
        strokeWidth={80}
      />
      <Pen {...getPenProps('cardinals')} {...roundStroke} stroke={colors.ink} strokeWidth={140} />
      <Pen
        {...getPenProps('north')}
        {...roundStroke}
        stroke={colors.north}
        strokeWidth={160}
        testID="compass-north"
      />
      {targetDeg !== null && (
        <Pen
          figures={createTargetMarker(targetDeg)}
          headingDeg={steppedDeg}
          {...roundStroke}
          fill={colors.target}
          stroke={colors.shadow}
          strokeWidth={50}
          testID="compass-target-marker"
        />
      )}
    </Svg>
  );
}
