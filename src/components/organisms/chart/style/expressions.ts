import type { ExpressionSpecification } from '@mapbox/mapbox-gl-style-spec';

export const isOneOf = (field: string, values: readonly string[]): ExpressionSpecification => [
  'match',
  ['get', field],
  [...values],
  true,
  false,
];

/** The table's entry for a feature's field. */
export const lookUp = (
  field: string,
  table: Record<string, unknown>,
  otherwise: unknown,
): ExpressionSpecification => ['match', ['get', field], ...Object.entries(table).flat(), otherwise];

/** A number that changes smoothly between its values at some whole zooms. */
export const byZoom = (stops: Record<number, number>): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...Object.entries(stops).flat().map(Number),
];
