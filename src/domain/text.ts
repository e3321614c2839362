export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 10_000;

/** One user-perceived character: a flag, or a symbol with its accents and joined parts. */
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

export const splitGraphemes = (text: string): string[] => text.match(GRAPHEME) ?? [];

/** Shortens `text` to `maxLength` characters, of which the last is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters = splitGraphemes(text);
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

export const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();
