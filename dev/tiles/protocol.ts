/** The only access token that the tile server accepts. */
export const TEST_TOKEN = 'pk.lubberline-test';

/** Many resources in one answer: base64 by path. A tile that is left out is empty. */
export type Bundle = Record<string, string>;
