/** The texts of a catalogue by their dotted keys. */
export const flattenCatalogue = (section, keyPrefix = '') =>
  Object.fromEntries(
    Object.entries(section).flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[keyPrefix + name, value]]
        : Object.entries(flattenCatalogue(value, `${keyPrefix}${name}.`)),
    ),
  );
