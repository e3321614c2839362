import type { seamarkFromOsm, SkipReason } from '../../src/domain/seamarks/fromOsm';

const REASONS: Record<SkipReason, string> = {
  notAFeature: 'not a GeoJSON feature (from Overpass, export GeoJSON, not its own JSON)',
  notASeamark: 'no seamark:type tag',
  closedLine: 'a closed line (osmium also exports it as an area, which is counted separately)',
  lineOrZone: 'a line or zone, which one symbol would misplace',
  badPosition: 'no longitude and latitude in degrees',
};

/** How many there were of each description, and the place in the file of the first. */
type Tally = Map<string, { count: number; first: number }>;

const figure = (count: number) => count.toLocaleString('en');

function section(title: string, tally: Tally, withFirst: boolean): string[] {
  const rows = [...tally].sort(([, a], [, b]) => b.count - a.count);
  return [
    `${title}: ${figure(rows.reduce((sum, [, { count }]) => sum + count, 0))}`,
    ...rows.map(
      ([what, { count, first }]) =>
        `${figure(count).padStart(10)}  ${what}${withFirst ? `; first at feature ${first}` : ''}`,
    ),
  ];
}

export function createReport() {
  const converted: Tally = new Map();
  const skipped: Tally = new Map();
  let seen = 0;

  function add(tally: Tally, what: string): void {
    const row = tally.get(what);
    if (row) row.count += 1;
    else tally.set(what, { count: 1, first: seen });
  }

  return {
    count(outcome: ReturnType<typeof seamarkFromOsm>): void {
      seen += 1;
      if ('feature' in outcome) {
        const { type, symbol } = outcome.feature.properties;
        add(converted, symbol === 'plain' ? `${type} (plain symbol)` : type);
      } else {
        add(skipped, `${outcome.type ? `${outcome.type}: ` : ''}${REASONS[outcome.skipped]}`);
      }
    },
    isEmpty: () => converted.size === 0,
    text: () =>
      [...section('Converted', converted, false), ...section('Skipped', skipped, true)].join('\n'),
  };
}

export type Report = ReturnType<typeof createReport>;
