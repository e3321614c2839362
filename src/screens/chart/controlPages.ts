/** From the top of a column down, or from the left of a row. */
const DISPLAY_ORDER = ['tides', 'weather', 'orientation', 'follow', 'zoomIn', 'zoomOut'] as const;

export type ControlName = (typeof DISPLAY_ORDER)[number];

/** Most needed first. Zoom precedes orientation only where both of its buttons fit on the first page. */
const getPriorityOrder = (pageSize: number): ControlName[] =>
  pageSize === 3
    ? ['weather', 'follow', 'orientation', 'zoomIn', 'zoomOut', 'tides']
    : ['weather', 'follow', 'zoomIn', 'zoomOut', 'orientation', 'tides'];

export const CONTROL_COUNT = DISPLAY_ORDER.length;

/** Splits the chart's controls into pages of at most `pageSize`, each in display order. */
export function splitControlsIntoPages(pageSize: number): ControlName[][] {
  const names = getPriorityOrder(pageSize);
  return Array.from({ length: Math.ceil(CONTROL_COUNT / pageSize) }, (_, pageIndex) => {
    const page = names.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
    return DISPLAY_ORDER.filter((name) => page.includes(name));
  });
}
