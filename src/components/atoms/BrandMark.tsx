import Svg, { Path } from 'react-native-svg';

import { MARK } from '../../theme/mark';

export function BrandMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="4 0 92 92">
      <Path
        d={MARK.ball + MARK.ticks}
        fill="none"
        stroke={color}
        strokeWidth={MARK.strokeWidth}
        strokeLinecap="round"
      />
      <Path d={MARK.bowl} fill={color} />
      <Path d={MARK.lubber} fill={MARK.lubberColor} />
    </Svg>
  );
}
