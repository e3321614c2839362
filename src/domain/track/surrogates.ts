/** No `u` flag: Babel's rewrite of it also matches the character before a lone low surrogate. */
const PAIR_OR_LONE_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Half of a surrogate pair has no UTF-8 encoding, so it is invalid in XML and in a file name. */
export const removeLoneSurrogates = (text: string): string =>
  text.replace(PAIR_OR_LONE_SURROGATE, '$1');
