import Svg from 'react-native-svg';

import type { Zone } from '../../../../domain/seamarks/seamark';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { Inked } from './Inked';
import { ZONE_DRAWINGS } from './zoneDrawings';

interface Props {
  zone: Zone;
  palette: ChartPalette;
  size: number;
}

/** The symbol of a line or area, on its own. */
export function ZonePicture({ zone, palette, size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="-21 -21 42 42">
      <Inked drawing={ZONE_DRAWINGS[zone.zoneKind]} color={palette.zone} />
    </Svg>
  );
}
