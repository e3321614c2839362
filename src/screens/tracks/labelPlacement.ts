import { toScreen, type Viewport } from '../../domain/chart/camera';
import { LABEL_OFFSETS_PX, LABEL_SIZE_PX, type TrackMarker } from './overlays';

const MARKER_SIZE_PX = 16;
const CHARACTER_WIDTH_EM = 0.7;
const LINE_HEIGHT_EM = 1.3;

/** `x` and `y` are its centre. */
type Box = Record<'x' | 'y' | 'width' | 'height', number>;

const isOverlapping = (a: Box, b: Box) =>
  2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height;

/**
 * Moves each label to the side where it covers no marker, no earlier label and none of the lowest
 * `bottomMarginPx`. A label with no such side is left out.
 */
export function placeLabels(
  markers: TrackMarker[],
  view: Viewport,
  scale: number,
  bottomMarginPx: number,
): TrackMarker[] {
  const markerSize = { width: MARKER_SIZE_PX * scale, height: MARKER_SIZE_PX * scale };
  const boxes = markers.map(({ position }): Box => ({
    ...toScreen(view, position),
    ...markerSize,
  }));
  const height = LINE_HEIGHT_EM * LABEL_SIZE_PX * scale;

  return markers.map((marker) => {
    if (!marker.labelSide) return marker;
    const { x, y } = toScreen(view, marker.position);
    const width = marker.name.length * CHARACTER_WIDTH_EM * LABEL_SIZE_PX * scale;
    for (const labelSide of [marker.labelSide, 'above', 'below'] as const) {
      const box = { x, y: y + LABEL_OFFSETS_PX[labelSide] * scale, width, height };
      const isInMargin = box.y + height / 2 > view.height - bottomMarginPx;
      if (isInMargin || boxes.some((other) => isOverlapping(box, other))) continue;
      boxes.push(box);
      return { ...marker, labelSide };
    }
    return { ...marker, labelSide: null };
  });
}
