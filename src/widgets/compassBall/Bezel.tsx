import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { toRad } from '../../domain/angles';
import type { CompassColors } from '../../theme/compassColors';
import { HousingLayer } from './HousingLayer';
import { letter } from './lettering';
import { BEZEL_RADIUS } from './sphere';

export const HEEL_SCALE_DEG = 45;

const FACE = { inner: 4290, outer: 5040 };
const SCALE_RADIUS = 4370;
const SCREW_RADIUS = (FACE.inner + FACE.outer) / 2;
/** Each screw's place clockwise from the top, and the lie of its slot. */
const SCREWS = [
  [-108, 20],
  [-45, 75],
  [45, -10],
  [108, 40],
] as const;

/** Heel is measured from the bottom of the bezel, with starboard to the right. */
const at = (heelDeg: number, radius: number): string =>
  `${radius * Math.sin(toRad(heelDeg))},${radius * Math.cos(toRad(heelDeg))}`;

const sideArc = (side: 1 | -1): string =>
  `M${at(side * 1.2, SCALE_RADIUS)}A${SCALE_RADIUS},${SCALE_RADIUS} 0 0 ${side > 0 ? 0 : 1} ` +
  at(side * HEEL_SCALE_DEG, SCALE_RADIUS);

const HEEL_MARKS = Array.from({ length: 19 }, (_, i) => i * 5 - HEEL_SCALE_DEG);
const HEEL_TICKS = HEEL_MARKS.map(
  (deg) => `M${at(deg, SCALE_RADIUS - 35)}L${at(deg, SCALE_RADIUS + (deg % 10 ? 120 : 190))}`,
).join('');
const HEEL_NUMERALS = HEEL_MARKS.filter((deg) => deg % 10 === 0).map((deg) => ({
  deg,
  path: letter(String(Math.abs(deg)), 290)
    .flat()
    .map(([command, x, y]) => `${command}${x},${y + 4795}`)
    .join(''),
}));

/** The housing, which is fixed to the boat, with a clinometer scale at its foot. */
export function Bezel({ size, colors }: { size: number; colors: CompassColors }) {
  return (
    <HousingLayer size={size}>
      <Defs>
        <LinearGradient id="bezelMetal" x1="0.15" y1="0" x2="0.85" y2="1">
          <Stop offset="0.05" stopColor={colors.metalLit} />
          <Stop offset="0.3" stopColor={colors.metal} />
          <Stop offset="0.55" stopColor={colors.metalShaded} />
          <Stop offset="0.78" stopColor={colors.metal} />
          <Stop offset="1" stopColor={colors.metalShaded} />
        </LinearGradient>
        <LinearGradient id="bezelFace" x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={colors.faceLit} />
          <Stop offset="1" stopColor={colors.faceShaded} />
        </LinearGradient>
      </Defs>
      <Circle
        r={BEZEL_RADIUS - 15}
        fill="url(#bezelMetal)"
        stroke={colors.metalShaded}
        strokeWidth={24}
      />
      <Circle r={FACE.outer} fill="url(#bezelFace)" stroke={colors.metalShaded} strokeWidth={16} />
      <Circle r={FACE.inner} fill="url(#bezelMetal)" transform="rotate(180)" />
      <Circle r={4170} fill={colors.shadow} />
      {SCREWS.map(([placeDeg, slotDeg]) => (
        <G
          key={placeDeg}
          transform={`rotate(${placeDeg}) translate(0 ${-SCREW_RADIUS}) rotate(${-placeDeg})`}
        >
          <Circle r={140} fill="url(#bezelMetal)" stroke={colors.metalShaded} strokeWidth={26} />
          <Path
            d="M-130,0H130"
            stroke={colors.shadow}
            strokeOpacity={0.7}
            strokeWidth={36}
            transform={`rotate(${slotDeg})`}
          />
        </G>
      ))}
      <Path d="M-230,-4900H230L0,-4400Z" fill={colors.lubber} />
      <Path d={sideArc(-1)} fill="none" stroke={colors.port} strokeWidth={70} />
      <Path d={sideArc(1)} fill="none" stroke={colors.starboard} strokeWidth={70} />
      <G fill="none" stroke={colors.engraving} strokeWidth={42} strokeLinejoin="round">
        <Path d={HEEL_TICKS} />
        {HEEL_NUMERALS.map(({ deg, path }) => (
          <Path key={deg} d={path} strokeLinecap="round" transform={`rotate(${-deg})`} />
        ))}
      </G>
    </HousingLayer>
  );
}
