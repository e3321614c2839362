import Svg, { Path, Rect } from 'react-native-svg';

import type { Size, Viewport } from '../../../domain/chart/camera';
import { OVERLAY_LEVELS, type Overlay } from '../../../domain/chart/overlay';
import type { ChartPalette } from '../../../theme/chartPalette';
import { Graticule } from './sheet/Graticule';
import { SheetOverlay } from './sheet/SheetOverlay';
import { HATCH } from './symbols/drawing';

/** The share of a chart's height that its screen's readings and badges may cover. */
const UNDER_READINGS = 0.25;

/** A plotting sheet has no water layer to mask the 'land' level. */
const SHEET_LEVELS = OVERLAY_LEVELS.filter((level) => level !== 'land');

const hatching = ({ width, height }: Size): string =>
  Array.from(
    { length: Math.ceil((width + height) / HATCH.side) },
    (_, line) => `M${line * HATCH.side} 0l${-height} ${height}`,
  ).join('');

interface Props {
  overlays: Overlay[];
  view: Viewport;
  palette: ChartPalette;
  /** For a sheet that stands where a chart is expected, so that nobody takes it for open water. */
  hatched?: boolean;
}

/** Overlays on a bare graticule. It needs no tiles and no chart engine. */
export function PlottingSheet({ overlays, view, palette, hatched }: Props) {
  const { width, height } = view;
  return (
    <Svg width={width} height={height} testID="plotting-sheet">
      <Rect width={width} height={height} fill={palette.blank} />
      {hatched && (
        <Path d={hatching(view)} stroke={palette.hatch} strokeWidth={HATCH.strokeWidth} />
      )}
      <Graticule
        view={view}
        palette={palette}
        namesFromPx={hatched ? height * UNDER_READINGS : 0}
      />
      {SHEET_LEVELS.flatMap((level) => overlays.filter((overlay) => overlay.level === level)).map(
        ({ id, ...overlay }) => (
          <SheetOverlay key={id} {...overlay} view={view} />
        ),
      )}
    </Svg>
  );
}
