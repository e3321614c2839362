import { startDevRelay } from '../relay/startDevRelay';
import { startTileServer } from '../tiles/startTileServer';
import type { portsFrom } from './addresses';

/** Starts the real relay and the tile server, and returns a function that stops them. */
export async function startBackends(ports: ReturnType<typeof portsFrom>) {
  const servers = await Promise.all([startDevRelay(ports.relay), startTileServer(ports.tiles)]);
  return () => Promise.all(servers.map((server) => server.close()));
}
