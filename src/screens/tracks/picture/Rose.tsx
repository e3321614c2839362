import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { toRad } from '../../../domain/angles';
import type { Size } from '../../../domain/chart/camera';
import { PICTURE_COLORS } from '../../../theme/pictureColors';

const at = (deg: number, radius: number) =>
  `${(radius * Math.sin(toRad(deg))).toFixed(2)} ${(-radius * Math.cos(toRad(deg))).toFixed(2)}`;

const around = (stepDeg: number, draw: (deg: number) => string) =>
  Array.from({ length: 360 / stepDeg }, (_, step) => draw(step * stepDeg)).join('');

const TICKS = around(2, (deg) => `M${at(deg, 88)}L${at(deg, deg % 10 ? 85 : 81)}`);

/** One half of each of the star's eight points. */
const halves = (side: 1 | -1) =>
  around(45, (deg) => `M0 0L${at(deg, deg % 90 ? 46 : 76)}L${at(deg + side * 22.5, 17)}Z`);

/** A faint compass rose, as a chart has on its open water. */
export function Rose(size: Size) {
  const { rose } = PICTURE_COLORS;
  return (
    <Svg {...size} viewBox="-105 -105 210 210" style={StyleSheet.absoluteFill}>
      <Circle r={88} fill="none" stroke={rose} strokeWidth={0.6} />
      <Path d={TICKS + halves(-1) + halves(1)} fill="none" stroke={rose} strokeWidth={0.6} />
      <Path d={halves(1)} fill={rose} />
    </Svg>
  );
}
