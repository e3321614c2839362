import {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import type { CompassColors } from '../../theme/compassColors';
import { HousingLayer } from './HousingLayer';
import { BALL_RADIUS } from './sphere';

const LUBBER_LINE = 'M0,-4170V620';
const SKY_REFLECTION =
  'M-3720,-1150A3894,3894 0 0 1 1750,-3478C-500,-3650 -2650,-2850 -3720,-1150Z';
const GLINTS = 'M-2870,-2410A3748,3748 0 0 1 -1760,-3310M-1500,-3435A3748,3748 0 0 1 -1330,-3504';
const DECK_REFLECTION = 'M3935,694A3996,3996 0 0 1 0,3996C1750,3720 3350,2500 3935,694Z';

/** What lies over the ball: the shade that rounds it, the lubber line, and light on the glass. */
export function Dome({ size, colors }: { size: number; colors: CompassColors }) {
  const { shadow, glint, gloss } = colors;
  return (
    <HousingLayer size={size}>
      <Defs>
        <RadialGradient id="domeShade">
          <Stop offset="0.3" stopColor={shadow} stopOpacity={0} />
          <Stop offset="0.6" stopColor={shadow} stopOpacity={0.14} />
          <Stop offset="0.8" stopColor={shadow} stopOpacity={0.38} />
          <Stop offset="0.93" stopColor={shadow} stopOpacity={0.7} />
          <Stop offset="1" stopColor={shadow} stopOpacity={0.96} />
        </RadialGradient>
        <RadialGradient id="domeGlow">
          <Stop offset="0" stopColor={glint} stopOpacity={0.32 * gloss} />
          <Stop offset="0.5" stopColor={glint} stopOpacity={0.1 * gloss} />
          <Stop offset="1" stopColor={glint} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="domeSky" x1="0.25" y1="0" x2="0.6" y2="0.75">
          <Stop offset="0" stopColor={glint} stopOpacity={0.7 * gloss} />
          <Stop offset="0.65" stopColor={glint} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id="domeDeck" x1="0.8" y1="0.8" x2="0.45" y2="0.45">
          <Stop offset="0" stopColor={glint} stopOpacity={0.55 * gloss} />
          <Stop offset="1" stopColor={glint} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Circle r={BALL_RADIUS + 10} fill="url(#domeShade)" />
      <Circle r={BALL_RADIUS + 60} fill="none" stroke={shadow} strokeWidth={130} />
      <Path
        d={LUBBER_LINE}
        stroke={shadow}
        strokeOpacity={0.3}
        strokeWidth={90}
        strokeLinecap="round"
        transform="translate(60 70)"
      />
      <Path d={LUBBER_LINE} stroke={colors.lubber} strokeWidth={76} strokeLinecap="round" />
      <Ellipse cy={-2400} rx={2700} ry={1500} fill="url(#domeGlow)" transform="rotate(-32)" />
      <Path d={SKY_REFLECTION} fill="url(#domeSky)" />
      <Path
        d={GLINTS}
        fill="none"
        stroke={glint}
        strokeOpacity={0.75 * gloss}
        strokeWidth={70}
        strokeLinecap="round"
      />
      <Path d={DECK_REFLECTION} fill="url(#domeDeck)" />
      <Circle r={4090} fill="none" stroke={glint} strokeOpacity={0.16 * gloss} strokeWidth={22} />
    </HousingLayer>
  );
}
