import { boundsOf } from '../../domain/chart/bounds';
import { lineFeature, pointFeature } from '../../domain/chart/features';
import type { Overlay } from '../../domain/chart/overlay';
import type { TrackDrawing } from '../../domain/track/digest';
import { stretchesOf } from '../../domain/track/line';
import type { Waypoint } from '../../domain/track/track';
import { t } from '../../i18n';
import type { ChartPalette } from '../../theme/chartPalette';

export const boundsOfDrawing = ({ line, first, last }: TrackDrawing, waypoints: Waypoint[]) =>
  first && last && boundsOf([first, ...stretchesOf(line).flat(), last, ...waypoints]);

/** The line, a ring at its start, a dot at its end, and its MOB points, all enlarged by `scale`. */
export function overlaysOfDrawing(
  { line, first, last }: TrackDrawing,
  waypoints: Waypoint[],
  { track, ink, danger, halo: haloColor }: ChartPalette,
  scale = 1,
): Overlay[] {
  const label = {
    type: 'label',
    text: { get: 'name' },
    sizePx: 12 * scale,
    always: true,
    haloColor,
  } as const;
  const end = (role: 'start' | 'end', point: TrackDrawing['first']) =>
    point ? [pointFeature(point, { role, name: t(`tracks.map.${role}`) })] : [];

  const spots = [
    ...end('start', first),
    ...end('end', last === first ? null : last),
    ...waypoints.map((mob) =>
      pointFeature(mob, { role: 'mob', name: t('mob.point', { number: mob.number }) }),
    ),
  ];

  // Here the track is the subject, so its level is over the sea marks. The names stand apart, so
  // that the line never waits for a font that is out of reach.
  return [
    {
      id: 'track',
      level: 'anchor',
      features: [...stretchesOf(line).map((stretch) => lineFeature(stretch)), ...spots],
      layers: [
        { type: 'line', color: haloColor, widthPx: 5 * scale },
        { type: 'line', color: track, widthPx: 2.5 * scale },
        { type: 'dot', role: 'start', color: ink, radiusPx: 6 * scale, haloColor },
        { type: 'dot', role: 'start', color: haloColor, radiusPx: 3.5 * scale },
        { type: 'dot', role: 'end', color: ink, radiusPx: 5 * scale, haloColor },
        { type: 'dot', role: 'mob', color: haloColor, radiusPx: 8 * scale },
        { type: 'symbol', role: 'mob', symbol: 'lifebuoy', color: danger, scale: 0.75 * scale },
      ],
    },
    {
      id: 'track-names',
      level: 'mob',
      features: spots,
      layers: [
        { ...label, role: 'start', color: ink, belowPx: 17 * scale },
        { ...label, role: 'end', color: ink, belowPx: -16 * scale },
        { ...label, role: 'mob', color: danger, belowPx: 20 * scale },
      ],
    },
  ];
}
