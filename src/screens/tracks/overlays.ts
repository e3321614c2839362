import type { Feature } from 'geojson';
import type { TFunction } from 'i18next';

import { boundsOf } from '../../domain/chart/bounds';
import { lineFeature, pointFeature } from '../../domain/chart/features';
import type { Overlay } from '../../domain/chart/overlay';
import type { LatLon } from '../../domain/geodesy';
import { GAP_DASH, getPolylines } from '../../domain/track/line';
import type { TrackMobMark } from '../../domain/track/track';
import type { TrackDrawing } from '../../domain/track/trackAggregator';
import type { ChartPalette } from '../../theme/chartPalette';

export const LABEL_SIZE_PX = 12;
export const LABEL_OFFSETS_PX = { above: -18, below: 18 };

export interface TrackMarker {
  role: 'start' | 'end' | 'mob';
  position: LatLon;
  name: string;
  /** Null leaves the marker unlabelled. */
  labelSide: keyof typeof LABEL_OFFSETS_PX | null;
}

export const getDrawingBounds = ({ line, first, last }: TrackDrawing, mobMarks: TrackMobMark[]) =>
  first &&
  last &&
  boundsOf([first, ...[...getPolylines(line), ...line.bridges].flat(), last, ...mobMarks]);

/** The newest point of a recording is not its end, so it has no label. */
export function listMarkers(
  { first, last }: Record<'first' | 'last', LatLon | null>,
  mobMarks: TrackMobMark[],
  isRecording: boolean,
  t: TFunction,
): TrackMarker[] {
  const markers = mobMarks.map((mark): TrackMarker => {
    const name = t('mob.point', { number: mark.number });
    return { role: 'mob', position: mark, name, labelSide: 'below' };
  });
  if (last && last !== first) {
    const labelSide = isRecording ? null : 'above';
    markers.unshift({ role: 'end', position: last, name: t('tracks.map.end'), labelSide });
  }
  if (first) {
    markers.unshift({
      role: 'start',
      position: first,
      name: t('tracks.map.start'),
      labelSide: 'below',
    });
  }
  return markers;
}

interface OverlayOptions {
  palette: ChartPalette;
  scale: number;
  /** Replaces the plain line. Each has the role `measured` and a `color`. */
  lines?: Feature[] | null;
}

/** The line with its gaps dashed, a ring at its start, a dot at its end, and its MOB points. */
export function createTrackOverlays(
  { line }: TrackDrawing,
  markers: TrackMarker[],
  { palette, scale, lines }: OverlayOptions,
): Overlay[] {
  const { track, ink, danger, halo: haloColor } = palette;
  const color = { get: 'color' };
  const features = [
    ...(lines ??
      getPolylines(line).map((points) => lineFeature(points, { role: 'measured', color: track }))),
    ...line.bridges.map((points) => lineFeature(points, { role: 'gap' })),
    ...markers.map(({ position, role }) => pointFeature(position, { role })),
  ];

  // Here the track is the subject, so its level is over the sea marks. The labels are a separate
  // overlay, so that the line never waits for a font that cannot be loaded.
  return [
    {
      id: 'track',
      level: 'anchor',
      features,
      layers: [
        { type: 'line', color: haloColor, widthPx: 5.5 * scale },
        { type: 'line', role: 'gap', color: track, widthPx: 2.5 * scale, dash: GAP_DASH },
        { type: 'line', role: 'measured', color, widthPx: 3 * scale },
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
      features: markers.flatMap(({ position, role, name, labelSide }) =>
        labelSide
          ? pointFeature(position, { role: labelSide, name, color: role === 'mob' ? danger : ink })
          : [],
      ),
      layers: Object.entries(LABEL_OFFSETS_PX).map(([role, offsetPx]) => ({
        type: 'label',
        role,
        text: { get: 'name' },
        color,
        sizePx: LABEL_SIZE_PX * scale,
        belowPx: offsetPx * scale,
        always: true,
        haloColor,
      })),
    },
  ];
}
