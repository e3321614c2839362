import { boundsOf } from '../chart/bounds';
import { fitCamera, MAX_ZOOM, toScreen } from '../chart/camera';
import { getPolylines, simplifyLine, type TrackLine } from './line';

export const OUTLINE_SIDE = 100;
const MAX_POINT_COUNT = 48;

/** The side of a square in which the whole world fits at the chart's lowest zoom. */
const DRAWN_SIDE_PX = 2048;

/** A track's shape as a short SVG path, north up, centred in a square of 100. */
export function createOutlinePath(line: TrackLine): string {
  const polylines = [...getPolylines(line), ...line.bridges].sort(
    ([a], [b]) => (a?.index ?? 0) - (b?.index ?? 0),
  );
  const fit = boundsOf(polylines.flat());
  if (!fit) return '';
  const size = { width: DRAWN_SIDE_PX, height: DRAWN_SIDE_PX };
  const view = { ...size, ...fitCamera({ fit, paddingPx: 0, maxZoom: MAX_ZOOM }, size) };
  const unitPx = DRAWN_SIDE_PX / OUTLINE_SIDE;

  // At this size a short gap cannot be seen, and closing it lets its two ends be simplified away.
  let shapes = polylines.map((polyline) => polyline.map((point) => toScreen(view, point)));
  let tolerance = unitPx;
  do {
    const joined: typeof shapes = [];
    for (const shape of shapes) {
      const [from, to] = [joined.at(-1)?.at(-1), shape[0]];
      if (from && to && Math.hypot(to.x - from.x, to.y - from.y) < tolerance) {
        joined.at(-1)?.push(...shape);
      } else joined.push(shape);
    }
    shapes = joined.map((shape) => simplifyLine(shape, tolerance));
    tolerance *= 1.5;
  } while (shapes.flat().length > MAX_POINT_COUNT);

  return shapes
    .map((shape) => shape.map(({ x, y }) => `${Math.round(x / unitPx)} ${Math.round(y / unitPx)}`))
    .map((pairs) => `M${pairs.join(' ')}`)
    .join('');
}
