import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { CompassColors } from '../../theme/compassColors';
import { CARD, createTargetMarker } from './card';
import { BALL_RADIUS, project, type Figure } from './sphere';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A quarter of a point on a phone. A smaller turn draws nothing. */
const STEPS_A_DEGREE = 10;
/** The share of the ball's height that the figures reach. */
const DRAWN_SHARE = 0.72;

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

/** A phone repaints a whole Svg for any change in it, so this one holds only what turns. */
export function TurningCard({ diameter, headingDeg, targetDeg, colors }: Props) {
  const steppedDeg = useDerivedValue(
    () => Math.round(headingDeg.get() * STEPS_A_DEGREE) / STEPS_A_DEGREE,
  );
  const pen = (name: keyof typeof CARD) => ({ figures: CARD[name], headingDeg: steppedDeg });
  const round = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width={diameter}
      height={diameter * DRAWN_SHARE}
      viewBox={`${-BALL_RADIUS} ${-BALL_RADIUS} ${2 * BALL_RADIUS} ${2 * BALL_RADIUS * DRAWN_SHARE}`}
    >
      <Pen {...pen('roseLit')} fill={colors.roseLit} />
      <Pen {...pen('roseShaded')} fill={colors.roseShaded} />
      <Pen {...pen('fives')} stroke={colors.ticks} strokeWidth={44} />
      <Pen {...pen('tens')} stroke={colors.ticks} strokeWidth={70} />
      <Pen {...pen('numerals')} {...round} stroke={colors.ink} strokeWidth={90} />
      <Pen {...pen('intercardinals')} {...round} stroke={colors.faintInk} strokeWidth={80} />
      <Pen {...pen('cardinals')} {...round} stroke={colors.ink} strokeWidth={140} />
      <Pen
        {...pen('north')}
        {...round}
        stroke={colors.north}
        strokeWidth={160}
        testID="compass-north"
      />
      {targetDeg !== null && (
        <Pen
          figures={createTargetMarker(targetDeg)}
          headingDeg={steppedDeg}
          {...round}
          fill={colors.target}
          stroke={colors.shadow}
          strokeWidth={50}
          testID="compass-target-marker"
        />
      )}
    </Svg>
  );
}
