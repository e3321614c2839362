/** Returns the distinct values of the first capture group of `pattern` in `text`, sorted. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].map((match) => match[1] ?? '');
  return [...new Set(captures)].sort();
}
