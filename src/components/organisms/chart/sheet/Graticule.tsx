import { memo } from 'react';
import { G, Line } from 'react-native-svg';

import { wrap180 } from '../../../../domain/angles';
import { project, type Viewport } from '../../../../domain/chart/camera';
import { graticuleOf } from '../../../../domain/chart/graticule';
import { latitudeText, longitudeText } from '../../../../presentation/position';
import type { ChartPalette } from '../../../../theme/chartPalette';
import { SheetText } from './SheetText';

const LABEL = { size: 12, width: 100, height: 20, gap: 4 };

/** `37° 49.500′ N` becomes `37°49.5′N`. */
const terse = (text: string) => text.replace(/\.?0{1,3}′/, '′').replaceAll(' ', '');

/** Parallels and meridians, named along the right and top edges when north is up. */
export const Graticule = memo(function Graticule({
  view,
  palette,
}: {
  view: Viewport;
  palette: ChartPalette;
}) {
  const { west, south, east, north } = view.bounds;
  const { lats, lons } = graticuleOf(view);
  const parallels = lats.map((lat) => {
    const from = project(view, { lat, lon: west });
    return {
      from,
      to: project(view, { lat, lon: east }),
      name: latitudeText(lat),
      place: { x: view.width - LABEL.gap, y: from.y - LABEL.height / 2, anchor: 'end' as const },
      fits: from.y > 2 * LABEL.height,
    };
  });
  const meridians = lons.map((lon) => {
    const from = project(view, { lat: north, lon });
    return {
      from,
      to: project(view, { lat: south, lon }),
      name: longitudeText(wrap180(lon)),
      place: { x: from.x + LABEL.gap, y: LABEL.height / 2, anchor: 'start' as const },
      fits: from.x < view.width - LABEL.width,
    };
  });

  return [...parallels, ...meridians].map(({ from, to, name, place, fits }) => (
    <G key={name}>
      <Line x1={from.x} y1={from.y} x2={to.x} y2={to.y} stroke={palette.graticule} />
      {fits && view.bearingDeg === 0 && (
        <SheetText
          {...place}
          size={LABEL.size}
          color={palette.graticuleName}
          haloColor={palette.blank}
        >
          {terse(name)}
        </SheetText>
      )}
    </G>
  ));
});
