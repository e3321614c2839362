import type { Conversion, SkipReason } from '../../src/domain/seamarks/fromOsm';

const REASONS: Record<SkipReason, string> = {
  notAFeature: 'not a GeoJSON feature (from Overpass, export GeoJSON, not its own JSON)',
  notASeamark: 'no seamark:type tag',
  duplicate: 'a second copy (osmium exports a closed way both as a line and as an area)',
  notDrawn: 'a line or area of a type that the chart does not draw',
  badGeometry: 'no point, line or area with longitude and latitude in degrees',
};

/** The number of features with each description, and the 1-based index of the first. */
type Counts = Map<string, { count: number; firstIndex: number }>;

const formatCount = (count: number) => count.toLocaleString('en');

function formatSection(title: string, counts: Counts, showsFirstIndex: boolean): string[] {
  const rows = [...counts].sort(([, a], [, b]) => b.count - a.count);
  return [
    `${title}: ${formatCount(rows.reduce((sum, [, { count }]) => sum + count, 0))}`,
    ...rows.map(([description, { count, firstIndex }]) => {
      const suffix = showsFirstIndex ? `; first at feature ${firstIndex}` : '';
      return `${formatCount(count).padStart(10)}  ${description}${suffix}`;
    }),
  ];
}

export function createReport() {
  const converted: Counts = new Map();
  const skipped: Counts = new Map();
  let featureCount = 0;

  function incrementCount(counts: Counts, description: string): void {
    const row = counts.get(description);
    if (row) row.count += 1;
    else counts.set(description, { count: 1, firstIndex: featureCount });
  }

  return {
    addConversion(conversion: Conversion): void {
      featureCount += 1;
      if ('features' in conversion) {
        const isPlain = conversion.features[0]?.properties?.symbol === 'plain';
        incrementCount(converted, isPlain ? `${conversion.type} (plain symbol)` : conversion.type);
      } else {
        const prefix = conversion.type ? `${conversion.type}: ` : '';
        incrementCount(skipped, prefix + REASONS[conversion.skipped]);
      }
    },
    isEmpty: () => converted.size === 0,
    formatText: () =>
      [
        ...formatSection('Converted', converted, false),
        ...formatSection('Skipped', skipped, true),
      ].join('\n'),
  };
}

export type Report = ReturnType<typeof createReport>;
