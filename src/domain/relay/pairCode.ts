/** Crockford's base 32, which leaves out I, L, O and U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 6;

/** Spaces, dashes of any width, and the invisible marks that come along with a paste. */
const SEPARATORS = /[\s\-\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212]/g;

/** What was typed, without separators and with look-alike letters read as the digits. */
export const normalizeCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** The first character that no code can hold. */
export const findInvalidCharacter = (normalizedCode: string): string | undefined =>
  [...normalizedCode].find((character) => !CODE_ALPHABET.includes(character));

/**
 * The code in typed or scanned text, or null. A pairing QR holds the code and nothing else, so it
 * cannot send a watcher to another relay.
 */
export function parseCode(text: string): string | null {
  const code = normalizeCode(text);
  return code.length === CODE_LENGTH && !findInvalidCharacter(code) ? code : null;
}

/** In two groups, as it is read aloud. */
export const formatCode = (code: string): string => `${code.slice(0, 3)} ${code.slice(3)}`;
