import { Text } from 'react-native-svg';

import { DIGIT_FONT } from '../../../../theme';
import { HALO_WIDTH } from '../symbols/drawing';

/** From the middle of a line of text down to its baseline, as a share of its size. */
const TO_BASELINE = 0.36;

interface Props {
  x: number;
  y: number;
  size: number;
  anchor: 'start' | 'middle';
  color: string;
  haloColor?: string;
  children: string;
}

export function SheetText({ x, y, size, anchor, color, haloColor, children }: Props) {
  const text = {
    x,
    y: y + size * TO_BASELINE,
    fontSize: size,
    fontFamily: DIGIT_FONT,
    textAnchor: anchor,
    children,
  };
  return (
    <>
      {haloColor && (
        <Text
          {...text}
          fill={haloColor}
          stroke={haloColor}
          strokeWidth={2 * HALO_WIDTH}
          strokeLinejoin="round"
        />
      )}
      <Text {...text} fill={color} />
    </>
  );
}
