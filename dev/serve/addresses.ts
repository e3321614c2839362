export const LOOPBACK = '127.0.0.1';

/** The relay and the tile server take the two ports after the app's, which is how a page finds them. */
export const portsFrom = (app: number) => ({ app, relay: app + 1, tiles: app + 2 });

export const urlOf = (port: number): string => `http://${LOOPBACK}:${port}`;
