/** A feature's OpenStreetMap tags. The readers ignore the spacing and case of values. */
export type Tags = Record<string, unknown>;

export function readText(tags: Tags, key: string): string | undefined {
  const value = tags[key];
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? value.trim() || undefined : undefined;
}

/** The value of the first of `keys` that has one. */
export function readFirstText(tags: Tags, keys: readonly string[]): string | undefined {
  for (const key of keys) {
    const text = readText(tags, key);
    if (text) return text;
  }
  return undefined;
}

export const readWord = (tags: Tags, key: string) => readText(tags, key)?.toLowerCase();

export const readWords = (tags: Tags, key: string): string[] =>
  readWord(tags, key)?.match(/[^;,\s]+/g) ?? [];

/** The list items of all `keys`. A space within an item is read as `_`, as in `no anchoring`. */
export function readItems(tags: Tags, keys: readonly string[]): string[] {
  const items: string[] = [];
  for (const key of keys) {
    const text = readWord(tags, key);
    if (text) items.push(...text.split(/[;,]/).map((item) => item.trim().replace(/\s+/g, '_')));
  }
  return items;
}

/** Tiles have no arrays, so a list is stored as its distinct items joined by `;`. */
export const joinItems = (items: string[]): string | undefined =>
  items.length > 0 ? [...new Set(items)].filter(Boolean).join(';') || undefined : undefined;

/** Accepts a decimal comma and ignores a suffix. For a value that has a choice of units, see units.ts. */
export function readNumber(tags: Tags, key: string): number | undefined {
  const text = readText(tags, key);
  const value = text ? parseFloat(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

/**
 * Memoizes the keys of an object such as `light:2` or `buoy_lateral`; `prefix` is
 * `seamark:<object>`. Building them for every feature would dominate the cost of a large extract.
 */
export function memoizeKeys<Keys>(buildKeys: (prefix: string) => Keys) {
  const cache = new Map<string, Keys>();
  return (object: string): Keys => {
    let keys = cache.get(object);
    if (!keys) cache.set(object, (keys = buildKeys(`seamark:${object}`)));
    return keys;
  };
}

/** Returns a function that gives an object's keys `seamark:<object>:<attribute>` by attribute. */
export const createKeyLookup = <Attribute extends string>(...attributes: Attribute[]) =>
  memoizeKeys((prefix) => {
    const entries = attributes.map((attribute) => [attribute, `${prefix}:${attribute}`]);
    return Object.fromEntries(entries) as Record<Attribute, string>;
  });

/** Inverts a table of the tag values that map to each result. */
export function createValueLookup<Result extends string>(table: Partial<Record<Result, string[]>>) {
  const results = new Map<string | undefined, Result>();
  for (const result in table) for (const value of table[result] ?? []) results.set(value, result);
  return (value: string | undefined) => results.get(value);
}
