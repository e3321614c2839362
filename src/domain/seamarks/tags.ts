/** A feature's OpenStreetMap tags. They are read here forgiving the spacing and case of values. */
export type Tags = Record<string, unknown>;

export function textOf(tags: Tags, key: string): string | undefined {
  const value = tags[key];
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? value.trim() || undefined : undefined;
}

export const wordOf = (tags: Tags, key: string) => textOf(tags, key)?.toLowerCase();

export const wordsOf = (tags: Tags, key: string): string[] =>
  wordOf(tags, key)?.match(/[^;,\s]+/g) ?? [];

/** Takes a decimal comma, and ignores a unit after the number. */
export function numberOf(tags: Tags, key: string): number | undefined {
  const text = textOf(tags, key);
  const value = text ? parseFloat(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

/**
 * Gives the keys `seamark:<object>:<attribute>` of an object such as `light` or `buoy_lateral`.
 * Each is spelled once: building keys anew for every mark is most of the cost of a large extract.
 */
export function keysFor<Attribute extends string>(...attributes: Attribute[]) {
  const spelled = new Map<string, Record<Attribute, string>>();
  return (object: string) => {
    let keys = spelled.get(object);
    if (!keys) {
      const entries = attributes.map((name) => [name, `seamark:${object}:${name}`]);
      spelled.set(object, (keys = Object.fromEntries(entries) as Record<Attribute, string>));
    }
    return keys;
  };
}

/** Turns lists of the tag values that mean each thing into a look-up by value. */
export function byTagValue<Meaning extends string>(values: Partial<Record<Meaning, string[]>>) {
  const meanings = new Map<string | undefined, Meaning>();
  for (const meaning in values)
    for (const value of values[meaning] ?? []) meanings.set(value, meaning);
  return (value: string | undefined) => meanings.get(value);
}
