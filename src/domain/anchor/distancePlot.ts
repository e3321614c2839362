import type { Size } from '../chart/camera';
import { SAMPLE_PERIOD_MS, type Anchorage, type AnchorageSample } from './anchorage';

/** The line breaks between samples that are farther apart than this. */
const MAX_SAMPLE_INTERVAL_MS = 3 * SAMPLE_PERIOD_MS;
const MIN_GAP_WIDTH_PX = 2;

/** The lowest and highest distance among consecutive samples in one pixel column. */
interface Column {
  x: number;
  minDistM: number;
  maxDistM: number;
  startsSegment: boolean;
}

function groupByColumn(samples: AnchorageSample[], getX: (wallMs: number) => number): Column[] {
  const columns: Column[] = [];
  let column: Column | null = null;
  let previousMs = -Infinity;
  for (const { wallMs, distM } of samples) {
    const x = Math.round(getX(wallMs));
    const startsSegment = wallMs - previousMs > MAX_SAMPLE_INTERVAL_MS;
    previousMs = wallMs;
    if (column && column.x === x) {
      column.minDistM = Math.min(column.minDistM, distM);
      column.maxDistM = Math.max(column.maxDistM, distM);
    } else {
      column = { x, minDistM: distM, maxDistM: distM, startsSegment };
      columns.push(column);
    }
  }
  return columns;
}

/** Lays out distance over time in `size`, as SVG paths and x positions. The top edge is `topM`. */
export function plotDistances(anchorage: Anchorage, { width, height }: Size) {
  const { samples, events, startedAtMs, endedAtMs } = anchorage;
  const durationMs = Math.max(1, endedAtMs - startedAtMs);
  const getX = (wallMs: number) =>
    width * Math.max(0, Math.min(1, (wallMs - startedAtMs) / durationMs));
  const columns = groupByColumn(samples, getX);
  const radii = events.flatMap((event) =>
    event.type === 'area' ? { x: getX(event.wallMs), radiusM: event.area.radiusM } : [],
  );
  const topM = Math.max(
    anchorage.area.radiusM,
    ...radii.map(({ radiusM }) => radiusM),
    ...columns.map(({ maxDistM }) => maxDistM),
  );
  const getY = (distM: number) => (height * (1 - distM / topM)).toFixed(1);
  const gaps = events.flatMap((event) => {
    if (!('endMs' in event)) return [];
    const x = getX(event.wallMs);
    return { type: event.type, x, width: Math.max(MIN_GAP_WIDTH_PX, getX(event.endMs) - x) };
  });
  for (const gap of gaps.filter((candidate) => candidate.width > MIN_GAP_WIDTH_PX)) {
    const nextColumn = columns.find(({ x }) => x > gap.x + gap.width / 2);
    if (nextColumn) nextColumn.startsSegment = true;
  }

  return {
    topM,
    distancePath: columns
      .map(
        ({ x, minDistM, maxDistM, startsSegment }) =>
          `${startsSegment ? 'M' : 'L'}${x} ${getY(minDistM)}V${getY(maxDistM)}`,
      )
      .join(''),
    radiusPath: [
      `M0 ${getY(radii[0]?.radiusM ?? anchorage.area.radiusM)}`,
      ...radii.map(({ x, radiusM }) => `H${x.toFixed(1)}V${getY(radiusM)}`),
      `H${width}`,
    ].join(''),
    gaps,
    markers: events.flatMap(({ type, wallMs }) =>
      type === 'alarm' || type === 'acknowledged' ? { type, x: getX(wallMs) } : [],
    ),
  };
}
