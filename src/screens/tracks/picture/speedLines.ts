import { lineFeature } from '../../../domain/chart/features';
import { getPolylines, type TrackLine, type TrackProgress } from '../../../domain/track/line';
import { speedKn } from '../../../domain/units';
import { SPEED_COLORS } from '../../../theme/pictureColors';

function getLegColor(from: TrackProgress, to: TrackProgress, maxKn: number): string {
  const movingMs = to.movingMs - from.movingMs;
  const legKn = movingMs > 0 ? speedKn(to.distanceM - from.distanceM, movingMs) : 0;
  const index = Math.min(
    SPEED_COLORS.length - 1,
    Math.floor((SPEED_COLORS.length * legKn) / maxKn),
  );
  return SPEED_COLORS[index] ?? SPEED_COLORS[0];
}

/** The line, cut into features whose `color` shows the speed from 0 to `maxKn`. */
export function createSpeedLines(line: TrackLine, maxKn: number) {
  return getPolylines(line).flatMap((polyline) => {
    const runs: { color: string; points: TrackProgress[] }[] = [];
    polyline.forEach((to, index) => {
      const from = polyline[index - 1];
      if (!from) return;
      const color = getLegColor(from, to, maxKn);
      const run = runs.at(-1);
      if (run?.color === color) run.points.push(to);
      else runs.push({ color, points: [from, to] });
    });
    return runs.map(({ color, points }) => lineFeature(points, { role: 'measured', color }));
  });
}
