import type { Feature } from 'geojson';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useChartPalette } from '../../../components/organisms/chart/useChartPalette';
import type { LinkedBearing } from '../../../domain/bearing';
import { getLinePoint, MAX_OBJECT_RANGE_M, type BearingFix } from '../../../domain/bearingFix';
import type { BearingPlot } from '../../../domain/bearingPlot';
import { createPolygonFeature, lineFeature, pointFeature } from '../../../domain/chart/features';
import type { Overlay, OverlayLayer } from '../../../domain/chart/overlay';
import { distanceM, type LatLon } from '../../../domain/geodesy';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatClockMinutes } from '../../../presentation/time';
import type { ChartPalette } from '../../../theme/chartPalette';

const LINE_SEGMENT_COUNT = 16;
/** A line's length as a multiple of the range to its farthest crossing. */
const LINE_LENGTH_RATIO = 1.5;

function getLineLengthM(object: LatLon, fix: BearingFix | null): number {
  if (!fix) return MAX_OBJECT_RANGE_M;
  const crossings = fix.triangle?.corners ?? [fix.position];
  return LINE_LENGTH_RATIO * Math.max(...crossings.map((crossing) => distanceM(object, crossing)));
}

function createLineFeature(bearing: LinkedBearing, fix: BearingFix | null, t: TFunction): Feature {
  const { object, takenAt, isDisturbed } = bearing;
  const segmentM = getLineLengthM(object, fix) / LINE_SEGMENT_COUNT;
  const points = Array.from({ length: LINE_SEGMENT_COUNT }, (_, index) =>
    getLinePoint(object, (index + 1) * segmentM),
  );
  const label = formatClockMinutes(Date.parse(takenAt));
  return lineFeature(
    [object, ...points],
    isDisturbed
      ? { role: 'disturbed', label: t('plots.fix.unreliable', { label }) }
      : { role: 'line', label },
  );
}

function createFixFeatures({ fix, timeMs, warnings }: BearingPlot, t: TFunction): Feature[] {
  if (!fix) return [];
  const label = t('plots.fix.timed', { time: formatClockMinutes(timeMs) });
  return [
    ...(fix.triangle ? [createPolygonFeature(fix.triangle.corners, { role: 'triangle' })] : []),
    pointFeature(fix.position, {
      role: 'fix',
      label: warnings.length > 0 ? t('plots.fix.unreliable', { label }) : label,
    }),
  ];
}

function createLayers({ ink: color, halo: haloColor }: ChartPalette): OverlayLayer[] {
  const label = { type: 'label', text: { get: 'label' }, color, haloColor } as const;
  return [
    { type: 'fill', role: 'triangle', color, opacity: 0.3 },
    { type: 'line', role: 'line', widthPx: 1.5, color },
    { type: 'line', role: 'disturbed', widthPx: 1.5, dash: [4, 3], color },
    { type: 'dot', radiusPx: 6, color: haloColor, haloColor: color },
    { type: 'dot', radiusPx: 2, color },
    { ...label, sizePx: 12, belowPx: -10, alongLine: true },
    { ...label, sizePx: 14, belowPx: 28, always: true },
  ];
}

/** The timed position lines, their triangle of error and their fix. */
export function useBearingPlotOverlay(): Overlay {
  const { t } = useTranslation();
  const palette = useChartPalette();
  const plot = useAppStore('bearings', (state) => state.plot);
  const features = useMemo(() => {
    if (!plot) return [];
    const lines = plot.bearings.map((bearing) => createLineFeature(bearing, plot.fix, t));
    return [...lines, ...createFixFeatures(plot, t)];
  }, [plot, t]);
  const layers = useMemo(() => createLayers(palette), [palette]);
  return { id: 'bearing-plot', level: 'anchor', features, layers };
}
