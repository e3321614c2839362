import { G, Path } from 'react-native-svg';

import { DEFAULT_STROKE_WIDTH, type Drawing } from './drawing';

interface Props {
  drawing: Drawing;
  color: string;
  rim?: { color: string; width: number };
}

/** A drawing inside an `Svg`, as the chart engine would show its image. */
export function Inked({ drawing, color, rim }: Props) {
  const { fill, stroke, strokeWidth = DEFAULT_STROKE_WIDTH } = drawing;
  const coats = [...(rim ? [rim] : []), { color, width: 0 }];
  return coats.map((coat, index) => (
    <G key={index} stroke={coat.color} strokeLinecap="round" strokeLinejoin="round">
      {fill && <Path d={fill} fill={coat.color} fillRule="evenodd" strokeWidth={2 * coat.width} />}
      {stroke && <Path d={stroke} fill="none" strokeWidth={strokeWidth + 2 * coat.width} />}
    </G>
  ));
}
