/** The only access token that the tile server accepts. */
export const TEST_TOKEN = 'pk.lubberline-test';

/** Many resources in one answer: base64 by path. A tile that is left out is empty. */
export type Bundle = Record<string, string>;

/** The `fault` query parameter: the status to respond with, or `hang` for no response. */
export type TileFault = 'none' | '429' | '503' | 'hang';
