/** Reads a feature's `seamark:*` tags, forgiving the spacing and case that mappers vary in. */
export function readTags(tags: Record<string, unknown>) {
  function anyText(key: string): string | undefined {
    const value = tags[key];
    if (typeof value === 'number') return String(value);
    return typeof value === 'string' ? value.trim() || undefined : undefined;
  }
  const text = (key: string) => anyText(`seamark:${key}`);
  const word = (key: string) => text(key)?.toLowerCase();

  return {
    text,
    word,
    name: () => text('name') ?? anyText('name') ?? anyText('ref'),
    words: (key: string): string[] => word(key)?.match(/[^;,\s]+/g) ?? [],
    /** Takes a decimal comma, and ignores a unit after the number. */
    number(key: string): number | undefined {
      const value = parseFloat(text(key)?.replace(',', '.') ?? '');
      return Number.isFinite(value) ? value : undefined;
    },
  };
}

export type Tags = ReturnType<typeof readTags>;

/** Turns lists of the tag values that mean each thing into a look-up by value. */
export function byTagValue<Meaning extends string>(values: Partial<Record<Meaning, string[]>>) {
  const meanings = new Map<string | undefined, Meaning>();
  for (const meaning in values)
    for (const value of values[meaning] ?? []) meanings.set(value, meaning);
  return (value: string | undefined) => meanings.get(value);
}
