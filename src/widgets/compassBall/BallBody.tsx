import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { CompassColors } from '../../theme/compassColors';
import { SCALE_LAT_DEG } from './card';
import { BALL_RADIUS, bowlPath, engrave, project, viewBoxOf, zonePath } from './sphere';

const SCALE_BAND = zonePath(SCALE_LAT_DEG.bottom, SCALE_LAT_DEG.top);
const PINSTRIPES = zonePath(40.6, 41.05) + zonePath(-10.8, -9.6);
const CRADLE = bowlPath(-10);
const MAKER = project(engrave('LUBBERLINE', 0, { latDeg: -18.5, heightDeg: 4.4, gap: 5.5 }), 0);

/** What looks the same at every heading: the ball's paint, and the gimballed cradle it turns in. */
export function BallBody({ diameter, colors }: { diameter: number; colors: CompassColors }) {
  return (
    <Svg width={diameter} height={diameter} viewBox={viewBoxOf(BALL_RADIUS)}>
      <Defs>
        <LinearGradient id="ballPaint" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={colors.ballLit} />
          <Stop offset="0.95" stopColor={colors.ballShaded} />
        </LinearGradient>
        <LinearGradient id="ballCradle">
          <Stop offset="0" stopColor={colors.shadow} />
          <Stop offset="0.42" stopColor={colors.cradle} />
          <Stop offset="1" stopColor={colors.shadow} />
        </LinearGradient>
      </Defs>
      <Circle r={BALL_RADIUS} fill="url(#ballPaint)" />
      <Path d={SCALE_BAND} fill={colors.band} />
      <Path d={CRADLE} fill="url(#ballCradle)" />
      <Path d={PINSTRIPES} fill={colors.roseLit} />
      <Path
        d={MAKER}
        fill="none"
        stroke={colors.roseLit}
        strokeOpacity={0.8}
        strokeWidth={30}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
