import type { Quantity } from '../../../src/domain/weather/frame';
import type { Field } from './field';

export type ServedField = Field & { quantity: Quantity };

const getStepKey = ({ runMs, validMs, lattice }: Field) =>
  JSON.stringify([runMs, validMs, lattice]);

/**
 * A model whose gust is a maximum over the preceding period writes 0 at hour 0, where there is no
 * period. That is unknown: interpolating from it would give gusts below the mean wind.
 */
const createGustField = (source: Field, readSpeeds: Field['at']): ServedField => ({
  ...source,
  quantity: 'gustKn',
  at: (positions) => readSpeeds(positions).map((speedKn) => (speedKn === 0 ? NaN : speedKn)),
});

/** Turns gust components, which may be in different files, into speeds, and drops placeholders. */
export function normalizeGusts(fields: Field[]): ServedField[] {
  const northwardFields = new Map(
    fields
      .filter(({ quantity }) => quantity === 'gustNorthwardKn')
      .map((field) => [getStepKey(field), field]),
  );

  function combineComponents(eastward: Field): ServedField[] {
    const northward = northwardFields.get(getStepKey(eastward));
    if (!northward) return [];
    const readSpeeds: Field['at'] = (positions) => {
      const northwardKn = northward.at(positions);
      return eastward
        .at(positions)
        .map((eastwardKn, index) => Math.hypot(eastwardKn, northwardKn[index] ?? NaN));
    };
    return [createGustField(eastward, readSpeeds)];
  }

  return fields.flatMap((field) => {
    const { quantity } = field;
    if (quantity === 'gustKn') return createGustField(field, field.at);
    if (quantity === 'gustEastwardKn') return combineComponents(field);
    return quantity === 'gustNorthwardKn' ? [] : { ...field, quantity };
  });
}
