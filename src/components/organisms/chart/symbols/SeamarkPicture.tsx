import Svg, { G } from 'react-native-svg';

import { isBody, type Body, type Seamark } from '../../../../domain/seamarks/seamark';
import { topmarkPaints, type ChartPalette } from '../../../../theme/chartPalette';
import { drawBody, leanDeg, topmarkRise } from './bodies';
import { disc, OUTLINE_WIDTH, POSITION_RING } from './drawing';
import { ISLET_DRAWING, PART_DRAWINGS, SIGN_DRAWINGS, TOPMARK_DRAWINGS } from './drawings';
import { Inked } from './Inked';

interface Props {
  mark: Seamark;
  palette: ChartPalette;
  size: number;
}

/** A mark as the chart draws it, on its own. */
export function SeamarkPicture({ mark, palette, size }: Props) {
  const { symbol, flare, pattern, topmark } = mark;
  const { colour = 'grey', secondColour = 'grey', topmarkColour = 'grey' } = mark;
  const { ink, accent, halo, paints, flares } = palette;
  const rim = { color: ink, width: OUTLINE_WIDTH };
  const isIslet = mark.kind === 'rock' && mark.waterLevel === 'dry';

  const standing = (body: Body) => (
    <>
      <Inked drawing={PART_DRAWINGS.waterline} color={ink} />
      <Inked drawing={drawBody(body)} color={paints[colour]} rim={rim} />
      {pattern && <Inked drawing={drawBody(body, pattern)} color={paints[secondColour]} />}
      {topmark && (
        <G transform={`rotate(${leanDeg(body)}) translate(0 ${-topmarkRise(body)})`}>
          <Inked
            drawing={TOPMARK_DRAWINGS[topmark]}
            color={topmarkPaints(palette)[topmarkColour]}
            rim={rim}
          />
        </G>
      )}
      <Inked drawing={{ fill: disc(0, 0, POSITION_RING) }} color={halo} rim={rim} />
    </>
  );

  return (
    <Svg width={size} height={size} viewBox={topmark ? '-25 -39 58 58' : '-21 -22 42 42'}>
      {flare && <Inked drawing={PART_DRAWINGS.flare} color={flares[flare]} />}
      {isBody(symbol) ? (
        standing(symbol)
      ) : (
        <Inked
          drawing={isIslet ? ISLET_DRAWING : SIGN_DRAWINGS[symbol]}
          color={symbol === 'anchorage' ? accent : ink}
        />
      )}
    </Svg>
  );
}
