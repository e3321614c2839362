import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line } from 'react-native-svg';

import { wrap180 } from '../../../../domain/angles';
import { project, type Viewport } from '../../../../domain/chart/camera';
import { graticuleOf } from '../../../../domain/chart/graticule';
import { formatLatitude, formatLongitude } from '../../../../presentation/position';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { MARGIN_HEIGHT } from '../ChartMargin';
import { SheetText } from './SheetText';

const LABEL = { size: 12, width: 100, height: 20, gap: 4 };

/** `37° 49.500′ N` becomes `37°49.5′N`. */
const shortenCoordinate = (text: string) => text.replace(/[.,]?0{1,3}′/, '′').replaceAll(' ', '');

interface Props {
  view: Viewport;
  palette: ChartPalette;
  /** How far down the names begin. */
  namesFromPx: number;
}

/** Parallels and meridians, which are named when north is up. */
export const Graticule = memo(function Graticule({ view, palette, namesFromPx }: Props) {
  // The names use the language's decimal separator.
  useTranslation();
  const { west, south, east, north } = view.bounds;
  const { lats, lons } = graticuleOf(view);
  const parallels = lats.map((lat) => {
    const from = project(view, { lat, lon: west });
    return {
      from,
      to: project(view, { lat, lon: east }),
      name: formatLatitude(lat),
      place: { x: LABEL.gap, y: from.y - LABEL.height / 2 },
      fits: from.y > namesFromPx + 2 * LABEL.height && from.y < view.height - MARGIN_HEIGHT,
    };
  });
  const meridians = lons.map((lon) => {
    const from = project(view, { lat: north, lon });
    return {
      from,
      to: project(view, { lat: south, lon }),
      name: formatLongitude(wrap180(lon)),
      place: { x: from.x + LABEL.gap, y: namesFromPx + LABEL.height / 2 },
      fits: from.x < view.width - LABEL.width,
    };
  });

  return [...parallels, ...meridians].map(({ from, to, name, place, fits }) => (
    <G key={name}>
      <Line x1={from.x} y1={from.y} x2={to.x} y2={to.y} stroke={palette.graticule} />
      {fits && view.bearingDeg === 0 && (
        <SheetText
          {...place}
          anchor="start"
          size={LABEL.size}
          color={palette.graticuleName}
          haloColor={palette.blank}
        >
          {shortenCoordinate(name)}
        </SheetText>
      )}
    </G>
  ));
});
